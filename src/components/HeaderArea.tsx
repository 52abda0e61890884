import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useScreenInsets } from '@/hooks/useScreenInsets';

interface HeaderAreaProps extends PropsWithChildren {
  /** Lets the screen's content start under the status bar. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Keeps the top of a screen that has no native header clear of the status bar. */
export function HeaderArea({ isFloating, style, children }: HeaderAreaProps) {
  const insets = useScreenInsets();
  return <View style={[{ paddingTop: insets.top }, isFloating && styles.floating, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
});
