import { z } from 'zod';

import { soundIdSchema } from '@/domain/sound/soundId';

/** The `id` of each tool's current record, which is the one with `name: null`. */
export const CURRENT_RECORD_ID = 'current';

export const DEFAULT_VOLUME = 0.8;

/** The fields that a MetronomeConfig and a CadencePlan have in common. */
export const presetSchema = z.object({
  id: z.string().min(1),
  name: z.string().regex(/\S/).nullable(),
  /** On the current record: the preset that it was loaded from or saved as. */
  presetId: z.string().nullable().default(null),
  soundId: soundIdSchema,
  volume: z.number().min(0).max(1),
});

export type Preset = z.infer<typeof presetSchema>;

export const MAX_PRESET_NAME_LENGTH = 40;

export type PresetNameError = 'empty' | 'tooLong';

/** Checks the trimmed `name`. Length is in UTF-16 code units, like a text field's `maxLength`. */
export function validatePresetName(name: string): PresetNameError | null {
  const { length } = name.trim();
  if (length === 0) return 'empty';
  return length > MAX_PRESET_NAME_LENGTH ? 'tooLong' : null;
}
