import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/generated/types.gen';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGES: Language[] = ['en', 'fr', 'de'];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

export function getAppLanguage(): Language {
  return LANGUAGES.find((language) => language === i18n.language) ?? 'en';
}
