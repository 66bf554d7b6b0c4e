import type { Day } from 'date-fns';

import { listRecentWeeks, type LocalDate } from './localDate';
import type { Session } from './session';
import { filterSessions, groupSessionsByDay } from './sessionList';

export type WeekProgress = {
  startDate: LocalDate;
  activeSec: number;
  /** The mean `avgRate` of the cadence sessions, weighted by `activeSec`; `null` without any. */
  averageSpm: number | null;
};

function sumActiveSec(sessions: Session[]): number {
  return sessions.reduce((total, session) => total + session.activeSec, 0);
}

function calculateAverageSpm(sessions: Session[]): number | null {
  // A run whose work phases were all skipped has no rate.
  const runs = filterSessions(sessions, 'cadence').filter(
    run => run.avgRate > 0,
  );
  const totalSec = sumActiveSec(runs);
  if (totalSec === 0) return null;
  return (
    runs.reduce((total, run) => total + run.avgRate * run.activeSec, 0) /
    totalSec
  );
}

/** One entry for each of the heatmap's weeks, oldest first. */
export function calculateWeeklyProgress(
  sessions: Session[],
  today: LocalDate,
  firstWeekday: Day,
): WeekProgress[] {
  const sessionsByDate = new Map(
    groupSessionsByDay(sessions).map(day => [day.localDate, day.sessions]),
  );
  return listRecentWeeks(today, firstWeekday).map(({ startDate, dates }) => {
    const weekSessions = dates.flatMap(date => sessionsByDate.get(date) ?? []);
    return {
      startDate,
      activeSec: sumActiveSec(weekSessions),
      averageSpm: calculateAverageSpm(weekSessions),
    };
  });
}
