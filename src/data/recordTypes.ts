import { z } from 'zod';

import {
  CADENCE_RANGES,
  cadencePlanSchema,
  type CadencePlan,
} from '@/domain/cadence/cadencePlan';
import { badgeSchema, type Badge } from '@/domain/history/badge';
import { reflectionSchema, type Reflection } from '@/domain/history/reflection';
import { sessionSchema, type Session } from '@/domain/history/session';
import { sortSessionsNewestFirst } from '@/domain/history/sessionList';
import {
  metronomeConfigSchema,
  type MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';
import type { Preset } from '@/domain/preset';
import {
  appSettingsSchema,
  type AppSettings,
} from '@/domain/settings/appSettings';

export type RecordType<T> = {
  /** Loose, so that a record carries its unknown fields to the next write. */
  schema: z.ZodType<T>;
  /** A value that is unique within a list. */
  getKey: (record: T) => string;
  sort?: (records: T[]) => T[];
};

/** A list has one current record, whatever its `id`. No `id` is empty. */
function getPresetKey({ id, name }: Preset): string {
  return name === null ? '' : id;
}

export const CONFIG_TYPE: RecordType<MetronomeConfig> = {
  schema: metronomeConfigSchema.loose(),
  getKey: getPresetKey,
};

const storedSetsSchema = z
  .array(cadencePlanSchema.shape.sets.unwrap().element.loose())
  .max(CADENCE_RANGES.setCount.max)
  .transform(sets => sets.sort((a, b) => a.order - b.order))
  .default([]);

export const PLAN_TYPE: RecordType<CadencePlan> = {
  schema: cadencePlanSchema.extend({ sets: storedSetsSchema }).loose(),
  getKey: getPresetKey,
};

export const SESSION_TYPE: RecordType<Session> = {
  schema: sessionSchema.loose(),
  getKey: session => session.id,
  sort: sortSessionsNewestFirst,
};

export const REFLECTION_TYPE: RecordType<Reflection> = {
  schema: reflectionSchema.loose(),
  getKey: reflection => reflection.sessionId,
};

export const BADGE_TYPE: RecordType<Badge> = {
  schema: badgeSchema.loose(),
  getKey: badge => badge.id,
};

export const storedSettingsSchema: z.ZodType<AppSettings> = appSettingsSchema
  .loose()
  .transform(settings => ({ ...settings, lastTapTimes: [] }));
