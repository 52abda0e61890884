import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { sizes, type ColorToken } from '@/theme';

const CONTROL_COLORS = {
  surface: { background: 'surface', foreground: 'textPrimary' },
  primary: { background: 'textPrimary', foreground: 'background' },
  /** On a camera preview or a photo. */
  overlay: { background: 'controlOverlay', foreground: 'textOnOverlay' },
  /** On a card or a notice. */
  inset: { background: 'background', foreground: 'textPrimary' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
} as const satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type ControlVariant = keyof typeof CONTROL_COLORS;

export function getControlForeground(variant: ControlVariant, isDisabled = false): ColorToken {
  if (!isDisabled) return CONTROL_COLORS[variant].foreground;
  return variant === 'overlay' ? 'trackOnOverlay' : 'textSecondary';
}

interface ControlBackgroundProps extends PropsWithChildren {
  variant: ControlVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The capsule of a small control: Liquid Glass where iOS has it, and a flat fill elsewhere. */
export function ControlBackground({ variant, isDisabled, style, children }: ControlBackgroundProps) {
  const { colors, colorScheme } = useTheme();
  const isOverlay = variant === 'overlay';
  const background = isDisabled && variant === 'primary' ? 'surfaceStrong' : CONTROL_COLORS[variant].background;

  if ((isOverlay || variant === 'surface') && isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return (
      <GlassView
        colorScheme={isOverlay ? 'dark' : colorScheme}
        tintColor={isOverlay ? colors.controlOverlay : undefined}
        style={[styles.capsule, style]}
      >
        {children}
      </GlassView>
    );
  }
  return <View style={[styles.capsule, { backgroundColor: colors[background] }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  capsule: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
});
