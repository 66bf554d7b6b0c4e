import {
  DEFAULT_CADENCE_PLAN,
  type CadencePlan,
} from '@/domain/cadence/cadencePlan';
import type { SessionResult } from '@/domain/history/summarizeSession';
import {
  DEFAULT_METRONOME_CONFIG,
  type MetronomeConfig,
} from '@/domain/metronome/metronomeConfig';

import { pickInteger, pickItem, type Random } from './random';
import { SAMPLE_CONFIGS, SAMPLE_PLANS } from './samplePresets';
import { simulateSession } from './simulateSession';

/** Later than the end of every finite sample plan. */
export const PLAN_END_SEC = 3600;

/** A metronome session in any mode but Poly Rhythm, of at most `maxSec`. */
export function simulatePractice(
  random: Random,
  maxSec: number,
): SessionResult {
  const bpm = pickInteger(random, 30, 72) * 2;
  const config = pickItem<MetronomeConfig>(random, [
    { ...DEFAULT_METRONOME_CONFIG, bpm },
    { ...DEFAULT_METRONOME_CONFIG, bpm, subdivision: 'eighth' },
    {
      ...DEFAULT_METRONOME_CONFIG,
      mode: 'countdownRamp',
      rampStartBpm: bpm + 20,
      rampEndBpm: bpm,
    },
    SAMPLE_CONFIGS.scales,
    SAMPLE_CONFIGS.etude,
    SAMPLE_CONFIGS.cadenza,
  ]);
  const stopSec = config.mode === 'regular' ? maxSec : Math.min(maxSec, 360);
  return simulateSession(
    config,
    pickInteger(random, Math.ceil(stopSec / 4), stopSec),
  );
}

/** A cadence session in any mode. One in eight is interrupted. */
export function simulateRun(random: Random, targetSpm: number): SessionResult {
  const plan = pickItem<CadencePlan>(random, [
    { ...DEFAULT_CADENCE_PLAN, targetSpm },
    {
      ...DEFAULT_CADENCE_PLAN,
      mode: 'ramp',
      rampStartSpm: targetSpm - 6,
      rampEndSpm: targetSpm + 2,
    },
    { ...SAMPLE_PLANS.easyRun, targetSpm },
    { ...SAMPLE_PLANS.track, targetSpm: targetSpm + 2 },
    SAMPLE_PLANS.pyramid,
  ]);
  if (random() < 1 / 8) {
    return simulateSession(plan, pickInteger(random, 300, 1100), 'interrupted');
  }
  return simulateSession(
    plan,
    plan.mode === 'regular' ? pickInteger(random, 900, 2400) : PLAN_END_SEC,
  );
}
