import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { sizes, spacing, type ColorToken, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  /** Secondary text at the trailing edge. */
  value?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  /** Defaults to `headline` above a subtitle, and to `body` otherwise. */
  titleVariant?: TextVariant;
  /** The colour of the title and the icon. */
  color?: ColorToken;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = !!onPress && !trailing,
  titleVariant = subtitle ? 'headline' : 'body',
  color,
  isDisabled,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const foreground = isDisabled ? 'textSecondary' : color;

  const content = (
    <>
      {leading ?? (icon && !isLargeText && <Icon name={icon} color={foreground} />)}
      <View style={styles.text}>
        <View style={styles.titles}>
          <AppText variant={titleVariant} color={foreground}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="footnote" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText variant={titleVariant === 'callout' ? 'callout' : 'body'} color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && !isLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return (
      // `trailing` can be a control, which a screen reader must reach separately.
      <View accessible={!trailing} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      feedback="fade"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.row, style]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
