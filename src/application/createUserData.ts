import { openDatabase } from '@/data/Database';
import { hasNewerSchemaVersion } from '@/data/schemaVersion';
import {
  DEFAULT_CADENCE_PLAN,
  type CadencePlan,
} from '@/domain/cadence/cadencePlan';
import {
  DEFAULT_METRONOME_CONFIG,
  type MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';
import type { NoticeStore } from '@/stores/noticeStore';

import {
  createBackupWorkflow,
  type BackupWorkflow,
} from './backup/createBackupWorkflow';
import {
  createHistoryWorkflow,
  type HistoryWorkflow,
} from './history/createHistoryWorkflow';
import {
  createSessionRecorder,
  type RetryingSessionRecorder,
} from './history/createSessionRecorder';
import { HistoryRepository } from './history/HistoryRepository';
import { recoverSessions } from './history/recoverSessions';
import {
  createPresetWorkflow,
  type PresetWorkflow,
} from './presets/createPresetWorkflow';
import { PresetRepository } from './presets/PresetRepository';
import { touchCadencePlan, touchMetronomeConfig } from './presets/touchRecord';
import {
  createSettingsWorkflow,
  type SettingsWorkflow,
} from './settings/createSettingsWorkflow';
import { SettingsRepository } from './settings/SettingsRepository';
import type { UserDataServices } from './WorkflowContext';

/** Everything that the app stores, as stores to read and workflows to call. */
export type UserData = {
  settings: SettingsWorkflow;
  metronomeConfigs: PresetWorkflow<MetronomeConfig>;
  cadencePlans: PresetWorkflow<CadencePlan>;
  history: HistoryWorkflow;
  sessionRecorder: RetryingSessionRecorder;
  backup: BackupWorkflow;
  /** True when a later release wrote the store. Every write except `deleteAllData` then fails. */
  isReadOnly: () => boolean;
};

/** Call once per launch: it recovers the sessions that the previous process did not save. */
export function createUserData({
  services,
  noticeStore,
}: {
  services: UserDataServices;
  noticeStore: NoticeStore;
}): UserData {
  const database = openDatabase(services.storage);
  const context = { services, database, noticeStore };
  const repositories = {
    settings: new SettingsRepository(database.settings),
    configs: new PresetRepository(database.configs, DEFAULT_METRONOME_CONFIG),
    plans: new PresetRepository(database.plans, DEFAULT_CADENCE_PLAN),
    history: new HistoryRepository(context),
  };
  recoverSessions(context, repositories.history);

  const metronomeConfigs = createPresetWorkflow(
    context,
    repositories.configs,
    touchMetronomeConfig,
  );
  const cadencePlans = createPresetWorkflow(
    context,
    repositories.plans,
    touchCadencePlan,
  );
  return {
    settings: createSettingsWorkflow(context, repositories.settings, [
      metronomeConfigs,
      cadencePlans,
    ]),
    metronomeConfigs,
    cadencePlans,
    history: createHistoryWorkflow(context, repositories.history),
    sessionRecorder: createSessionRecorder(context, repositories.history),
    backup: createBackupWorkflow(context, repositories),
    isReadOnly: () => hasNewerSchemaVersion(services.storage),
  };
}
