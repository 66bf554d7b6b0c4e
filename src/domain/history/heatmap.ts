import type { Day } from 'date-fns';

import type { DailyTotals } from './dailyTotals';
import { listRecentWeeks, type LocalDate } from './localDate';

/** No activity, under 10, under 20, under 40, and 40 or more minutes. */
export type HeatmapShade = 0 | 1 | 2 | 3 | 4;

export type HeatmapCell = {
  localDate: LocalDate;
  activeSec: number;
  shade: HeatmapShade;
};

export type Heatmap = {
  /** One column per week, oldest first. The last column ends at today. */
  weeks: HeatmapCell[][];
  totalActiveSec: number;
};

function getShade(activeSec: number): HeatmapShade {
  const activeMinutes = activeSec / 60;
  if (activeMinutes === 0) return 0;
  if (activeMinutes < 10) return 1;
  if (activeMinutes < 20) return 2;
  return activeMinutes < 40 ? 3 : 4;
}

export function buildHeatmap(
  dailyTotals: DailyTotals,
  today: LocalDate,
  firstWeekday: Day,
): Heatmap {
  const weeks = listRecentWeeks(today, firstWeekday).map(week =>
    week.dates.map(localDate => {
      const activeSec = dailyTotals.get(localDate) ?? 0;
      return { localDate, activeSec, shade: getShade(activeSec) };
    }),
  );
  const totalActiveSec = weeks
    .flat()
    .reduce((total, cell) => total + cell.activeSec, 0);
  return { weeks, totalActiveSec };
}
