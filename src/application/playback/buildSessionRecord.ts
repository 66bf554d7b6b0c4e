import { toLocalDate } from '@/domain/history/localDate';
import type { EndReason, Session } from '@/domain/history/session';
import {
  floorWithTolerance,
  roundWithTolerance,
  TOLERANCE,
} from '@/domain/timeline/rounding';

import type { Player } from './Player';

export type SessionIdentity = Pick<Session, 'id' | 'startedAt' | 'localDate'>;

export function createSessionIdentity(id: string, now: Date): SessionIdentity {
  return { id, startedAt: now.toISOString(), localDate: toLocalDate(now) };
}

/** The session as played up to the player's position. */
export function buildSessionRecord(
  identity: SessionIdentity,
  player: Player,
  endReason: EndReason,
  endedAt: Date,
): Session {
  const { tool, source } = player.program;
  const positionSec = player.getPositionSec();
  const totals = player.segments.getTotalsAt(positionSec);
  const { completionSec } = player.segments.getSegmentAt(positionSec);
  const avgRate = totals.workSec > 0 ? totals.workRateSec / totals.workSec : 0;
  return {
    ...identity,
    tool,
    mode: source.mode,
    endedAt: endedAt.toISOString(),
    activeSec: floorWithTolerance(totals.activeSec),
    avgRate: Math.round(avgRate * 1000) / 1000,
    peakRate: totals.peakRate,
    beats: totals.beatCount,
    steps: tool === 'cadence' ? roundWithTolerance(totals.stepCount) : null,
    completed:
      endReason === 'finished' ||
      (endReason === 'stopped' && positionSec + TOLERANCE >= completionSec),
    endReason,
    configSnapshot: JSON.stringify(source),
  };
}
