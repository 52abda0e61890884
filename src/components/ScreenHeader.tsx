import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { navigateBack } from '@/services/navigation';
import { maxFontScale, motion, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { PressHandler } from './Touchable';

interface ScreenHeaderProps {
  navigation?: 'back' | 'close';
  onNavigate?: PressHandler;
  /** The variant of the navigation button. */
  variant?: 'surface' | 'overlay';
  /** Replaces the navigation button. */
  leading?: ReactNode;
  /** Small text above the title. */
  overline?: string;
  title?: string;
  /** The titles fade in when it changes. */
  titleKey?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** A header drawn by the app, for the camera and photo screens. Other screens describe theirs to `Screen`. */
export function ScreenHeader({
  navigation,
  onNavigate = navigateBack,
  variant,
  leading,
  overline,
  title,
  titleKey,
  subtitle,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const textProps = { align: 'center', maxFontSizeMultiplier: maxFontScale.title } as const;

  return (
    <View style={[styles.header, !title && styles.wrapping]}>
      <View style={styles.side}>
        {leading ??
          (navigation && (
            <IconButton
              icon={navigation === 'back' ? 'chevron-back' : 'close'}
              label={t(`common.${navigation}`)}
              variant={variant}
              onPress={onNavigate}
            />
          ))}
      </View>
      {!!title && (
        <Animated.View key={titleKey} style={[styles.titles, !!titleKey && animations.fadeIn]}>
          {!!overline && (
            <AppText variant="footnote" color="textSecondary" numberOfLines={1} {...textProps}>
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant={overline ? 'subtitle' : 'headline'} numberOfLines={2} {...textProps}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="footnote" color="textSecondary" numberOfLines={2} {...textProps}>
              {subtitle}
            </AppText>
          )}
        </Animated.View>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  wrapping: { flexWrap: 'wrap' },
  side: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  trailing: { marginLeft: 'auto', justifyContent: 'flex-end' },
  titles: { flex: 1 },
});

const animations = css.create({
  fadeIn: { animationName: { from: { opacity: 0 }, to: { opacity: 1 } }, animationDuration: motion.fadeDurationMs },
});
