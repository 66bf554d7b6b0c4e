import type { Database } from '@/data/Database';
import type { Services } from '@/services/Services';
import type { NoticeStore } from '@/stores/noticeStore';

export type UserDataServices = Pick<
  Services,
  'storage' | 'fileTransfer' | 'clock' | 'generateId'
>;

export type WorkflowContext = {
  services: UserDataServices;
  database: Database;
  noticeStore: NoticeStore;
};
