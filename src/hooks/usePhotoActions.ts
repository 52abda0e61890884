import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { InspectionFile, Photo } from '@/inspection/types';

import { useEdit, useFileEdit } from './useFileEdit';

export function usePhotoActions(file: InspectionFile, photo: Photo) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const runEdit = useEdit();
  const runFileEdit = useFileEdit(file);
  const label = file.items.find((item) => item.id === photo.itemId)?.label ?? '';

  return {
    label,

    retake: () => router.navigate(`/files/${file.id}/capture?itemId=${photo.itemId}&replacedPhotoId=${photo.id}`),

    reupload: () => runEdit((edits) => edits.retryUpload(photo.id)),

    chooseOtherItem: () => router.navigate(`/files/${file.id}/checklist`),

    /** Asks first, and resolves to whether the photo was deleted. */
    async deletePhoto(): Promise<boolean> {
      const isLastOfItem = file.photos.every((other) => other.itemId !== photo.itemId || other.id === photo.id);
      const isConfirmed = await presentation.confirm({
        title: t('fileDetail.photo.deletion.title'),
        message: t(`fileDetail.photo.deletion.${isLastOfItem ? 'lastOfItem' : 'message'}`, { label }),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      return isConfirmed && runFileEdit((edits) => edits.deletePhoto(file.id, photo.id));
    },
  };
}
