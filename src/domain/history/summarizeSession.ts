import type { SegmentWindow } from '@/domain/timeline/createSegmentWindow';
import type { Program } from '@/domain/timeline/program';
import {
  floorWithTolerance,
  roundWithTolerance,
} from '@/domain/timeline/rounding';

import type { EndReason, Session } from './session';

/** A session without its id and dates. */
export type SessionResult = Omit<
  Session,
  'id' | 'startedAt' | 'endedAt' | 'localDate'
>;

/** The result of a session that ends at `timeSec` for `endReason`. */
export function summarizeSession(
  program: Program,
  segments: SegmentWindow,
  timeSec: number,
  endReason: EndReason,
): SessionResult {
  const totals = segments.getTotalsAt(timeSec);
  const avgRate = totals.workSec > 0 ? totals.workRateSec / totals.workSec : 0;
  return {
    tool: program.tool,
    mode: program.source.mode,
    activeSec: floorWithTolerance(totals.activeSec),
    avgRate: Math.round(avgRate * 1000) / 1000,
    peakRate: totals.peakRate,
    beats: totals.beatCount,
    steps:
      program.tool === 'cadence' ? roundWithTolerance(totals.stepCount) : null,
    completed:
      endReason === 'finished' ||
      (endReason === 'stopped' &&
        program.isCompletedByStop(segments.getSegmentAt(timeSec), timeSec)),
    endReason,
    configSnapshot: JSON.stringify(program.source),
  };
}
