import { z } from 'zod';

import { createIntegerSchema, type IntegerRange } from '@/domain/integerRange';
import {
  CURRENT_RECORD_ID,
  DEFAULT_VOLUME,
  presetSchema,
} from '@/domain/preset';
import { DEFAULT_SOUND_ID, soundIdSchema } from '@/domain/sound/soundId';

export const METRONOME_MODES = [
  'regular',
  'practiceRamp',
  'countdownRamp',
  'poly',
  'loopFermata',
] as const;
export const SUBDIVISIONS = [
  'quarter',
  'eighth',
  'triplet',
  'sixteenth',
] as const;
export const ACCENT_LEVELS = ['accent', 'normal', 'mute'] as const;

export type MetronomeMode = (typeof METRONOME_MODES)[number];
export type Subdivision = (typeof SUBDIVISIONS)[number];
export type AccentLevel = (typeof ACCENT_LEVELS)[number];

export const METRONOME_RANGES = {
  bpm: { min: 40, max: 420 },
  beatsPerMeasure: { min: 1, max: 16 },
  polyClickCount: { min: 1, max: 16 },
  rampStepBpm: { min: 1, max: 20 },
  rampEveryMeasures: { min: 1, max: 32 },
  loopMeasures: { min: 1, max: 64 },
  fermataSec: { min: 1, max: 30 },
  loopRepeats: { min: 1, max: 99 },
  measureLimit: { min: 1, max: 999 },
  audibleMeasureCount: { min: 1, max: 32 },
  mutedMeasureCount: { min: 0, max: 32 },
  swingPercent: { min: 50, max: 75 },
} as const satisfies Record<string, IntegerRange>;

const bpmSchema = createIntegerSchema(METRONOME_RANGES.bpm);
const polyClickCountSchema = createIntegerSchema(
  METRONOME_RANGES.polyClickCount,
);

/** Checks each field's range. A stored configuration can still be unplayable, such as a reversed ramp. */
export const metronomeConfigSchema = presetSchema.extend({
  mode: z.enum(METRONOME_MODES),
  bpm: bpmSchema,
  beatsPerMeasure: createIntegerSchema(METRONOME_RANGES.beatsPerMeasure),
  subdivision: z.enum(SUBDIVISIONS),
  /** One level per beat. A beat without an entry is `normal`. */
  accents: z.array(z.enum(ACCENT_LEVELS)),
  /** `null` selects a sound that differs from `soundId`. */
  soundIdB: soundIdSchema.nullable(),
  polyA: polyClickCountSchema,
  polyB: polyClickCountSchema,
  rampStartBpm: bpmSchema,
  rampEndBpm: bpmSchema,
  rampStepBpm: createIntegerSchema(METRONOME_RANGES.rampStepBpm),
  rampEveryMeasures: createIntegerSchema(METRONOME_RANGES.rampEveryMeasures),
  loopMeasures: createIntegerSchema(METRONOME_RANGES.loopMeasures),
  fermataSec: createIntegerSchema(METRONOME_RANGES.fermataSec),
  /** The total number of plays; `null` is endless. */
  loopRepeats: createIntegerSchema(METRONOME_RANGES.loopRepeats).nullable(),
  updatedAt: z.iso.datetime({ offset: true }),
  /** "Stop after", in Regular and Poly Rhythm; `null` is off. */
  measureLimit: createIntegerSchema(METRONOME_RANGES.measureLimit)
    .nullable()
    .default(null),
  audibleMeasureCount: createIntegerSchema(
    METRONOME_RANGES.audibleMeasureCount,
  ).default(2),
  /** 0 turns the gap trainer off. */
  mutedMeasureCount: createIntegerSchema(
    METRONOME_RANGES.mutedMeasureCount,
  ).default(0),
  /** 50 is straight. */
  swingPercent: createIntegerSchema(METRONOME_RANGES.swingPercent).default(50),
  isPolyAMuted: z.boolean().default(false),
  isPolyBMuted: z.boolean().default(false),
});

export type MetronomeConfig = z.infer<typeof metronomeConfigSchema>;

export const DEFAULT_METRONOME_CONFIG: MetronomeConfig =
  metronomeConfigSchema.parse({
    id: CURRENT_RECORD_ID,
    name: null,
    mode: 'regular',
    bpm: 120,
    beatsPerMeasure: 4,
    subdivision: 'quarter',
    accents: ['accent', 'normal', 'normal', 'normal'],
    soundId: DEFAULT_SOUND_ID,
    soundIdB: null,
    polyA: 3,
    polyB: 2,
    rampStartBpm: 100,
    rampEndBpm: 140,
    rampStepBpm: 5,
    rampEveryMeasures: 4,
    loopMeasures: 4,
    fermataSec: 3,
    loopRepeats: 4,
    volume: DEFAULT_VOLUME,
    updatedAt: '1970-01-01T00:00:00.000Z',
  });
