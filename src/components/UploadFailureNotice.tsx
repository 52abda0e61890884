import { useTranslation } from 'react-i18next';

import { usePhotoActions } from '@/hooks/usePhotoActions';
import { getFailureText } from '@/inspection/AppError';
import type { InspectionFile, Photo } from '@/inspection/types';
import { getUploadRemedies } from '@/inspection/uploadFailure';

import { Notice } from './Notice';

/** Says why `photo` mismatched or was refused, and offers only the actions that can help. */
export function UploadFailureNotice({ file, photo }: { file: InspectionFile; photo: Photo }) {
  const { t } = useTranslation();
  const { label, ...actions } = usePhotoActions(file, photo);
  const { refusalReason } = photo;
  return (
    <Notice
      tone="error"
      title={t(`fileDetail.uploadFailure.${refusalReason ? 'refusedTitle' : 'mismatchTitle'}`, { label })}
      message={refusalReason ? getFailureText(refusalReason) : t('fileDetail.uploadFailure.mismatchMessage')}
      actions={getUploadRemedies(photo).map((remedy) => ({
        label: t(`fileDetail.uploadFailure.${remedy}`),
        icon: remedy === 'retake' ? 'camera-outline' : undefined,
        onPress: actions[remedy],
      }))}
    />
  );
}
