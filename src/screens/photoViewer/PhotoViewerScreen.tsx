import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { InspectionFile } from '@/inspection/types';
import { returnToFile } from '@/services/navigation';

import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerScreen({ file, initialPhotoId }: { file: InspectionFile; initialPhotoId: string }) {
  const { t } = useTranslation();
  const findIndex = (photoId: string | undefined) => file.photos.findIndex((photo) => photo.id === photoId);
  // The id follows the photo when others are added or deleted. The index selects its successor when it is deleted.
  const [selection, setSelection] = useState<{ photoId: string | undefined; index: number }>({
    photoId: initialPhotoId,
    index: findIndex(initialPhotoId),
  });
  const foundIndex = findIndex(selection.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, file.photos.length - 1);
  const photo = file.photos[index];

  if (!photo) {
    return (
      <Screen header={{ navigation: 'close' }}>
        <EmptyState
          icon="image-outline"
          title={t('fileDetail.photo.gone.title')}
          message={t('fileDetail.photo.gone.message')}
          action={{ label: t('common.showFile'), onPress: () => returnToFile(file.id) }}
        />
      </Screen>
    );
  }
  return (
    <PhotoViewer
      file={file}
      photo={photo}
      index={index}
      onIndexChange={(nextIndex) => setSelection({ photoId: file.photos[nextIndex]?.id, index: nextIndex })}
    />
  );
}
