import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { hasUploadFailed } from '@/inspection/status';
import type { Photo } from '@/inspection/types';
import { motion, radii, spacing } from '@/theme';

interface ItemPhotoStackProps {
  photos: Photo[];
  /** Without it, the stack is only a picture. */
  onOpenPhoto?(photo: Photo): unknown;
}

/** The item's latest photos. One that is taken while the stack shows moves in from the preview. */
export function ItemPhotoStack({ photos, onOpenPhoto }: ItemPhotoStackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [initialPhotos] = useState(photos);
  const lastPhoto = photos.at(-1);
  if (!lastPhoto || !onOpenPhoto) return <PhotoThumbnail photo={lastPhoto} style={styles.card} />;

  const failedPhoto = photos.find(hasUploadFailed);
  const isNewPhoto = !initialPhotos.some(({ id }) => id === lastPhoto.id);
  return (
    <Touchable
      aria-label={t(failedPhoto ? 'capture.showFailedPhoto' : 'capture.showPhotos', { count: photos.length })}
      onPress={() => onOpenPhoto(failedPhoto ?? lastPhoto)}
    >
      {photos.length > 1 && <PhotoThumbnail photo={photos.at(-2)} style={[styles.card, styles.backCard]} />}
      <Animated.View key={lastPhoto.id} style={isNewPhoto && (isMotionReduced ? animations.fade : animations.move)}>
        <PhotoThumbnail photo={lastPhoto} style={styles.card} />
        <View style={[StyleSheet.absoluteFill, styles.outline]} />
      </Animated.View>
      <View style={[styles.count, failedPhoto && styles.failedCount]}>
        <AppText variant="footnoteStrong" color="background" maxFontSizeMultiplier={1}>
          {failedPhoto ? '!' : photos.length}
        </AppText>
      </View>
    </Touchable>
  );
}

const CARD_RADIUS = 10;

const useStyles = createStyles(({ colors }) => ({
  card: { width: 45, height: 60, borderRadius: CARD_RADIUS },
  backCard: { position: 'absolute', opacity: 0.6, transform: [{ translateX: 12 }, { rotate: '8deg' }] },
  outline: { borderWidth: 2, borderColor: colors.textPrimary, borderRadius: CARD_RADIUS },
  count: {
    position: 'absolute',
    top: -spacing.sm,
    left: 33,
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
  failedCount: { backgroundColor: colors.error },
}));

const animations = css.create({
  move: {
    animationName: {
      from: { opacity: 0, transform: [{ translateX: 110 }, { translateY: -180 }, { scale: 3 }] },
      to: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1 }] },
    },
    animationDuration: motion.thumbnailMoveDurationMs,
    animationTimingFunction: 'ease-out',
  },
  fade: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: motion.reducedFadeDurationMs,
  },
});
