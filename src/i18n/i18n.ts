// Hermes lacks Intl.PluralRules, without which French would use the plural for zero.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import { DEFAULT_LANGUAGE, type Language, LANGUAGES, LIMITS } from '@gingham/contract';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the device's preferred languages that the app supports. */
export function selectLanguage(locales: Pick<Locale, 'languageCode'>[]): Language {
  const supportedLanguages = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? DEFAULT_LANGUAGE;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de }, fr: { translation: fr } },
  lng: selectLanguage(getLocales()),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: {
    // React renders strings as text, so escaping here would show the entities.
    escapeValue: false,
    defaultVariables: {
      photosPerSpot: LIMITS.photosPerSpot,
      photoMegabytes: LIMITS.photoBytes / 2 ** 20,
    },
  },
});
