import { buildConfig, buildCustomPlan } from '@test/playbackFixtures';
import fc from 'fast-check';

import {
  CADENCE_MODES,
  CADENCE_RANGES,
  START_COUNTDOWNS_SEC,
} from '@/domain/cadence/cadencePlan';
import { validateCadencePlan } from '@/domain/cadence/validateCadencePlan';
import {
  ACCENT_LEVELS,
  METRONOME_MODES,
  METRONOME_RANGES,
  SUBDIVISIONS,
} from '@/domain/metronome/metronomeConfig';
import { validateMetronomeConfig } from '@/domain/metronome/validateMetronomeConfig';

export const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 100 };

// Counts and durations stay low, so that a short session crosses many boundaries.
const smallCount = fc.integer({ min: 1, max: 4 });
const bpm = fc.integer(METRONOME_RANGES.bpm);
const spm = fc.integer(CADENCE_RANGES.spm);
const workSec = fc.integer({ min: 5, max: 15 });

/** Up to 3 s in whole ms, often in whole chunks so that commands land exactly on beats. */
export const durationSecArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 3000 }).map(durationMs => durationMs / 1000),
  fc.integer({ min: 0, max: 30 }).map(chunkCount => chunkCount / 10),
);

export const configArbitrary = fc
  .record({
    mode: fc.constantFrom(...METRONOME_MODES),
    bpm: fc.oneof(bpm, fc.constantFrom(60, 120, 300)),
    beatsPerMeasure: fc.oneof(
      smallCount,
      fc.integer(METRONOME_RANGES.beatsPerMeasure),
    ),
    subdivision: fc.constantFrom(...SUBDIVISIONS),
    accents: fc.array(fc.constantFrom(...ACCENT_LEVELS), { maxLength: 16 }),
    polyA: fc.integer(METRONOME_RANGES.polyClickCount),
    polyB: fc.integer(METRONOME_RANGES.polyClickCount),
    rampStartBpm: bpm,
    rampEndBpm: bpm,
    rampStepBpm: fc.integer(METRONOME_RANGES.rampStepBpm),
    rampEveryMeasures: smallCount,
    loopMeasures: smallCount,
    fermataSec: smallCount,
    loopRepeats: fc.option(smallCount),
    measureLimit: fc.option(fc.integer({ min: 1, max: 30 }), { freq: 2 }),
    audibleMeasureCount: smallCount,
    mutedMeasureCount: fc.integer({ min: 0, max: 2 }),
    swingPercent: fc.integer(METRONOME_RANGES.swingPercent),
    isPolyAMuted: fc.boolean(),
    isPolyBMuted: fc.boolean(),
  })
  .map(buildConfig)
  .filter(config => validateMetronomeConfig(config).length === 0);

export const planArbitrary = fc
  .record({
    mode: fc.constantFrom(...CADENCE_MODES),
    targetSpm: spm,
    durationSec: fc.integer({ min: 60, max: 150 }),
    setCount: smallCount,
    workSec,
    restSec: fc.integer({ min: 0, max: 8 }),
    restCueSpm: fc.option(fc.integer(CADENCE_RANGES.restCueSpm), { freq: 2 }),
    rampStartSpm: fc.integer({ min: 160, max: 165 }),
    rampEndSpm: fc.integer({ min: 160, max: 165 }),
    sets: fc.array(fc.record({ spm, durationSec: workSec }), { maxLength: 5 }),
    hasRestEndTicks: fc.boolean(),
    startCountdownSec: fc.constantFrom(...START_COUNTDOWNS_SEC),
  })
  .map(({ sets, ...fields }) => ({ ...buildCustomPlan(sets), ...fields }))
  .filter(plan => validateCadencePlan(plan).length === 0);
