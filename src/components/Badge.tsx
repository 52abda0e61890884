import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { InlineIcon, type IconName } from './Icon';

const TONE_COLORS = {
  neutral: { background: 'surfaceStrong', foreground: 'textSecondary' },
  primary: { background: 'textPrimary', foreground: 'background' },
  overlay: { background: 'controlOverlay', foreground: 'textOnOverlay' },
  info: { background: 'infoSurface', foreground: 'info' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  error: { background: 'errorSurface', foreground: 'error' },
} as const satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type BadgeTone = keyof typeof TONE_COLORS;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    // The outer row keeps the badge at its content's width in a column, without overriding a row's alignment.
    <View style={[styles.container, style]}>
      <View style={[styles.badge, icon && styles.badgeWithIcon, { backgroundColor: colors[background] }]}>
        {icon && <InlineIcon name={icon} size={14} color={foreground} />}
        <AppText variant="footnoteStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  badge: {
    minHeight: sizes.badge,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  badgeWithIcon: { paddingLeft: 7 },
  label: { flexShrink: 1 },
});
