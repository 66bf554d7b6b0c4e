import { calculateTapRate } from '@/domain/tapTempo';

import { CADENCE_RANGES } from './cadencePlan';

/** Fewer taps give a rate that one late tap moves by several SPM. */
export const MIN_CADENCE_TAP_COUNT = 4;
const INCREASE_PERCENTS = [0, 5, 10];
const DEFAULT_REST_CUE_SPM = 120;

export type CadenceSuggestion = {
  increasePercent: number;
  /** `null` without a measured cadence, and above the highest cadence. */
  spm: number | null;
};

/** Returns `null` until there are `MIN_CADENCE_TAP_COUNT` taps. */
export function measureCadence(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < MIN_CADENCE_TAP_COUNT) return null;
  return calculateTapRate(tapTimesMs, CADENCE_RANGES.spm);
}

export function listCadenceSuggestions(
  measuredSpm: number | null,
): CadenceSuggestion[] {
  return INCREASE_PERCENTS.map(increasePercent => {
    if (measuredSpm === null) return { increasePercent, spm: null };
    const spm = Math.round((measuredSpm * (100 + increasePercent)) / 100);
    return { increasePercent, spm: spm <= CADENCE_RANGES.spm.max ? spm : null };
  });
}

/** A brisk walk, unless the target is that slow itself. */
export function suggestRestCueSpm(targetSpm: number): number {
  return Math.min(DEFAULT_REST_CUE_SPM, targetSpm - 1);
}
