import type { i18n as I18n } from 'i18next';
import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { LocaleContext } from '@/hooks/useLocale';
import { createFormatters } from '@/i18n/createFormatters';
import { selectLanguageTag } from '@/i18n/createI18n';
import type { DeviceLocale, Services } from '@/services/Services';
import { useServices } from '@/services/ServicesContext';

type LocaleSettings = Omit<DeviceLocale, 'languageTags'> & {
  languageTag: string;
  utcOffsetMin: number;
};

function readLocaleSettings({ getLocale, clock }: Services): LocaleSettings {
  const { languageTags, firstWeekday, uses24HourClock } = getLocale();
  return {
    languageTag: selectLanguageTag(languageTags),
    firstWeekday,
    uses24HourClock,
    // An Intl formatter keeps the time zone that it was created in.
    utcOffsetMin: clock.getDate().getTimezoneOffset(),
  };
}

type LocaleProviderProps = { i18n: I18n; children: ReactNode };

/** Follows the device's language and formats, which can change while the app is in the background. */
export function LocaleProvider({
  i18n,
  children,
}: LocaleProviderProps): ReactElement {
  const services = useServices();
  const [settings, setSettings] = useState(() => readLocaleSettings(services));

  useEffect(
    () =>
      services.appLifecycle.onActiveChange(isActive => {
        const nextSettings = readLocaleSettings(services);
        if (isActive && !shallow(nextSettings, settings))
          setSettings(nextSettings);
      }),
    [services, settings],
  );

  useEffect(() => {
    if (i18n.language !== settings.languageTag)
      void i18n.changeLanguage(settings.languageTag);
  }, [i18n, settings.languageTag]);

  const locale = useMemo(
    () => ({
      ...createFormatters(
        settings.languageTag,
        settings.uses24HourClock,
        i18n.getFixedT(settings.languageTag),
      ),
      firstWeekday: settings.firstWeekday,
    }),
    [i18n, settings],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
