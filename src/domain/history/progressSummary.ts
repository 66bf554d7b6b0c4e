import type { LocalDate } from './localDate';
import type { WeekProgress } from './weeklyProgress';

type ActiveTimeSummary = {
  /** Over the weeks since the first active one. */
  averageSec: number;
  maxSec: number;
};

/** Returns `null` when no week is active. */
export function summarizeActiveTime(
  weeks: WeekProgress[],
): ActiveTimeSummary | null {
  const firstIndex = weeks.findIndex(week => week.activeSec > 0);
  if (firstIndex === -1) return null;
  const weekTotals = weeks.slice(firstIndex).map(week => week.activeSec);
  const totalSec = weekTotals.reduce((sum, activeSec) => sum + activeSec);
  return {
    averageSec: Math.round(totalSec / weekTotals.length),
    maxSec: Math.max(...weekTotals),
  };
}

/** `spm` has one decimal. */
export type RunWeek = { weekIndex: number; startDate: LocalDate; spm: number };

type CadenceSummary = {
  runWeeks: RunWeek[];
  firstWeek: RunWeek;
  lastWeek: RunWeek;
  /** From `firstWeek` to `lastWeek`. */
  changeSpm: number;
  minSpm: number;
  maxSpm: number;
};

/** Returns `null` when no week has a run. */
export function summarizeCadence(weeks: WeekProgress[]): CadenceSummary | null {
  const runWeeks = weeks.flatMap(({ startDate, averageSpm }, weekIndex) =>
    averageSpm === null
      ? []
      : { weekIndex, startDate, spm: Math.round(averageSpm * 10) / 10 },
  );
  const firstWeek = runWeeks.at(0);
  const lastWeek = runWeeks.at(-1);
  if (!firstWeek || !lastWeek) return null;
  const rates = runWeeks.map(week => week.spm);
  return {
    runWeeks,
    firstWeek,
    lastWeek,
    changeSpm: lastWeek.spm - firstWeek.spm,
    minSpm: Math.min(...rates),
    maxSpm: Math.max(...rates),
  };
}
