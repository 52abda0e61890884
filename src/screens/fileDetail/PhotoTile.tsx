import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Touchable } from '@/components/Touchable';
import { useUploadStatus } from '@/hooks/useUploadStatus';
import type { Photo } from '@/inspection/types';
import { radii, spacing } from '@/theme';

import { UploadOverlay } from './UploadOverlay';

interface PhotoTileProps {
  photo: Photo;
  label: string;
  /** Every photo of a sealed file is verified, so its tile shows no state. */
  isSealed: boolean;
}

export const PhotoTile = memo(function PhotoTile({ photo, label, isSealed }: PhotoTileProps) {
  const { t } = useTranslation();
  const status = useUploadStatus(photo);
  return (
    <Touchable
      aria-label={t('fileDetail.tileLabel', { label, state: status.label })}
      onPress={() => router.navigate(`/files/${photo.fileId}/photos/${photo.id}`)}
      style={styles.tile}
    >
      <View style={styles.frame}>
        <PhotoThumbnail photo={photo} style={StyleSheet.absoluteFill} />
        {!isSealed && <UploadOverlay status={status} />}
      </View>
      <AppText
        variant={status.hasFailed ? 'footnoteStrong' : 'footnote'}
        color={status.hasFailed ? 'error' : undefined}
        numberOfLines={2}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  frame: { aspectRatio: 3 / 4, borderRadius: radii.photo, overflow: 'hidden' },
});
