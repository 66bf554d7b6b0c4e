import { createUserData } from '@/application/createUserData';
import { createNoticeStore } from '@/stores/noticeStore';

import { createTestServices } from './createTestServices';
import { InMemoryStorage } from './InMemoryStorage';

/** A storage that holds each of `values` as JSON. */
export function createStorage(values: Record<string, unknown> = {}) {
  return new InMemoryStorage(
    Object.fromEntries(
      Object.entries(values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );
}

export function readStoredJson(storage: InMemoryStorage, key: string): unknown {
  return JSON.parse(storage.values.get(key) ?? 'null');
}

/** Launches the data layer alone. Pass `storage.clone()` to restart it. */
export function launchUserData(storage = new InMemoryStorage()) {
  const services = createTestServices({ storage });
  const noticeStore = createNoticeStore();
  const userData = createUserData({ services, noticeStore });
  const getHistory = () => userData.history.getStore().getState();

  return {
    ...userData,
    ...services,
    services,
    getHistory,
    getNotices: () => noticeStore.getState().pendingNotices,
    /** Everything that a screen can show. */
    getVisibleState: () => ({
      settings: userData.settings.store.getState(),
      configs: userData.metronomeConfigs.store.getState(),
      plans: userData.cadencePlans.store.getState(),
      ...getHistory(),
    }),
    exportText: async () => {
      await userData.backup.exportData();
      return services.fileTransfer.cachedFiles.at(-1)!.text;
    },
    pickText: (text: string) => {
      services.fileTransfer.setPickedText(text);
      return userData.backup.pickImportFile();
    },
  };
}

export type LaunchedUserData = ReturnType<typeof launchUserData>;

export async function previewImport(app: LaunchedUserData, text: string) {
  const result = await app.pickText(text);
  if (result.status !== 'ready') {
    throw new Error(`Expected a preview, received ${JSON.stringify(result)}`);
  }
  return result.preview;
}

export async function importText(app: LaunchedUserData, text: string) {
  return app.backup.applyImport(await previewImport(app, text));
}
