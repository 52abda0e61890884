import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { themes, type AppearancePreference, type Theme } from '@/theme';

import { useServices } from './ServicesContext';

const AppearanceContext = createContext<AppearancePreference>('system');
const ForcedDarkContext = createContext(false);

/** Applies the user's choice of appearance. Without this provider, the theme follows the system. */
export function AppearanceProvider({ appearance, children }: PropsWithChildren<{ appearance: AppearancePreference }>) {
  const { presentation } = useServices();
  useEffect(() => presentation.setAppearance(appearance), [presentation, appearance]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** Forces the dark theme, for camera and photo screens. */
export function DarkThemeProvider({ children }: PropsWithChildren) {
  return <ForcedDarkContext value={true}>{children}</ForcedDarkContext>;
}

/** Restores the app's theme below a `DarkThemeProvider`. */
export function AppThemeProvider({ children }: PropsWithChildren) {
  return <ForcedDarkContext value={false}>{children}</ForcedDarkContext>;
}

/** Returns the app's theme, ignoring any `DarkThemeProvider`. */
export function useAppTheme(): Theme {
  const appearance = use(AppearanceContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[appearance === 'system' ? systemScheme : appearance];
}

export function useTheme(): Theme {
  const appTheme = useAppTheme();
  return use(ForcedDarkContext) ? themes.dark : appTheme;
}
