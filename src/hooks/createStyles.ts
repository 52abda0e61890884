import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { themes, type Theme } from '@/theme';

/** Builds a style sheet for each theme, and returns the hook that selects the current one. Call it at module scope. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (theme: Theme) => Styles) {
  const styleSheets = {
    light: StyleSheet.create<Styles>(buildStyles(themes.light)),
    dark: StyleSheet.create<Styles>(buildStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
