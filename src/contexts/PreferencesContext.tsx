import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';

import { applyLanguage, restorePreferences, writePreferences, type Preferences } from '@/services/preferences';

import { useServices } from './ServicesContext';

interface PreferencesState {
  preferences: Preferences;
  /** Applies `changes` at once, and rejects if they could not be stored for the next launch. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesState | null>(null);

/** Renders nothing until the preferences are read, so that the first screen never changes its theme or language. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const systemLocales = useLocales();

  useEffect(() => void restorePreferences(crashReporter).then(setPreferences), [crashReporter]);

  useEffect(() => {
    if (preferences) applyLanguage(preferences.language, systemLocales);
  }, [preferences, systemLocales]);

  if (!preferences) return null;

  const updatePreferences = (changes: Partial<Preferences>) => {
    const nextPreferences = { ...preferences, ...changes };
    setPreferences(nextPreferences);
    return writePreferences(nextPreferences);
  };

  return <PreferencesContext value={{ preferences, updatePreferences }}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesState {
  const state = use(PreferencesContext);
  if (!state) throw new Error('usePreferences was called outside PreferencesProvider.');
  return state;
}
