import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type LocalDate = string;

export const HISTORY_WEEK_COUNT = 26;

const DAYS_PER_WEEK = 7;
const MS_PER_DAY = 86_400_000;

/** The calendar date of `date` in the device's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Days since 1970-01-01. A date-only string parses as UTC, so no time zone affects the result. */
export function toDayIndex(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export type CalendarWeek = { startDate: LocalDate; dates: LocalDate[] };

/** The last HISTORY_WEEK_COUNT weeks, oldest first. The last one ends at `today`. */
export function listRecentWeeks(
  today: LocalDate,
  firstWeekday: Day,
): CalendarWeek[] {
  const currentWeekStart = startOfWeek(parseISO(today), {
    weekStartsOn: firstWeekday,
  });
  return Array.from({ length: HISTORY_WEEK_COUNT }, (_, weekIndex) => {
    const start = subWeeks(
      currentWeekStart,
      HISTORY_WEEK_COUNT - 1 - weekIndex,
    );
    const dates = Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) =>
      toLocalDate(addDays(start, dayOffset)),
    );
    return {
      startDate: toLocalDate(start),
      dates: dates.filter(date => date <= today),
    };
  });
}
