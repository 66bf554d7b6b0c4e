import { toLocalDate } from '@/domain/history/localDate';
import type { Reflection } from '@/domain/history/reflection';
import type { Session } from '@/domain/history/session';
import { DEFAULT_CADENCE_PLAN } from '@/domain/cadence/cadencePlan';
import { DEFAULT_METRONOME_CONFIG } from '@/domain/metronome/metronomeConfig';

let sessionCount = 0;

/**
 * A completed Regular metronome session of one minute, with a new id. Either of `localDate` and
 * `startedAt` determines the other; with neither, it starts an hour before FakeClock's default date.
 */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const { localDate = '2027-01-13', activeSec = 60 } = overrides;
  const start = new Date(overrides.startedAt ?? `${localDate}T08:00`);
  return {
    id: `session-${++sessionCount}`,
    tool: 'metronome',
    mode: 'regular',
    startedAt: start.toISOString(),
    endedAt: new Date(start.getTime() + activeSec * 1000).toISOString(),
    localDate: toLocalDate(start),
    activeSec,
    avgRate: 120,
    peakRate: 120,
    beats: activeSec * 2,
    steps: null,
    completed: true,
    endReason: 'stopped',
    configSnapshot: JSON.stringify(DEFAULT_METRONOME_CONFIG),
    ...overrides,
  };
}

/** Like `buildSession`, for a Regular cadence session at 160 SPM. */
export function buildRun(overrides: Partial<Session> = {}): Session {
  const steps = Math.round(((overrides.activeSec ?? 60) * 160) / 60);
  return buildSession({
    tool: 'cadence',
    avgRate: 160,
    peakRate: 160,
    beats: steps,
    steps,
    configSnapshot: JSON.stringify({ ...DEFAULT_CADENCE_PLAN, targetSpm: 160 }),
    ...overrides,
  });
}

/** One session a day from `firstDate`, newest first. */
export function buildDailySessions(firstDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayOffset) => {
    const start = new Date(`${firstDate}T08:00`);
    start.setDate(start.getDate() + dayOffset);
    return buildSession({ startedAt: start.toISOString() });
  }).reverse();
}

export function buildReflection(
  session: Session,
  overrides: Partial<Reflection> = {},
): Reflection {
  return {
    id: `reflection-of-${session.id}`,
    sessionId: session.id,
    mood: 4,
    note: 'Steady',
    tags: [],
    createdAt: session.endedAt,
    updatedAt: session.endedAt,
    ...overrides,
  };
}
