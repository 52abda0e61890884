import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { themes, type AppearancePreference, type ColorScheme, type Theme } from '@/theme';

import { useServices } from './ServicesContext';

const ColorSchemeContext = createContext<ColorScheme>('light');
const ForcedDarkContext = createContext(false);

/** Follows the system once for the whole tree, so that no component needs a listener of its own. */
export function ColorSchemeProvider({
  appearance = 'system',
  children,
}: PropsWithChildren<{ appearance?: AppearancePreference }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>{children}</ColorSchemeContext>
  );
}

/** Applies the user's choice of appearance, to the app and to what the system draws. */
export function AppearanceProvider({ appearance, children }: PropsWithChildren<{ appearance: AppearancePreference }>) {
  const { presentation } = useServices();
  useEffect(() => presentation.setAppearance(appearance), [presentation, appearance]);
  return <ColorSchemeProvider appearance={appearance}>{children}</ColorSchemeProvider>;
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
  return themes[use(ColorSchemeContext)];
}

export function useIsDarkThemeForced(): boolean {
  return use(ForcedDarkContext);
}

export function useTheme(): Theme {
  const appTheme = useAppTheme();
  return useIsDarkThemeForced() ? themes.dark : appTheme;
}
