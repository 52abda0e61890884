import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import { use, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { IsInToolbarContext } from '@/services/presentation/ToolbarPill';
import { sizes, spacing, type ColorToken } from '@/theme';

const BLUR_INTENSITY = 30;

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

/** The capsule of a small control: Liquid Glass where iOS has it, and a fill elsewhere. */
export function ControlBackground({ variant, isDisabled, style, children }: ControlBackgroundProps) {
  const { colors, colorScheme } = useTheme();
  const isOverlay = variant === 'overlay';
  const background = isDisabled && variant === 'primary' ? 'surfaceStrong' : CONTROL_COLORS[variant].background;

  if (use(IsInToolbarContext)) return <View style={[styles.capsule, style, styles.inToolbar]}>{children}</View>;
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
  if (isOverlay && Platform.OS === 'ios') {
    return (
      <BlurView tint="dark" intensity={BLUR_INTENSITY} style={[styles.capsule, styles.clipped, style]}>
        {/* The blur alone is too light over a white wall for the label's contrast. */}
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.controlOverlay }]} />
        {children}
      </BlurView>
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
  inToolbar: { paddingHorizontal: spacing.sm },
  clipped: { overflow: 'hidden' },
});
