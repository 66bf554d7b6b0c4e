import { createStore, type StoreApi } from 'zustand/vanilla';

/** A result that the UI reports in a toast. */
export type Notice =
  | { type: 'sessionSaved'; sessionId: string }
  | { type: 'sessionSaveFailed'; sessionId: string; canRetry: boolean }
  | { type: 'sessionsRecovered'; sessionCount: number }
  | { type: 'writeFailed' }
  | { type: 'audioFailed' };

export type NoticeState = {
  /** The notices that the UI has not shown yet, oldest first. */
  pendingNotices: Notice[];
  publishNotice: (notice: Notice) => void;
  clearNotices: () => void;
};

export type NoticeStore = StoreApi<NoticeState>;

export function createNoticeStore(): NoticeStore {
  return createStore<NoticeState>(set => ({
    pendingNotices: [],
    publishNotice: notice =>
      set(state => ({ pendingNotices: [...state.pendingNotices, notice] })),
    clearNotices: () => set({ pendingNotices: [] }),
  }));
}
