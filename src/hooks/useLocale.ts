import { createContext, useContext } from 'react';

import type { Formatters } from '@/i18n/createFormatters';
import type { DeviceLocale } from '@/services/Services';

export type Locale = Formatters & Pick<DeviceLocale, 'firstWeekday'>;

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LocaleContext ancestor');
  return locale;
}
