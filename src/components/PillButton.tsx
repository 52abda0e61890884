import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScale, spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { ControlBackground, getControlForeground, type ControlVariant } from './ControlBackground';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

interface PillButtonProps {
  label: string;
  /** Without it, the pill is a plain label. */
  onPress?: PressHandler;
  variant?: ControlVariant;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  color?: ColorToken;
  /** Makes the button a switch, which is drawn as `primary` while it is on. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Limits the label's growth with the system's text size. It is the default over a camera or a photo. */
  isCompact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'surface',
  icon,
  leading,
  color,
  isChecked,
  isDisabled,
  isCompact = variant === 'overlay',
  'aria-label': ariaLabel = label,
  style,
}: PillButtonProps) {
  const shownVariant = isChecked ? 'primary' : variant;
  const foreground = color && !isDisabled ? color : getControlForeground(shownVariant, isDisabled);

  const pill = (
    <ControlBackground variant={shownVariant} isDisabled={isDisabled} style={styles.pill}>
      {leading ?? (icon && <Icon name={icon} size={18} color={foreground} />)}
      <AppText
        variant="calloutStrong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact ? maxFontScale.title : maxFontScale.text}
        style={styles.shrinkable}
      >
        {label}
      </AppText>
    </ControlBackground>
  );

  if (!onPress) return <View style={[styles.shrinkable, style]}>{pill}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={ariaLabel}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.shrinkable, style]}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  shrinkable: { flexShrink: 1 },
});
