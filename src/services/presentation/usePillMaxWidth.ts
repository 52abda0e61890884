import { useWindowDimensions } from 'react-native';

import type { HeaderProps } from '../types';

const HEADER_MARGINS = 40;
const BUTTON_WIDTH = 52;

/** A native header neither wraps nor shrinks its items, so the pills share what the buttons leave. */
export function usePillMaxWidth({ navigation, leading, trailing, button, menu }: HeaderProps): number {
  const buttonCount = [navigation, button, menu].filter(Boolean).length;
  const freeWidth = useWindowDimensions().width - HEADER_MARGINS - buttonCount * BUTTON_WIDTH;
  return leading && trailing ? freeWidth / 2 : freeWidth;
}
