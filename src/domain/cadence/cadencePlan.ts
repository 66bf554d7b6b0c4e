import { z } from 'zod';

import { createIntegerSchema, type IntegerRange } from '@/domain/integerRange';
import {
  CURRENT_RECORD_ID,
  DEFAULT_VOLUME,
  presetSchema,
} from '@/domain/preset';
import { DEFAULT_SOUND_ID } from '@/domain/sound/soundId';

export const CADENCE_MODES = [
  'regular',
  'timed',
  'fixedInterval',
  'customInterval',
  'ramp',
] as const;
export const START_COUNTDOWNS_SEC = [0, 5, 10] as const;

export type CadenceMode = (typeof CADENCE_MODES)[number];

export const CADENCE_RANGES = {
  spm: { min: 100, max: 230 },
  durationSec: { min: 60, max: 300 * 60 },
  setCount: { min: 1, max: 50 },
  workSec: { min: 5, max: 3600 },
  restSec: { min: 0, max: 600 },
  restCueSpm: { min: 60, max: 229 },
} as const satisfies Record<string, IntegerRange>;

const spmSchema = createIntegerSchema(CADENCE_RANGES.spm);
const workSecSchema = createIntegerSchema(CADENCE_RANGES.workSec);

const intervalSetSchema = z.object({
  id: z.string().min(1),
  planId: z.string(),
  order: z.int().min(0),
  spm: spmSchema,
  durationSec: workSecSchema,
});

export type IntervalSet = z.infer<typeof intervalSetSchema>;

/** Checks each field's range. A stored plan can still be unplayable, such as a ramp that is too steep. */
export const cadencePlanSchema = presetSchema.extend({
  mode: z.enum(CADENCE_MODES),
  targetSpm: spmSchema,
  /** The length of a Timed Run and of a Cadence Ramp. */
  durationSec: createIntegerSchema(CADENCE_RANGES.durationSec).nullable(),
  setCount: createIntegerSchema(CADENCE_RANGES.setCount),
  workSec: workSecSchema,
  restSec: createIntegerSchema(CADENCE_RANGES.restSec),
  /** `null` is a silent rest. */
  restCueSpm: createIntegerSchema(CADENCE_RANGES.restCueSpm).nullable(),
  rampStartSpm: spmSchema,
  rampEndSpm: spmSchema,
  sets: z.array(intervalSetSchema).max(CADENCE_RANGES.setCount.max).default([]),
  hasRestEndTicks: z.boolean().default(true),
  startCountdownSec: z.literal(START_COUNTDOWNS_SEC).default(0),
});

export type CadencePlan = z.infer<typeof cadencePlanSchema>;

export const DEFAULT_CADENCE_PLAN: CadencePlan = cadencePlanSchema.parse({
  id: CURRENT_RECORD_ID,
  name: null,
  mode: 'regular',
  targetSpm: 170,
  durationSec: 20 * 60,
  setCount: 6,
  workSec: 180,
  restSec: 90,
  restCueSpm: null,
  rampStartSpm: 160,
  rampEndSpm: 170,
  soundId: DEFAULT_SOUND_ID,
  volume: DEFAULT_VOLUME,
  sets: [
    {
      id: 'default-1',
      planId: CURRENT_RECORD_ID,
      order: 0,
      spm: 160,
      durationSec: 300,
    },
    {
      id: 'default-2',
      planId: CURRENT_RECORD_ID,
      order: 1,
      spm: 172,
      durationSec: 180,
    },
  ],
});
