import type { LocalDate } from '@/domain/history/localDate';

/** The SVG units of a weekly chart, which scales to its card's width. */
export const WEEK_WIDTH = 12;
export const PLOT_HEIGHT = 128;
/** Keeps the dot of the highest and of the lowest value inside the plot. */
const PLOT_PADDING = 7;

const MAX_INTERVAL_COUNT = 4;

/** Round, evenly spaced integers from at most `min` to at least `max`. */
export function calculateAxisTicks(min: number, max: number): number[] {
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const step of [magnitude, 2 * magnitude, 5 * magnitude]) {
      const firstIndex = Math.floor(min / step);
      const intervalCount = Math.max(1, Math.ceil(max / step) - firstIndex);
      if (intervalCount <= MAX_INTERVAL_COUNT) {
        return Array.from(
          { length: intervalCount + 1 },
          (_, index) => (firstIndex + index) * step,
        );
      }
    }
  }
}

export function getPlotY(value: number, ticks: number[]): number {
  const min = Math.min(...ticks);
  const ratio = (value - min) / (Math.max(...ticks) - min);
  return PLOT_PADDING + (1 - ratio) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

export function getWeekCenterX(weekIndex: number): number {
  return (weekIndex + 0.5) * WEEK_WIDTH;
}

/** The index of the bin that holds `position`, of `binCount` equal bins over `length`. It is clamped. */
export function getBinIndex(
  position: number,
  length: number,
  binCount: number,
): number {
  const index = Math.floor((position / length) * binCount);
  return Math.min(binCount - 1, Math.max(0, index));
}

/** The weeks that start in another month than the week before them. */
export function listMonthStarts(
  weekStartDates: LocalDate[],
): { weekIndex: number; startDate: LocalDate }[] {
  const months = weekStartDates.map(date => date.slice(0, 'YYYY-MM'.length));
  return weekStartDates
    .map((startDate, weekIndex) => ({ weekIndex, startDate }))
    .filter(
      ({ weekIndex }) =>
        weekIndex > 0 && months[weekIndex] !== months[weekIndex - 1],
    );
}
