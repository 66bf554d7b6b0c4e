import { buildCadenceProgram } from '@/domain/cadence/buildCadenceProgram';
import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import { toLocalDate } from '@/domain/history/localDate';
import type { EndReason, Session } from '@/domain/history/session';
import {
  summarizeSession,
  type SessionResult,
} from '@/domain/history/summarizeSession';
import { buildMetronomeProgram } from '@/domain/metronome/buildMetronomeProgram';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import { UNCONTROLLED_RAMP } from '@/domain/metronome/tempoRamp';
import { CURRENT_RECORD_ID } from '@/domain/preset';
import { createSegmentWindow } from '@/domain/timeline/createSegmentWindow';

/** Plays `source` on the app's own timeline until it ends or until `stopSec`. */
export function simulateSession(
  source: MetronomeConfig | CadencePlan,
  stopSec: number,
  stopReason: EndReason = 'stopped',
): SessionResult {
  const program =
    'bpm' in source
      ? buildMetronomeProgram(source, {
          countInMeasures: 0,
          ramp: UNCONTROLLED_RAMP,
        })
      : buildCadenceProgram(source, 0);
  const segments = createSegmentWindow(program.timeline);
  const hasEnded = segments.getSegmentAt(stopSec).segmentType === 'end';
  const endReason = hasEnded ? 'finished' : stopReason;
  return {
    ...summarizeSession(program, segments, stopSec, endReason),
    configSnapshot: JSON.stringify({
      ...source,
      id: CURRENT_RECORD_ID,
      presetId: source.name === null ? null : source.id,
    }),
  };
}

/** The id has the length of a UUID, so that the stored size is realistic. */
export function scheduleSession(
  result: SessionResult,
  startedAt: Date,
): Session {
  const startMs = startedAt.getTime();
  return {
    id: `00000000-0000-4000-8000-${startMs.toString(16).padStart(12, '0')}`,
    startedAt: startedAt.toISOString(),
    endedAt: new Date(startMs + result.activeSec * 1000).toISOString(),
    localDate: toLocalDate(startedAt),
    ...result,
  };
}
