import { useColorScheme } from 'react-native';

import { themes, type Theme } from '@/theme';

/** Returns the theme of what the system draws, which `setAppearance` keeps equal to the app's. */
export function useSystemTheme(): Theme {
  return themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
