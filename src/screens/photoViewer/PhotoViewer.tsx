import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PhotoPager } from '@/components/PhotoPager';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UploadFailureNotice } from '@/components/UploadFailureNotice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { usePhotoActions } from '@/hooks/usePhotoActions';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { hasUploadFailed, isEditable } from '@/inspection/status';
import type { InspectionFile, Photo } from '@/inspection/types';
import { formatByteCount, joinDetails } from '@/lang/format';
import { navigateBack } from '@/services/navigation';
import { spacing } from '@/theme';

import { PhotoDetails } from './PhotoDetails';
import { ShareOriginalButton } from './ShareOriginalButton';
import { UploadBadge } from './UploadBadge';

/** The share of the window's height that a photo may take, so that its details stay in view. */
const MAX_PHOTO_HEIGHT_RATIO = 0.555;
const MAX_PHOTO_HEIGHT_RATIO_ON_SHORT_SCREEN = 0.42;

interface PhotoViewerProps {
  file: InspectionFile;
  photo: Photo;
  index: number;
  onIndexChange(index: number): void;
}

export function PhotoViewer({ file, photo, index, onIndexChange }: PhotoViewerProps) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const insets = useScreenInsets();
  const { label, retake, deletePhoto } = usePhotoActions(file, photo);
  const item = file.items.find(({ id }) => id === photo.itemId);
  const isLocked = !isEditable(file);
  const photoCount = file.photos.length;
  const position = index + 1;
  const width = window.width - 2 * spacing.gutter;
  const maxHeightRatio = useIsShortScreen() ? MAX_PHOTO_HEIGHT_RATIO_ON_SHORT_SCREEN : MAX_PHOTO_HEIGHT_RATIO;
  const height = Math.round(Math.min((width * 4) / 3, window.height * maxHeightRatio));

  const subtitle = t('fileDetail.photo.position', { zone: item?.zone ?? '', position, photoCount });
  useAnnouncement(`${label}, ${subtitle}`);

  async function deleteAndCloseIfEmpty() {
    if ((await deletePhoto()) && photoCount === 1) navigateBack();
  }

  const header = (
    <ScreenHeader
      navigation="close"
      title={label}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('fileDetail.uploadFailure.deletePhoto')}
          isDisabled={isLocked}
          onPress={deleteAndCloseIfEmpty}
        />
      }
    />
  );

  return (
    <Screen layout="fill" customHeader={header}>
      <View style={styles.stage}>
        <PhotoPager photos={file.photos} index={index} width={width} height={height} onIndexChange={onIndexChange} />
        <View style={styles.badge}>
          <UploadBadge photo={photo} />
        </View>
        <View style={styles.actions}>
          <ShareOriginalButton
            key={photo.id}
            photo={photo}
            name={t('fileDetail.photo.shareName', { title: file.title, label, position })}
          />
          {!hasUploadFailed(photo) && (
            <PillButton
              variant="overlay"
              icon="camera-outline"
              label={t('fileDetail.uploadFailure.retake')}
              isDisabled={isLocked}
              onPress={retake}
            />
          )}
        </View>
      </View>
      <View style={styles.caption}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('fileDetail.photo.previous')}
          isDisabled={position === 1}
          onPress={() => onIndexChange(index - 1)}
        />
        <AppText variant="footnote" color="textSecondary" align="center" style={styles.captionText}>
          {joinDetails([
            item?.condition && t(`fileDetail.photo.condition.${item.condition}`),
            formatByteCount(photo.sizeBytes),
            !photo.location && t('fileDetail.photo.noLocation'),
          ])}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('fileDetail.photo.next')}
          isDisabled={position === photoCount}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
      <ScrollView contentContainerStyle={[styles.details, { paddingBottom: insets.bottom }]}>
        {hasUploadFailed(photo) && <UploadFailureNotice file={file} photo={photo} />}
        <PhotoDetails photo={photo} note={item?.note} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: spacing.gutter },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md, pointerEvents: 'none' },
  actions: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  caption: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  captionText: { flex: 1 },
  details: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
