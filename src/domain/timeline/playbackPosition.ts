import type { PlannedPhase, SegmentType } from './segment';

/**
 * What the screens show of one instant of a session. Times are whole seconds:
 * elapsed times round down and remaining times round up.
 */
export type PlaybackPosition = {
  /** `countIn` is the metronome's count-in or a run's start countdown. */
  segmentType: SegmentType;
  /** BPM or SPM. In a rest it is the cue's rate, or 0 if the rest is silent. */
  rate: number;
  /** The tempo that follows in a tempo ramp; `null` in other modes, while held and at the end BPM. */
  nextRate: number | null;
  /** Counts down to 1, in beats (metronome) or seconds (run); 0 outside the count-in. */
  countInRemaining: number;
  /** One-based; 0 before the first beat. */
  measureNumber: number;
  beatCount: number;
  /** Estimated; 0 for the metronome. */
  stepCount: number;
  elapsedSec: number;
  /** Of the whole run; `null` for the metronome and for a run without an end. */
  remainingSec: number | null;
  /** Of the current set, rest, cadence ramp step, timed run or fermata; otherwise `null`. */
  phaseRemainingSec: number | null;
  phaseDurationSec: number | null;
  /** One-based; `null` in modes without sets. A rest has the number of the set before it. */
  setNumber: number | null;
  setCount: number | null;
  /** One-based; `null` outside Loop/Fermata. `repeatCount` is also `null` in an endless loop. */
  repeatNumber: number | null;
  repeatCount: number | null;
  /** A run's next phase. The reference is stable until the phase or its rate changes. */
  nextPhase: PlannedPhase | null;
  isLastPhase: boolean;
  /** False in modes without sets, in the start countdown and in the last set. */
  canSkip: boolean;
  /** The position on the time axis of the plan's profile. A skip moves it to the next phase. */
  profileOffsetSec: number;
};

export const IDLE_POSITION: PlaybackPosition = {
  segmentType: 'work',
  rate: 0,
  nextRate: null,
  countInRemaining: 0,
  measureNumber: 0,
  beatCount: 0,
  stepCount: 0,
  elapsedSec: 0,
  remainingSec: null,
  phaseRemainingSec: null,
  phaseDurationSec: null,
  setNumber: null,
  setCount: null,
  repeatNumber: null,
  repeatCount: null,
  nextPhase: null,
  isLastPhase: false,
  canSkip: false,
  profileOffsetSec: 0,
};
