import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Whether a row of controls must drop icons and margins to fit, at the system's text size. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
