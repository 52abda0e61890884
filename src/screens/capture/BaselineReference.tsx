import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PhotoFrame } from '@/components/PhotoFrame';
import { PillButton } from '@/components/PillButton';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import { usePreviewUri } from '@/hooks/usePhotoUri';
import type { Baseline, BaselineItem } from '@/inspection/types';
import { maxFontScale, radii, spacing } from '@/theme';

const OVERLAY_OPACITY = 0.4;
const INSET_HEIGHT_RATIO = 0.26;

type BaselinePhoto = NonNullable<ReturnType<typeof useBaselinePhoto>>;

/** Selects one of an item's earlier photos. Returns null if it has none. */
export function useBaselinePhoto(baseline: Baseline | null, baselineItem: BaselineItem | undefined) {
  const [selectedPhotoId, setSelectedPhotoId] = useState<string>();
  const photoIds = baselineItem?.photos.map(({ id }) => id) ?? [];
  const index = selectedPhotoId && photoIds.includes(selectedPhotoId) ? photoIds.indexOf(selectedPhotoId) : 0;
  const id = photoIds[index];
  const preview = usePreviewUri(baseline && id ? { fileId: baseline.fileId, id } : null);
  if (!baseline || !id) return null;
  return {
    id,
    uri: preview.data ?? null,
    isUnavailable: preview.isError,
    context: baseline.context,
    position: index + 1,
    total: photoIds.length,
    selectNextPhoto: () => setSelectedPhotoId(photoIds[(index + 1) % photoIds.length]),
  };
}

/** A view above the preview, so the camera never records it. */
export function BaselineOverlay({ photo }: { photo: BaselinePhoto }) {
  const styles = useStyles();
  if (!photo.uri) return null;
  return <PhotoFrame uri={photo.uri} contentFit="contain" style={[StyleSheet.absoluteFill, styles.overlay]} />;
}

interface BaselineControlsProps {
  photo: BaselinePhoto;
  frameHeight: number;
  isOverlayOn: boolean;
  onToggleOverlay(): void;
}

export function BaselineControls({ photo, frameHeight, isOverlayOn, onToggleOverlay }: BaselineControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { position, total } = photo;
  const contextName = t(`templates.contexts.${photo.context}`);
  return (
    <View style={styles.row}>
      <PillButton
        variant="overlay"
        icon="layers-outline"
        label={t('capture.baseline.overlay')}
        isChecked={isOverlayOn && !!photo.uri}
        isDisabled={!photo.uri}
        onPress={onToggleOverlay}
      />
      <Touchable
        aria-label={t(total > 1 ? 'capture.baseline.showNext' : 'capture.baseline.photo', { position, total })}
        isDisabled={total === 1}
        onPress={photo.selectNextPhoto}
        style={[styles.inset, { height: frameHeight * INSET_HEIGHT_RATIO }]}
      >
        <PhotoFrame
          uri={photo.uri}
          photoId={photo.id}
          placeholderIcon={photo.isUnavailable ? 'cloud-offline-outline' : undefined}
          style={StyleSheet.absoluteFill}
        />
        <AppText
          variant="caption"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale.title}
          style={styles.caption}
        >
          {total > 1 ? t('capture.baseline.position', { contextName, position, total }) : contextName}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { opacity: OVERLAY_OPACITY, backgroundColor: colors.transparent },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  inset: {
    aspectRatio: 3 / 4,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.textOnOverlay,
    borderRadius: radii.photo,
  },
  caption: { paddingVertical: 3, backgroundColor: colors.controlOverlay },
}));
