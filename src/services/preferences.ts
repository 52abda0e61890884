import { getLocales, type Locale } from 'expo-localization';
import keyValueStore from 'expo-sqlite/kv-store';
import { z } from 'zod';

import { i18n, LANGUAGES, selectLanguage } from '@/lang';

import type { CrashReporter } from './types';

const STORAGE_KEY = 'preferences';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

/** The settings of this phone, whoever is signed in. A missing or unknown value falls back to its default. */
const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(LANGUAGE_PREFERENCES).catch('system'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

async function readPreferences(crashReporter: CrashReporter): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await keyValueStore.getItemAsync(STORAGE_KEY)) ?? '{}'));
  } catch (error) {
    crashReporter.reportError(error);
    return preferencesSchema.parse({});
  }
}

export function writePreferences(preferences: Preferences): Promise<void> {
  return keyValueStore.setItemAsync(STORAGE_KEY, JSON.stringify(preferences));
}

/** Takes effect synchronously, because the texts of every language are bundled. */
export function applyLanguage(preference: Preferences['language'], systemLocales: Locale[]): void {
  const language =
    preference === 'system' ? selectLanguage(systemLocales.map((locale) => locale.languageCode)) : preference;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Returns the stored preferences, or the defaults if they are unreadable, with their language already applied. */
export async function restorePreferences(crashReporter: CrashReporter): Promise<Preferences> {
  const preferences = await readPreferences(crashReporter);
  applyLanguage(preferences.language, getLocales());
  return preferences;
}
