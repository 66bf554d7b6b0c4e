import type { LocalDate } from './localDate';
import type { Session } from './session';

/** The sum of `activeSec` for each date that has a session. */
export type DailyTotals = ReadonlyMap<LocalDate, number>;

export function calculateDailyTotals(sessions: Session[]): DailyTotals {
  const totals = new Map<LocalDate, number>();
  for (const { localDate, activeSec } of sessions) {
    totals.set(localDate, (totals.get(localDate) ?? 0) + activeSec);
  }
  return totals;
}
