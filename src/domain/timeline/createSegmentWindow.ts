import { type Click, listClicks } from './listClicks';
import { TOLERANCE } from './rounding';
import { getNextBeatSec, type Segment, type Timeline } from './segment';
import { addSegment, type Totals, ZERO_TOTALS } from './totals';

/** The segments around the played position. Later ones are generated on demand and earlier ones are summed. */
export type SegmentWindow = {
  getSegmentAt: (timeSec: number) => Segment;
  getTotalsAt: (timeSec: number) => Totals;
  /** The clicks in `[fromSec, untilSec)`, in ascending time. */
  listClicks: (fromSec: number, untilSec: number) => Click[];
  /** Follows `timeline` from the first beat at or after `timeSec`. Returns that beat's time, or `Infinity` past the end. */
  replaceTimeline: (timeline: Timeline, timeSec: number) => number;
  /** Ends the phase that contains `timeSec` at that time. */
  endPhaseAt: (timeSec: number) => void;
  /** After this call, no method accepts a time before `timeSec`. */
  discardBefore: (timeSec: number) => void;
};

export function createSegmentWindow(initialTimeline: Timeline): SegmentWindow {
  let timeline = initialTimeline;
  let lastDiscarded: Segment | null = null;
  let discardedTotals = ZERO_TOTALS;
  const segments: Segment[] = [];

  function getSegment(index: number): Segment {
    return (segments[index] ??= timeline(segments[index - 1] ?? lastDiscarded));
  }

  function findIndex(timeSec: number): number {
    let index = 0;
    while (getSegment(index).endSec <= timeSec + TOLERANCE) index++;
    return index;
  }

  /** Replaces the segment at `index` and all later ones. */
  function replaceSegments(index: number, ...replacements: Segment[]): void {
    segments.splice(index, Infinity, ...replacements);
  }

  return {
    getSegmentAt: timeSec => getSegment(findIndex(timeSec)),

    getTotalsAt(timeSec) {
      const lastIndex = findIndex(timeSec);
      let totals = discardedTotals;
      for (let index = 0; index <= lastIndex; index++) {
        totals = addSegment(totals, getSegment(index), timeSec);
      }
      return totals;
    },

    listClicks(fromSec, untilSec) {
      const lastIndex = findIndex(untilSec);
      const clicks: Click[] = [];
      for (let index = 0; index <= lastIndex; index++) {
        clicks.push(...listClicks(getSegment(index), fromSec, untilSec));
      }
      return clicks;
    },

    replaceTimeline(nextTimeline, timeSec) {
      const index = findIndex(timeSec);
      const segment = getSegment(index);
      const endSec = getNextBeatSec(segment, timeSec);
      timeline = nextTimeline;
      if (endSec > segment.startSec) {
        replaceSegments(index, { ...segment, endSec });
      } else {
        replaceSegments(index);
      }
      return endSec;
    },

    endPhaseAt(timeSec) {
      const index = findIndex(timeSec);
      const segment = getSegment(index);
      const endSec = Math.max(timeSec, segment.startSec);
      const phase = { ...segment.phase, endSec };
      replaceSegments(index, { ...segment, endSec, phase });
    },

    discardBefore(timeSec) {
      for (const segment of segments.splice(0, findIndex(timeSec))) {
        discardedTotals = addSegment(discardedTotals, segment, Infinity);
        lastDiscarded = segment;
      }
    },
  };
}
