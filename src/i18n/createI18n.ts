import { createInstance, type i18n as I18n } from 'i18next';

import { de } from './de';
import { en } from './en';

const resources = { en: { translation: en }, de: { translation: de } };

/** Returns the first tag whose language has a translation. Its region selects date and number formats. */
export function selectLanguageTag(languageTags: readonly string[]): string {
  return (
    languageTags.find(tag => (tag.split('-')[0] ?? tag) in resources) ?? 'en'
  );
}

export function createI18n(languageTags: readonly string[]): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: selectLanguageTag(languageTags),
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
