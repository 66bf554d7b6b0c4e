import {
  isNamedPreset,
  type PresetRepository,
} from '@/application/presets/PresetRepository';
import type { Repositories } from '@/application/Repositories';
import type { Database } from '@/data/Database';
import type { ExportData } from '@/data/exportFile';
import {
  mergeBadges,
  mergeRecords,
  mergeReflections,
  mergeSessions,
} from '@/domain/history/mergeRecords';
import { filterReflectionsBySessions } from '@/domain/history/reflection';
import type { Preset } from '@/domain/preset';
import { hasDefaultPreferences } from '@/domain/settings/appSettings';

/** The number of records of each type that an import adds or brings up to date. */
export type ImportChanges = {
  sessionCount: number;
  reflectionCount: number;
  badgeCount: number;
  presetCount: number;
  planCount: number;
  /** True when the file's settings or current records replace ones that are still the defaults. */
  restoresSettings: boolean;
};

export type ImportPlan = {
  changes: ImportChanges;
  /** The reflections whose session is neither stored nor valid in the file. They are left out. */
  orphanReflectionCount: number;
  /** Throws on failure. Each write only adds, so a new plan for the same file completes it. */
  write: () => void;
};

type PresetImportPlan = {
  presetCount: number;
  restoresCurrent: boolean;
  write: () => void;
};

function planPresetImport<T extends Preset>(
  repository: PresetRepository<T>,
  incomingRecords: T[],
): PresetImportPlan {
  const state = repository.store.getState();
  const { records: presets, changeCount } = mergeRecords(
    state.presets,
    incomingRecords.filter(isNamedPreset),
    ({ id }) => id,
    () => false,
  );
  const restoredCurrent = repository.hasEditedCurrent()
    ? undefined
    : incomingRecords.find(({ name }) => name === null);
  return {
    presetCount: changeCount,
    restoresCurrent: restoredCurrent !== undefined,
    write: () => {
      if (changeCount === 0 && !restoredCurrent) return;
      repository.write({ current: restoredCurrent ?? state.current, presets });
    },
  };
}

/** Merges `data` with what is stored now, without writing. */
export function planImport(
  database: Database,
  repositories: Repositories,
  data: ExportData,
): ImportPlan {
  const sessions = mergeSessions(database.sessions.read(), data.sessions);
  const attachedReflections = filterReflectionsBySessions(
    data.reflections,
    sessions.records,
  );
  const reflections = mergeReflections(
    database.reflections.read(),
    attachedReflections,
  );
  const badges = mergeBadges(database.badges.read(), data.badges);
  const configs = planPresetImport(repositories.configs, data.configs);
  const plans = planPresetImport(repositories.plans, data.plans);
  const restoresPreferences =
    hasDefaultPreferences(repositories.settings.store.getState()) &&
    !hasDefaultPreferences(data.settings);

  return {
    changes: {
      sessionCount: sessions.changeCount,
      reflectionCount: reflections.changeCount,
      badgeCount: badges.changeCount,
      presetCount: configs.presetCount,
      planCount: plans.presetCount,
      restoresSettings:
        restoresPreferences || configs.restoresCurrent || plans.restoresCurrent,
    },
    orphanReflectionCount: data.reflections.length - attachedReflections.length,
    // Sessions precede the reflections and badges that refer to them.
    write: () => {
      if (sessions.changeCount > 0) database.sessions.write(sessions.records);
      repositories.history.removeSupersededSessions();
      if (reflections.changeCount > 0)
        database.reflections.write(reflections.records);
      if (badges.changeCount > 0) database.badges.write(badges.records);
      configs.write();
      plans.write();
      if (restoresPreferences) repositories.settings.write(data.settings);
      repositories.history.awardBadges();
    },
  };
}
