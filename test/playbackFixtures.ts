import {
  type CadencePlan,
  DEFAULT_CADENCE_PLAN,
} from '@/domain/cadence/cadencePlan';
import {
  DEFAULT_METRONOME_CONFIG,
  type MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';

export function buildConfig(fields: Partial<MetronomeConfig> = {}) {
  return { ...DEFAULT_METRONOME_CONFIG, ...fields };
}

export function buildPlan(fields: Partial<CadencePlan> = {}) {
  return { ...DEFAULT_CADENCE_PLAN, ...fields };
}

export function buildCustomPlan(sets: { spm: number; durationSec: number }[]) {
  return buildPlan({
    mode: 'customInterval',
    sets: sets.map((set, order) => ({
      ...set,
      id: `set-${order}`,
      planId: DEFAULT_CADENCE_PLAN.id,
      order,
    })),
  });
}

/** 100, 105 and 110 BPM, changing at 4.8 s and 9.371 s. */
export const SHORT_RAMP_CONFIG = buildConfig({
  mode: 'practiceRamp',
  rampStartBpm: 100,
  rampEndBpm: 110,
  rampStepBpm: 5,
  rampEveryMeasures: 2,
});

/** 6 x 180 s at 164 SPM with 90 s of silent rest: 1530 s and 2952 steps. */
export const SIX_SET_PLAN = buildPlan({
  mode: 'fixedInterval',
  setCount: 6,
  workSec: 180,
  targetSpm: 164,
  restSec: 90,
  restCueSpm: null,
});

export const TWO_SET_PLAN = buildCustomPlan([
  { spm: 160, durationSec: 30 },
  { spm: 175, durationSec: 30 },
]);

export const ONE_MINUTE_PLAN = buildPlan({
  mode: 'timed',
  targetSpm: 170,
  durationSec: 60,
});

/** 158 to 170 SPM in 360 s, the steepest valid ramp. */
export const CADENCE_RAMP_PLAN = buildPlan({
  mode: 'ramp',
  rampStartSpm: 158,
  rampEndSpm: 170,
  durationSec: 360,
});
