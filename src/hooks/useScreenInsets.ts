import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** Returns the padding that keeps content clear of the status bar, the home indicator and the tab bar. */
export function useScreenInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top, spacing.sm), bottom: Math.max(bottom, spacing.lg) };
}
