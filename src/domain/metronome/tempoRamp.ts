import {
  getBeatAt,
  getNextBeatSec,
  locateBeat,
  type Segment,
} from '@/domain/timeline/segment';

import type { MetronomeConfig, MetronomeMode } from './metronomeConfig';

/** What the user has asked of a playing ramp. */
export type RampControl = {
  isHeld: boolean;
  /** A full step at `bpm` begins with this measure. */
  restart: { measureIndex: number; bpm: number } | null;
};

export const UNCONTROLLED_RAMP: RampControl = { isHeld: false, restart: null };

export function isTempoRampMode(mode: MetronomeMode): boolean {
  return mode === 'practiceRamp' || mode === 'countdownRamp';
}

/** One step from `bpm` toward `rampEndBpm`, and never past it. */
export function getNextRampBpm(config: MetronomeConfig, bpm: number): number {
  const { rampEndBpm, rampStepBpm } = config;
  return bpm < rampEndBpm
    ? Math.min(bpm + rampStepBpm, rampEndBpm)
    : Math.max(bpm - rampStepBpm, rampEndBpm);
}

/** The ramp's last step before `bpm`, or `bpm` itself on the first step. */
function getPreviousRampBpm(config: MetronomeConfig, bpm: number): number {
  const { rampStartBpm, rampEndBpm, rampStepBpm } = config;
  const stepBpm = Math.sign(rampEndBpm - rampStartBpm) * rampStepBpm;
  const stepCount = Math.ceil((bpm - rampStartBpm) / stepBpm);
  return stepCount > 0 ? rampStartBpm + (stepCount - 1) * stepBpm : bpm;
}

/** The restart for "Step back" at `timeSec` in `segment`. Presses before the same measure add up. */
export function planStepBack(
  config: MetronomeConfig,
  { restart }: RampControl,
  segment: Segment,
  timeSec: number,
): RampControl['restart'] {
  const nextBeat = Math.round(
    getBeatAt(segment, getNextBeatSec(segment, timeSec)),
  );
  const nextMeasureIndex = locateBeat(segment, nextBeat - 1).measureIndex + 1;
  const measureIndex = Math.max(0, nextMeasureIndex);
  const bpm =
    restart?.measureIndex === measureIndex ? restart.bpm : segment.rate;
  return { measureIndex, bpm: getPreviousRampBpm(config, bpm) };
}

/** Whether `bpm` lies past the ramp's start and not past its end. */
export function canContinueRampFrom(
  config: MetronomeConfig,
  bpm: number,
): boolean {
  const { mode, rampStartBpm, rampEndBpm } = config;
  if (mode === 'practiceRamp') return rampStartBpm < bpm && bpm <= rampEndBpm;
  return mode === 'countdownRamp' && rampEndBpm <= bpm && bpm < rampStartBpm;
}

/** The time from the ramp's first click until it reaches `rampEndBpm`. */
export function calculateRampDurationSec(config: MetronomeConfig): number {
  const beatsPerStep = config.rampEveryMeasures * config.beatsPerMeasure;
  let durationSec = 0;
  let bpm = config.rampStartBpm;
  while (bpm !== config.rampEndBpm) {
    durationSec += (beatsPerStep * 60) / bpm;
    bpm = getNextRampBpm(config, bpm);
  }
  return durationSec;
}
