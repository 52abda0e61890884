import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  useWindowDimensions,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { createStyles } from '@/hooks/createStyles';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { spacing } from '@/theme';

import { FormScrollView } from './FormScrollView';

interface ScreenProps extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  header?: ReactNode;
  /** Actions that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads and spaces the children. `fill` gives them the whole area unpadded, for a list or a camera. */
  layout?: 'scroll' | 'fill';
  /** Starts the content under the status bar, with the header floating over it. */
  isFullBleed?: boolean;
  /** For a route presented as `modal`, which iOS places below the status bar. */
  isModal?: boolean;
  /** Defaults to true when the content scrolls under the footer, and in the `fill` layout. */
  hasFooterSeparator?: boolean;
  statusBarStyle?: 'light' | 'dark';
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  isFullBleed = false,
  isModal = false,
  hasFooterSeparator,
  statusBarStyle,
  contentStyle,
  refreshControl,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const isPageSheet = isModal && Platform.OS === 'ios';
  const isSeparatorShown = hasFooterSeparator ?? (layout === 'fill' || contentHeight > viewportHeight + 1);
  // KeyboardAvoidingView assumes that it starts at the top of the window. The keyboard also covers the bottom inset.
  const keyboardOffset = (isPageSheet ? windowHeight - screenHeight : 0) - (insets.bottom - spacing.lg);

  return (
    <View role="main" style={styles.screen} onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}>
      {isFocused && <StatusBar style={statusBarStyle ?? (colorScheme === 'dark' || isPageSheet ? 'light' : 'dark')} />}
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={layout === 'scroll'}
        keyboardVerticalOffset={keyboardOffset}
        style={styles.fill}
      >
        <View style={[{ paddingTop: isPageSheet ? spacing.sm : insets.top }, isFullBleed && styles.floatingHeader]}>
          {header}
        </View>
        {layout === 'fill' ? (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        ) : (
          <FormScrollView
            // Lets a hardware keyboard scroll a page that has only text.
            tabIndex={0}
            refreshControl={refreshControl}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? spacing.xs : insets.bottom + spacing.sm },
              contentStyle,
            ]}
          >
            {children}
          </FormScrollView>
        )}
        {!!footer && (
          <View style={[styles.footer, isSeparatorShown && styles.separatedFooter, { paddingBottom: insets.bottom }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
  },
  separatedFooter: { borderTopColor: colors.separator },
}));
