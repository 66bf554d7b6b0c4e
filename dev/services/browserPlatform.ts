import type { AppLifecycle, DeviceLocale } from '@/services/Services';

/** Chromium has `getWeekInfo`, which TypeScript's library does not declare yet. */
type LocaleWithWeekInfo = Intl.Locale & {
  getWeekInfo?: () => { firstDay: number };
};

export const browserAppLifecycle: AppLifecycle = {
  isActive: () => !document.hidden,
  onActiveChange: listener => {
    const handleChange = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};

export function getBrowserLocale(): DeviceLocale {
  const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  const isoFirstWeekday = locale.getWeekInfo?.().firstDay ?? 1;
  return {
    languageTags: [languageTag],
    firstWeekday: (isoFirstWeekday % 7) as DeviceLocale['firstWeekday'],
    uses24HourClock: !hour12,
  };
}
