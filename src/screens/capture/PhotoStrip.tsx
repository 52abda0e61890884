import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Icon } from '@/components/Icon';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Touchable, type PressHandler } from '@/components/Touchable';
import { createStyles } from '@/hooks/createStyles';
import type { Photo } from '@/inspection/types';
import { radii, spacing } from '@/theme';

interface PhotoStripProps {
  photos: Photo[];
  onOpenPhoto(photo: Photo): unknown;
  onAddPhoto: PressHandler;
}

export function PhotoStrip({ photos, onOpenPhoto, onAddPhoto }: PhotoStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('capture.detailsSheet.showPhoto', { position: index + 1 })}
          onPress={() => onOpenPhoto(photo)}
        >
          <PhotoThumbnail photo={photo} style={styles.tile} />
        </Touchable>
      ))}
      <Touchable
        aria-label={t('capture.detailsSheet.addPhoto')}
        onPress={onAddPhoto}
        style={[styles.tile, styles.addTile]}
      >
        <Icon name="camera-outline" size={24} />
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: { width: 66, height: 88, borderRadius: radii.photo },
  addTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
}));
