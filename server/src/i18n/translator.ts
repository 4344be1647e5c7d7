import { DEFAULT_LANGUAGE, type Language } from '@gingham/contract';
import { createInstance, type TFunction } from 'i18next';

import { de } from './locales/de.ts';
import { en, type Translation } from './locales/en.ts';
import { fr } from './locales/fr.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, de: { translation: de }, fr: { translation: fr } },
  fallbackLng: DEFAULT_LANGUAGE,
  // Templates escape on output; plain-text mail must not be escaped.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
