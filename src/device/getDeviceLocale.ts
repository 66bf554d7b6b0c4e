import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@/services/Services';

export function getDeviceLocale(): DeviceLocale {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTags: getLocales().map(locale => locale.languageTag),
    // The library counts from 1. Its values are null only in a browser.
    firstWeekday: ((firstWeekday ?? Weekday.MONDAY) -
      Weekday.SUNDAY) as DeviceLocale['firstWeekday'],
    uses24HourClock: uses24hourClock ?? true,
  };
}
