import { isTempoRampMode } from '@/domain/metronome/tempoRamp';

import type { ConfigSnapshot } from './configSnapshot';
import type { Session } from './session';

type RampRange = { startRate: number; endRate: number };

function getPlannedRampRange(snapshot: ConfigSnapshot): RampRange | null {
  if (snapshot.tool === 'metronome') {
    const { mode, rampStartBpm, rampEndBpm } = snapshot.config;
    return isTempoRampMode(mode)
      ? { startRate: rampStartBpm, endRate: rampEndBpm }
      : null;
  }
  const { mode, rampStartSpm, rampEndSpm } = snapshot.plan;
  return mode === 'ramp'
    ? { startRate: rampStartSpm, endRate: rampEndSpm }
    : null;
}

/**
 * The rates that a ramp started at and reached. `null` for other modes, for a ramp that never left
 * its start, and for an incomplete falling ramp, since a session does not store its lowest rate.
 */
export function getPlayedRampRange(
  { peakRate, completed }: Session,
  snapshot: ConfigSnapshot,
): RampRange | null {
  const range = getPlannedRampRange(snapshot);
  if (!range) return null;
  if (range.endRate < range.startRate) return completed ? range : null;
  return peakRate > range.startRate ? { ...range, endRate: peakRate } : null;
}
