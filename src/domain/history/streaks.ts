import type { DailyTotals } from './dailyTotals';
import { toDayIndex, type LocalDate } from './localDate';

/** The daily total from which a day counts towards a streak. */
export const MIN_STREAK_DAY_SEC = 60;

export type Streaks = { currentDayCount: number; longestDayCount: number };

/** Each run of consecutive counting days up to `today`, oldest first. */
export function listStreaks(
  dailyTotals: DailyTotals,
  today: LocalDate,
): LocalDate[][] {
  const countingDates = [...dailyTotals]
    .filter(
      ([date, totalSec]) => date <= today && totalSec >= MIN_STREAK_DAY_SEC,
    )
    .map(([date]) => date)
    .sort();

  const streaks: LocalDate[][] = [];
  let previousDayIndex = -Infinity;
  for (const date of countingDates) {
    const dayIndex = toDayIndex(date);
    if (dayIndex > previousDayIndex + 1) streaks.push([]);
    streaks.at(-1)?.push(date);
    previousDayIndex = dayIndex;
  }
  return streaks;
}

/** The current streak ends today, or yesterday while today does not count yet. */
export function calculateStreaks(
  dailyTotals: DailyTotals,
  today: LocalDate,
): Streaks {
  const streaks = listStreaks(dailyTotals, today);
  const lastStreak = streaks.at(-1) ?? [];
  const lastDate = lastStreak.at(-1);
  const isCurrent =
    lastDate !== undefined && toDayIndex(today) - toDayIndex(lastDate) <= 1;
  return {
    currentDayCount: isCurrent ? lastStreak.length : 0,
    longestDayCount: streaks.reduce(
      (longest, streak) => Math.max(longest, streak.length),
      0,
    ),
  };
}
