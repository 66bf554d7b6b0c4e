import { attemptWrite } from '@/application/attemptWrite';
import type { Repositories } from '@/application/Repositories';
import type { WorkflowContext } from '@/application/WorkflowContext';
import { serializeExportFile, type ExportData } from '@/data/exportFile';
import { toLocalDate } from '@/domain/history/localDate';
import { mergeSessions } from '@/domain/history/mergeRecords';

import { planImport, type ImportChanges } from './planImport';
import { readExportFile, type ImportRefusal } from './readExportFile';

export type ImportPreview = ImportChanges & {
  fileName: string;
  /** False when everything in the file is already stored. */
  hasChanges: boolean;
  /** The records that the import leaves out. */
  invalidRecordCount: number;
  data: ExportData;
};

export type PickImportResult =
  | { status: 'cancelled' }
  | ImportRefusal
  | { status: 'ready'; preview: ImportPreview };

export type BackupWorkflow = {
  /** Opens the share sheet. Resolves to false, and publishes nothing, when that fails. */
  exportData: () => Promise<boolean>;
  /** Opens the file picker and validates the file. Changes nothing. */
  pickImportFile: () => Promise<PickImportResult>;
  /** A failed write publishes `writeFailed` and returns false; the same call then completes it. */
  applyImport: (preview: ImportPreview) => boolean;
  /** The caller first stops playback without saving. Fails like `applyImport`. */
  deleteAllData: () => boolean;
};

export function createBackupWorkflow(
  { database, services, noticeStore }: WorkflowContext,
  repositories: Repositories,
): BackupWorkflow {
  const { settings, configs, plans, history } = repositories;

  /** Reads the stores, not the database, so that an export includes the records whose write failed. */
  function collectExportData(): ExportData {
    const { sessions, unsavedSessions, reflections, badges } = history
      .getStore()
      .getState();
    return {
      settings: settings.store.getState(),
      configs: configs.listRecords(),
      plans: plans.listRecords(),
      badges,
      reflections,
      sessions: mergeSessions(sessions, unsavedSessions).records,
    };
  }

  return {
    exportData: async () => {
      try {
        const now = services.clock.getDate();
        await services.fileTransfer.shareJsonFile(
          `corrente-${toLocalDate(now)}.json`,
          serializeExportFile(collectExportData(), now),
        );
        return true;
      } catch {
        return false;
      }
    },

    pickImportFile: async () => {
      const result = await readExportFile(services.fileTransfer);
      if (result.status !== 'read') return result;
      const { fileName, data, invalidRecordCount } = result;
      const { changes, orphanReflectionCount } = planImport(
        database,
        repositories,
        data,
      );
      const preview = {
        ...changes,
        fileName,
        hasChanges: Object.values(changes).some(Boolean),
        invalidRecordCount: invalidRecordCount + orphanReflectionCount,
        data,
      };
      return { status: 'ready', preview };
    },

    // Plans again, since a session can be saved while the preview is shown.
    applyImport: ({ data }) =>
      history.attemptWrite(planImport(database, repositories, data).write),

    deleteAllData: () => {
      const isDeleted = attemptWrite(noticeStore, () => {
        database.deleteAllKeys();
        history.clearUnsavedSessions();
        noticeStore.getState().clearNotices();
        services.fileTransfer.deleteCachedFiles();
      });
      settings.reload();
      configs.reload();
      plans.reload();
      history.refresh();
      return isDeleted;
    },
  };
}
