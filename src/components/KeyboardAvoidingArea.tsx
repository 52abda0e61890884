import { useHeaderHeight } from 'expo-router/react-navigation';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useScreenInsets } from '@/hooks/useScreenInsets';
import { spacing } from '@/theme';

interface KeyboardAvoidingAreaProps extends PropsWithChildren {
  isEnabled: boolean;
  /** True if the area starts at the top of the window, behind a transparent header. */
  isBehindHeader: boolean;
}

/** Only this component reads the header's height, which changes with each frame while a large title collapses. */
export function KeyboardAvoidingArea({ isEnabled, isBehindHeader, children }: KeyboardAvoidingAreaProps) {
  const headerHeight = useHeaderHeight();
  const insets = useScreenInsets();
  // KeyboardAvoidingView assumes that it starts at the top of the window. The keyboard also covers the bottom inset.
  const offset = (isBehindHeader ? 0 : headerHeight) - (insets.bottom - spacing.lg);

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" enabled={isEnabled} keyboardVerticalOffset={offset} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
