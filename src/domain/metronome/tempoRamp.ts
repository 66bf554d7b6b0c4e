import type { MetronomeConfig, MetronomeMode } from './metronomeConfig';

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
