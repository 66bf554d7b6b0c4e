import type { LocalDate } from './localDate';
import { TOOLS, type Session } from './session';

export const SESSION_FILTERS = ['all', ...TOOLS] as const;

export type SessionFilter = (typeof SESSION_FILTERS)[number];

export type SessionDay = {
  localDate: LocalDate;
  activeSec: number;
  sessions: Session[];
};

export function filterSessions(
  sessions: Session[],
  filter: SessionFilter,
): Session[] {
  return filter === 'all'
    ? sessions
    : sessions.filter(session => session.tool === filter);
}

/** Compares instants, since `startedAt` strings with different offsets do not sort as text. */
export function sortSessionsNewestFirst(sessions: Session[]): Session[] {
  return sessions
    .map(session => ({ session, startMs: Date.parse(session.startedAt) }))
    .sort((a, b) => b.startMs - a.startMs)
    .map(({ session }) => session);
}

/** Returns `sessions`, which is newest first, with `session` inserted or replaced by id. */
export function upsertSession(
  sessions: Session[],
  session: Session,
): Session[] {
  const result = sessions.filter(({ id }) => id !== session.id);
  const startMs = Date.parse(session.startedAt);
  const index = result.findIndex(
    ({ startedAt }) => Date.parse(startedAt) <= startMs,
  );
  result.splice(index === -1 ? result.length : index, 0, session);
  return result;
}

/** Newest day first. Each day's sessions keep their order. */
export function groupSessionsByDay(sessions: Session[]): SessionDay[] {
  const days = new Map<LocalDate, SessionDay>();
  for (const session of sessions) {
    const { localDate, activeSec } = session;
    const day = days.get(localDate);
    if (day) {
      day.activeSec += activeSec;
      day.sessions.push(session);
    } else {
      days.set(localDate, { localDate, activeSec, sessions: [session] });
    }
  }
  return [...days.values()].sort((a, b) =>
    a.localDate < b.localDate ? 1 : -1,
  );
}
