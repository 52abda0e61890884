import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, sizes, spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SealMark } from './SealMark';
import { Spinner } from './Spinner';
import { Touchable, type PressHandler } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'textPrimary', foreground: 'background' },
  secondary: { background: 'surface', foreground: 'textPrimary' },
  seal: { background: 'success', foreground: 'background' },
  destructive: { background: 'error', foreground: 'background' },
  text: { background: 'transparent', foreground: 'textPrimary' },
} as const satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isLoading, isDisabled, style }: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isInactive = isDisabled || isLoading;
  const isText = variant === 'text';
  const background = isInactive && !isText ? 'surfaceStrong' : VARIANT_COLORS[variant].background;
  const foreground = isInactive ? 'textSecondary' : VARIANT_COLORS[variant].foreground;

  function renderIcon() {
    if (isLoading) return <Spinner color="textPrimary" />;
    if (isLargeText) return null;
    if (icon) return <Icon name={icon} size={20} color={foreground} />;
    if (variant === 'seal' && !isDisabled) return <SealMark size={22} color={foreground} ridgeColor={background} />;
    return null;
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isInactive}
      onPress={onPress}
      style={[styles.button, isText && styles.textButton, { backgroundColor: colors[background] }, style]}
    >
      {renderIcon()}
      <AppText variant={isText ? 'calloutStrong' : 'headline'} color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  textButton: { minHeight: sizes.touchTarget, paddingHorizontal: 0, borderRadius: radii.thumbnail },
  label: { flexShrink: 1 },
});
