import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, spacing, type StatusTone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import type { PressHandler } from './Touchable';

export const TONE_ICONS: Record<StatusTone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface NoticeAction {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
}

interface NoticeProps {
  tone: StatusTone;
  title: string;
  message?: string;
  icon?: IconName;
  /** The first action takes the tone's colour. */
  actions?: NoticeAction[];
  /** Screen readers speak it when it appears. A warning or an error is always spoken. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  actions = [],
  isAnnounced,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert || isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }, style]}>
      <View accessible role={isAlert ? 'alert' : 'status'} style={!isLargeText && styles.summary}>
        <Icon name={icon} size={24} color={tone} />
        <View style={!isLargeText && styles.text}>
          <AppText variant="calloutStrong" color={tone}>
            {title}
          </AppText>
          {!!message && <AppText variant="footnote">{message}</AppText>}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <PillButton
              key={action.label}
              {...action}
              variant="inset"
              color={index === 0 ? tone : undefined}
              style={styles.action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
