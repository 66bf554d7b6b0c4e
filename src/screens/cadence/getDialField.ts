import type { CadenceMode } from '@/domain/cadence/cadencePlan';

/** The plan field that the dial and "Find my cadence" set. */
export function getDialField(mode: CadenceMode): 'rampStartSpm' | 'targetSpm' {
  return mode === 'ramp' ? 'rampStartSpm' : 'targetSpm';
}
