import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useIsDarkThemeForced, useTheme } from '@/contexts/ThemeContext';
import { createStyles } from '@/hooks/createStyles';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import type { HeaderProps } from '@/services/types';
import { spacing } from '@/theme';

import { FormScrollView } from './FormScrollView';
import { HeaderArea } from './HeaderArea';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps extends PropsWithChildren {
  /** Describes the platform's header. */
  header?: HeaderProps;
  /** A header that the screen draws itself, instead of `header`. */
  customHeader?: ReactNode;
  /** Actions that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads and spaces the children. `fill` gives them the whole area unpadded, for a list or a camera. */
  layout?: 'scroll' | 'fill';
  /** Starts the content under the status bar, with `customHeader` floating over it. */
  isFullBleed?: boolean;
  /** Defaults to true when the content scrolls under the footer, and in the `fill` layout. */
  hasFooterSeparator?: boolean;
  statusBarStyle?: 'light' | 'dark';
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  customHeader,
  footer,
  layout = 'scroll',
  isFullBleed = false,
  hasFooterSeparator,
  statusBarStyle,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { Header, hasLargeTitles } = useServices().presentation;
  const { colorScheme } = useTheme();
  const isDarkThemeForced = useIsDarkThemeForced();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const isInsetBySystem = hasLargeTitles && !!header?.largeTitle;
  const isSeparatorShown = hasFooterSeparator ?? (layout === 'fill' || contentHeight > viewportHeight + 1);
  const bottomPadding = (isInsetBySystem ? 0 : insets.bottom) + spacing.sm;

  function renderHeader() {
    if (!header) return <HeaderArea isFloating={isFullBleed}>{customHeader}</HeaderArea>;
    if (!isDarkThemeForced) return <Header {...header} />;
    // The platform's header follows the app's theme, and would appear between two states of a camera or photo screen.
    return (
      <HeaderArea>
        <ScreenHeader {...header} />
      </HeaderArea>
    );
  }

  return (
    // iOS finds the scroll view for a large title among first children, which a flattened view would reorder.
    <View role="main" collapsable={false} style={styles.screen}>
      {isFocused && <StatusBar style={statusBarStyle ?? (colorScheme === 'dark' ? 'light' : 'dark')} />}
      <KeyboardAvoidingArea isEnabled={layout === 'scroll'} isBehindHeader={isInsetBySystem}>
        {renderHeader()}
        {layout === 'fill' ? (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        ) : (
          <FormScrollView
            // Lets a hardware keyboard scroll a page that has only text.
            tabIndex={0}
            contentInsetAdjustmentBehavior={isInsetBySystem ? 'automatic' : 'never'}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? spacing.xs : bottomPadding },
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
      </KeyboardAvoidingArea>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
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
