import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_ICONS = 375;

/** Whether the controls round the shutter must drop their icons to fit, at the system's text size. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_ICONS;
}
