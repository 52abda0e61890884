// Hermes has no Intl.PluralRules, without which i18next applies the English rule to every language.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/generated/types.gen';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'fr', 'de'] as const satisfies Language[];

const DEFAULT_LANGUAGE = 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en }, fr: { translation: fr }, de: { translation: de } },
  initAsync: false,
  // React Native renders strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

/** Returns the first of `languageCodes` that the app supports, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  const supportedLanguages = languageCodes.flatMap((code) => LANGUAGES.filter((language) => language === code));
  return supportedLanguages[0] ?? DEFAULT_LANGUAGE;
}

export function getAppLanguage(): Language {
  return selectLanguage([i18n.language]);
}
