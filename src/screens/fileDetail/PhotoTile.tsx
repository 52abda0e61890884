import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CONDITION_BADGES } from '@/components/ConditionBadge';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Touchable } from '@/components/Touchable';
import { useUploadStatus } from '@/hooks/useUploadStatus';
import { joinDetails } from '@/lang/format';
import { radii, spacing } from '@/theme';

import type { Tile } from './gridRows';
import { UploadOverlay } from './UploadOverlay';

interface PhotoTileProps extends Tile {
  /** Every photo of a sealed file is verified, so its tile shows no state. */
  isSealed: boolean;
}

export const PhotoTile = memo(function PhotoTile({ photo, label, condition, reading, isSealed }: PhotoTileProps) {
  const { t } = useTranslation();
  const status = useUploadStatus(photo);
  const conditionLabel = condition && t(`common.condition.${condition}`);
  return (
    <Touchable
      aria-label={t('fileDetail.tileLabel', {
        label: joinDetails([label, reading, conditionLabel]),
        state: status.label,
      })}
      onPress={() => router.navigate(`/files/${photo.fileId}/photos/${photo.id}`)}
      style={styles.tile}
    >
      <View style={styles.frame}>
        <PhotoThumbnail photo={photo} style={StyleSheet.absoluteFill} />
        {!isSealed && <UploadOverlay status={status} />}
      </View>
      <View>
        <AppText
          variant={status.hasFailed ? 'footnoteStrong' : 'footnote'}
          color={status.hasFailed ? 'error' : undefined}
          numberOfLines={2}
        >
          {label}
        </AppText>
        {!!reading && (
          <AppText variant="footnote" color="textSecondary">
            {reading}
          </AppText>
        )}
        {!!condition && (
          <AppText variant="footnoteStrong" color={CONDITION_BADGES[condition].tone}>
            {conditionLabel}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  frame: { aspectRatio: 3 / 4, borderRadius: radii.photo, overflow: 'hidden' },
});
