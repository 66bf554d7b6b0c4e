import type { CueSoundId } from '@/domain/sound/soundId';

import { type ClickPattern, SILENT_PATTERN } from './clickPattern';
import { floorWithTolerance } from './rounding';

/** `end` follows the last segment of a finite timeline. It is endless and counts for nothing. */
export type SegmentType = 'countIn' | 'work' | 'rest' | 'fermata' | 'end';

/** One bar of a run's profile. `rate` is 0 in a silent rest; `durationSec` is `Infinity` in a run without an end. */
export type PlannedPhase = {
  phaseType: 'work' | 'rest';
  rate: number;
  durationSec: number;
};

export type Cue = { timeSec: number; soundId: CueSoundId; gain: number };

/** A set, rest, ramp step, loop repeat or fermata. A live edit splits it into several segments. */
type Phase = {
  index: number;
  startMeasure: number;
  startSec: number;
  /** `Infinity` in a phase that is endless or counted in measures. */
  endSec: number;
};

/** The window `[startSec, endSec)` of a session, with one rate and one click pattern. */
export type Segment = {
  segmentType: SegmentType;
  /** Beats per minute; 0 in silence. */
  rate: number;
  startSec: number;
  endSec: number;
  /** Fractional, so that the beat phase carries across rate changes. */
  startBeat: number;
  /** The measure that contains `startBeat`, negative in a count-in, and the beat on which it began. */
  measureIndex: number;
  measureStartBeat: number;
  pattern: ClickPattern;
  /** The pattern is silent from this time on. */
  patternEndSec: number;
  cues: readonly Cue[];
  phase: Phase;
  /** The end BPM that a tempo ramp last reached, and when its first measure at that tempo ends. */
  rampCompletion: { bpm: number; timeSec: number } | null;
};

/**
 * Returns the segment that follows `previous`, or the first one for `null`.
 * `previous` may have been cut short, and may come from the timeline of an earlier configuration.
 */
export type Timeline = (previous: Segment | null) => Segment;

/** The fields of a silent, endless segment at time 0, which timelines override. */
export const BASE_SEGMENT: Segment = {
  segmentType: 'work',
  rate: 0,
  startSec: 0,
  endSec: Infinity,
  startBeat: 0,
  measureIndex: 0,
  measureStartBeat: 0,
  pattern: SILENT_PATTERN,
  patternEndSec: Infinity,
  cues: [],
  phase: { index: 0, startMeasure: 0, startSec: 0, endSec: Infinity },
  rampCompletion: null,
};

export function getBeatAt(segment: Segment, timeSec: number): number {
  return segment.startBeat + ((timeSec - segment.startSec) * segment.rate) / 60;
}

/** Like `getBeatAt`, but stops advancing where the segment or its pattern ends. */
export function getPatternBeatAt(segment: Segment, timeSec: number): number {
  const { startSec, endSec, patternEndSec } = segment;
  const limitSec = Math.min(timeSec, endSec, patternEndSec);
  return getBeatAt(segment, Math.max(startSec, limitSec));
}

/** Requires `segment.rate > 0`. */
export function getBeatTimeSec(segment: Segment, beat: number): number {
  return segment.startSec + ((beat - segment.startBeat) * 60) / segment.rate;
}

/** The first beat at or after `timeSec`, or the segment's end if that is earlier. */
export function getNextBeatSec(segment: Segment, timeSec: number): number {
  if (segment.rate === 0) return segment.endSec;
  const beat = floorWithTolerance(getBeatAt(segment, timeSec));
  const nextBeat = getBeatTimeSec(segment, beat) < timeSec ? beat + 1 : beat;
  return Math.min(getBeatTimeSec(segment, nextBeat), segment.endSec);
}

type MeasurePosition = { measureIndex: number; beatInMeasure: number };

export function locateBeat(segment: Segment, beat: number): MeasurePosition {
  const { beatsPerMeasure } = segment.pattern;
  const beatOffset = beat - segment.measureStartBeat;
  const measureOffset = floorWithTolerance(beatOffset / beatsPerMeasure);
  return {
    measureIndex: segment.measureIndex + measureOffset,
    beatInMeasure: beatOffset - measureOffset * beatsPerMeasure,
  };
}
