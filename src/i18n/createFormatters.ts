import type { TFunction } from 'i18next';

export type Formatters = {
  /** With the locale's separators and at most one decimal. */
  formatNumber: (value: number) => string;
  /** "4:08" or "1:02:05". */
  formatDuration: (totalSec: number) => string;
  /** "42 min" or "61 h 20 min". */
  formatMinutes: (totalSec: number) => string;
  /** "9:15" or "9:15 AM". */
  formatTime: (date: Date) => string;
  formatDate: (date: Date, style: DateStyle) => string;
};

const DATE_STYLES = {
  month: { month: 'short' },
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatDuration(totalSec: number): string {
  const seconds = padTwoDigits(Math.floor(totalSec % 60));
  const minutes = Math.floor(totalSec / 60) % 60;
  const hours = Math.floor(totalSec / 3600);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function createFormatters(
  languageTag: string,
  uses24HourClock: boolean,
  t: TFunction,
): Formatters {
  // Creating an Intl formatter is slow on Hermes, so each is created once, at its first use.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const getDateFormat = (
    name: string,
    options: Intl.DateTimeFormatOptions,
  ): Intl.DateTimeFormat => {
    const dateFormat =
      dateFormats.get(name) ?? new Intl.DateTimeFormat(languageTag, options);
    dateFormats.set(name, dateFormat);
    return dateFormat;
  };
  const numberFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 1,
  });

  return {
    formatNumber: value => numberFormat.format(value),
    formatDuration,
    formatMinutes: totalSec => {
      if (totalSec > 0 && totalSec < 60)
        return t('common.duration.seconds', { seconds: totalSec });
      const totalMinutes = Math.floor(totalSec / 60);
      const minutes = totalMinutes % 60;
      const hours = numberFormat.format(Math.floor(totalMinutes / 60));
      if (totalMinutes < 60) return t('common.duration.minutes', { minutes });
      return t(
        minutes === 0
          ? 'common.duration.hours'
          : 'common.duration.hoursMinutes',
        { hours, minutes },
      );
    },
    formatTime: date =>
      getDateFormat('time', {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }).format(date),
    formatDate: (date, style) =>
      getDateFormat(style, DATE_STYLES[style]).format(date),
  };
}
