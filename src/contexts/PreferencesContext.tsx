import keyValueStore from 'expo-sqlite/kv-store';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { z } from 'zod';

import { useServices } from './ServicesContext';

const STORAGE_KEY = 'preferences';

/** The settings of this phone, whoever is signed in. A missing or unknown value falls back to its default. */
const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
});

type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesState {
  preferences: Preferences;
  /** Applies `changes` at once, and rejects if they could not be stored for the next launch. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesState | null>(null);

async function readPreferences(): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await keyValueStore.getItemAsync(STORAGE_KEY)) ?? '{}'));
}

/** Renders nothing until the preferences are read, so that the first screen never changes its theme. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    readPreferences().then(setPreferences, (error: unknown) => {
      crashReporter.reportError(error);
      setPreferences(preferencesSchema.parse({}));
    });
  }, [crashReporter]);

  if (!preferences) return null;

  const updatePreferences = (changes: Partial<Preferences>) => {
    const nextPreferences = { ...preferences, ...changes };
    setPreferences(nextPreferences);
    return keyValueStore.setItemAsync(STORAGE_KEY, JSON.stringify(nextPreferences));
  };

  return <PreferencesContext value={{ preferences, updatePreferences }}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesState {
  const state = use(PreferencesContext);
  if (!state) throw new Error('usePreferences was called outside PreferencesProvider.');
  return state;
}
