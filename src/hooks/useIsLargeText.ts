import { useWindowDimensions } from 'react-native';

import { maxFontScale } from '@/theme';

/** Whether the system's text is so large that it needs the width which decorative icons and columns would take. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScale.title;
}
