import { z } from 'zod';

import { soundIdSchema } from '@/domain/sound/soundId';

/** The `id` of each tool's current record, which is the one with `name: null`. */
export const CURRENT_RECORD_ID = 'current';

export const DEFAULT_VOLUME = 0.8;

/** The fields that a MetronomeConfig and a CadencePlan have in common. */
export const presetSchema = z.object({
  id: z.string().min(1),
  name: z.string().nullable(),
  /** On the current record: the preset that it was loaded from or saved as. */
  presetId: z.string().nullable().default(null),
  soundId: soundIdSchema,
  volume: z.number().min(0).max(1),
});

export type Preset = z.infer<typeof presetSchema>;
