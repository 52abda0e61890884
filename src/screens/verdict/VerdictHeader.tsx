import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { playHaptic } from '@/services/haptics';
import { motion, spacing } from '@/theme';

import type { Verdict } from './useVerdict';

interface Appearance {
  icon: IconName;
  /** Without a tone, the verdict is neutral. */
  tone?: 'success' | 'warning' | 'error';
  haptic?: 'selection' | 'success' | 'error';
}

const FAILURE: Appearance = { icon: 'close-circle', tone: 'error', haptic: 'error' };

/** Only a checked PDF gets the green check. */
const APPEARANCES: Record<Verdict, Appearance> = {
  validReport: { icon: 'checkmark-circle', tone: 'success', haptic: 'success' },
  genuineLink: { icon: 'qr-code-outline', haptic: 'selection' },
  noInput: { icon: 'document-text-outline' },
  invalidSeal: FAILURE,
  notACode: FAILURE,
  otherSeal: FAILURE,
  unknownReport: FAILURE,
  revokedKey: { icon: 'alert-circle', tone: 'warning', haptic: 'error' },
  offline: { icon: 'cloud-offline-outline' },
  serverError: { icon: 'alert-circle-outline' },
};

const SCALE_IN = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.6 }] }, to: { opacity: 1, transform: [{ scale: 1 }] } },
  animationDuration: motion.stampDurationMs,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: motion.reducedFadeDurationMs,
} satisfies CSSAnimationProperties;

export function VerdictHeader({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { icon, tone, haptic } = APPEARANCES[verdict];
  const title = t(`verify.verdicts.${verdict}.title`);
  const message = t(`verify.verdicts.${verdict}.message`);

  useAnnouncement(`${title}. ${message}`);
  useEffect(() => {
    if (haptic) playHaptic(haptic);
  }, [haptic]);

  return (
    <View style={styles.header}>
      <Animated.View style={[styles.icon, isMotionReduced ? FADE_IN : SCALE_IN]}>
        {tone ? <Icon name={icon} size={96} color={tone} /> : <IconCircle icon={icon} size={78} />}
      </Animated.View>
      <AppText role="heading" variant="title" color={tone} align="center">
        {title}
      </AppText>
      <AppText variant="callout" color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  icon: { height: 96, alignItems: 'center', justifyContent: 'center' },
});
