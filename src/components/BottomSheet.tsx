import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { useServices } from '@/contexts/ServicesContext';
import { AppThemeProvider, useAppTheme } from '@/contexts/ThemeContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import type { SheetProps } from '@/services/types';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SheetToaster } from './Toaster';

/** The height of the sheet's handle and of the gap above the sheet. */
const SHEET_CHROME_HEIGHT = 64;

interface BottomSheetProps
  extends PropsWithChildren, Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed' | 'isDismissible'> {
  title: string;
  subtitle?: string;
  /** False omits the title row, for content that draws its own. `title` still names the sheet. */
  hasHeader?: boolean;
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode;
}

export function BottomSheet({ title, subtitle, hasHeader = true, footer, children, ...sheetProps }: BottomSheetProps) {
  const { t } = useTranslation();
  const { Sheet } = useServices().presentation;
  const { colors } = useAppTheme();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardHeight();
  // The window's insets, because those of a tab screen include the tab bar, which the sheet covers.
  const { top = 0, bottom = 0 } = initialWindowMetrics?.insets ?? {};
  const maxHeight = windowHeight - top - bottom - keyboardHeight - SHEET_CHROME_HEIGHT;

  return (
    <Sheet label={title} backgroundColor={colors.background} {...sheetProps}>
      <AppThemeProvider>
        <View style={[styles.sheet, { maxHeight }]}>
          {hasHeader && (
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" aria-level={2} variant="subtitle">
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText variant="footnote" color="textSecondary">
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={sheetProps.onClose} />
            </View>
          )}
          <FormScrollView
            // Lets a hardware keyboard scroll a sheet that has only text.
            tabIndex={0}
            alwaysBounceVertical={false}
            nestedScrollEnabled
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
          {Platform.OS === 'android' && <SheetToaster />}
        </View>
      </AppThemeProvider>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.md, paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.gutter },
  titles: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { gap: 10, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
