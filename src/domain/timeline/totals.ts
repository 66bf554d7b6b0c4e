import { ceilWithTolerance, TOLERANCE } from './rounding';
import { getPatternBeatAt, type Segment } from './segment';

/** Unrounded sums over the played segments, without the count-in. */
export type Totals = {
  activeSec: number;
  workSec: number;
  /** The integral of the rate over `workSec`. */
  workRateSec: number;
  peakRate: number;
  beatCount: number;
  stepCount: number;
};

export const ZERO_TOTALS: Totals = {
  activeSec: 0,
  workSec: 0,
  workRateSec: 0,
  peakRate: 0,
  beatCount: 0,
  stepCount: 0,
};

/** Adds the part of `segment` before `untilSec`. */
export function addSegment(
  totals: Totals,
  segment: Segment,
  untilSec: number,
): Totals {
  const { segmentType, rate, startSec, endSec, startBeat } = segment;
  const playedSec = Math.min(untilSec, endSec) - startSec;
  const isCounted = segmentType !== 'countIn' && segmentType !== 'end';
  if (!isCounted || playedSec <= TOLERANCE) return totals;

  const workSec = segmentType === 'work' ? playedSec : 0;
  const beatCount =
    ceilWithTolerance(getPatternBeatAt(segment, untilSec)) -
    ceilWithTolerance(startBeat);
  return {
    activeSec: totals.activeSec + playedSec,
    workSec: totals.workSec + workSec,
    workRateSec: totals.workRateSec + rate * workSec,
    peakRate: Math.max(totals.peakRate, workSec > 0 ? rate : 0),
    beatCount: totals.beatCount + beatCount,
    stepCount: totals.stepCount + (rate * playedSec) / 60,
  };
}
