import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { Badge } from '@/domain/history/badge';
import type { Reflection } from '@/domain/history/reflection';
import type { Session } from '@/domain/history/session';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import {
  DEFAULT_APP_SETTINGS,
  type AppSettings,
} from '@/domain/settings/appSettings';
import type { Storage } from '@/services/Storage';

import { RecordCollection } from './RecordCollection';
import {
  BADGE_TYPE,
  CONFIG_TYPE,
  PLAN_TYPE,
  REFLECTION_TYPE,
  SESSION_TYPE,
  storedSettingsSchema,
} from './recordTypes';
import { SCHEMA_VERSION_KEY } from './schemaVersion';
import { StoredValue } from './StoredValue';

export type Database = {
  configs: RecordCollection<MetronomeConfig>;
  plans: RecordCollection<CadencePlan>;
  /** Newest first. */
  sessions: RecordCollection<Session>;
  sessionCheckpoints: RecordCollection<Session>;
  reflections: RecordCollection<Reflection>;
  badges: RecordCollection<Badge>;
  settings: StoredValue<AppSettings>;
  /** Removes every key, known or not. Throws on failure; a second call removes the rest. */
  deleteAllKeys: () => void;
};

/**
 * A deletion that stops partway must leave no checkpoint that brings a session back, no
 * reflection without its session, and no data without its version.
 */
const FIRST_DELETED_KEYS = ['sessionCheckpoints', 'reflections'];

function getDeletionRank(key: string): number {
  if (FIRST_DELETED_KEYS.includes(key)) return 0;
  return key === SCHEMA_VERSION_KEY ? 2 : 1;
}

/** Reads nothing: each key is loaded at its first use. */
export function openDatabase(storage: Storage): Database {
  const values = {
    configs: new RecordCollection(storage, 'configs', CONFIG_TYPE),
    plans: new RecordCollection(storage, 'plans', PLAN_TYPE),
    sessions: new RecordCollection(storage, 'sessions', SESSION_TYPE),
    sessionCheckpoints: new RecordCollection(
      storage,
      'sessionCheckpoints',
      SESSION_TYPE,
    ),
    reflections: new RecordCollection(storage, 'reflections', REFLECTION_TYPE),
    badges: new RecordCollection(storage, 'badges', BADGE_TYPE),
    settings: new StoredValue(storage, 'settings', {
      defaultValue: DEFAULT_APP_SETTINGS,
      decode: json => storedSettingsSchema.safeParse(json).data,
      encode: settings => settings,
    }),
  };

  function deleteAllKeys(): void {
    Object.values(values).forEach(value => value.clearCache());
    storage
      .getAllKeys()
      .sort((a, b) => getDeletionRank(a) - getDeletionRank(b))
      .forEach(key => storage.removeKey(key));
  }

  return { ...values, deleteAllKeys };
}
