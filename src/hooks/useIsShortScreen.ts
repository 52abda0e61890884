import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** Whether an illustration would push the screen's text or its action out of view, at the system's text size. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
