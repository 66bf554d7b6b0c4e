import { z } from 'zod';

import { createIntegerSchema, type IntegerRange } from '@/domain/integerRange';
import { DEFAULT_SOUND_ID, soundIdSchema } from '@/domain/sound/soundId';

export const SETTINGS_RANGES = {
  countInMeasures: { min: 0, max: 2 },
  audioDelayMs: { min: 0, max: 400 },
} as const satisfies Record<string, IntegerRange>;

/** A missing or invalid field takes its default, and the other fields keep their values. */
export const appSettingsSchema = z.object({
  defaultSoundId: soundIdSchema.catch(DEFAULT_SOUND_ID),
  countInMeasures: createIntegerSchema(SETTINGS_RANGES.countInMeasures).catch(
    0,
  ),
  flash: z.boolean().catch(false),
  vibrate: z.boolean().catch(false),
  keepAwake: z.boolean().catch(true),
  /** Monotonic timestamps in ms, which are meaningless after a restart. */
  lastTapTimes: z.array(z.number()).catch([]),
  mixWithOtherAudio: z.boolean().catch(false),
  audioDelayMs: createIntegerSchema(SETTINGS_RANGES.audioDelayMs).catch(0),
  isNotificationHintDismissed: z.boolean().catch(false),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;

export const DEFAULT_APP_SETTINGS: AppSettings = appSettingsSchema.parse({});

/** The fields that record use of the app rather than a preference. */
const USAGE_FIELDS: (keyof AppSettings)[] = [
  'lastTapTimes',
  'isNotificationHintDismissed',
];

export function hasDefaultPreferences(settings: AppSettings): boolean {
  return appSettingsSchema
    .keyof()
    .options.filter(key => !USAGE_FIELDS.includes(key))
    .every(key => settings[key] === DEFAULT_APP_SETTINGS[key]);
}
