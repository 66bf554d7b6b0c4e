import type { MetronomeConfig } from './metronomeConfig';

export type MetronomeConfigError = {
  code: 'rampEndNotHigher' | 'rampEndNotLower';
  field: 'rampEndBpm';
  rampStartBpm: number;
};

/** Checks the rules between the active mode's fields; the schema checks their ranges. No error means playable. */
export function validateMetronomeConfig({
  mode,
  rampStartBpm,
  rampEndBpm,
}: MetronomeConfig): MetronomeConfigError[] {
  if (mode === 'practiceRamp' && rampEndBpm <= rampStartBpm) {
    return [{ code: 'rampEndNotHigher', field: 'rampEndBpm', rampStartBpm }];
  }
  if (mode === 'countdownRamp' && rampEndBpm >= rampStartBpm) {
    return [{ code: 'rampEndNotLower', field: 'rampEndBpm', rampStartBpm }];
  }
  return [];
}
