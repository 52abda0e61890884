import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { UploadFailureNotice } from '@/components/UploadFailureNotice';
import { useEdit } from '@/hooks/useFileEdit';
import { getFailureText } from '@/inspection/AppError';
import { hasUploadFailed, isSealable } from '@/inspection/status';
import type { InspectionFile, Photo } from '@/inspection/types';
import { getUploadRemedies } from '@/inspection/uploadFailure';
import { playHaptic } from '@/services/haptics';

export function ChangeRefusalNotice({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  if (!file.changeRefusalReason) return null;
  const dismissNotice = () => runEdit((edits) => edits.dismissNotice(file.id, 'changeRefusalReason'));
  return (
    <Notice
      tone="warning"
      title={t('fileDetail.changeRefusal.title')}
      message={getFailureText(file.changeRefusalReason)}
      actions={[{ label: t('fileDetail.changeRefusal.dismiss'), onPress: dismissNotice }]}
    />
  );
}

export function RecoveryNotice({ file, onDelete }: { file: InspectionFile; onDelete(): Promise<unknown> }) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  if (!file.recovery) return null;
  const { cause, sourceTitle } = file.recovery;
  const keepFile = () => runEdit((edits) => edits.dismissNotice(file.id, 'recovery'));
  return (
    <Notice
      tone="info"
      title={t('fileDetail.recovery.title')}
      message={t(`fileDetail.recovery.${sourceTitle ? cause : 'untitled'}`, { title: sourceTitle })}
      actions={[
        { label: t('fileDetail.recovery.keep'), onPress: keepFile },
        { label: t('fileDetail.menu.deleteFile'), onPress: onDelete },
      ]}
    />
  );
}

/** Explains the first failed upload, and counts the others. */
export function UploadFailureNotices({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const failedPhotos = file.photos.filter(hasUploadFailed);
  const [firstPhoto, ...otherPhotos] = failedPhotos;
  const hasFailure = failedPhotos.length > 0;

  useEffect(() => {
    if (hasFailure) playHaptic('error');
  }, [hasFailure]);

  function reuploadPhotos(photos: Photo[]) {
    return runEdit((edits) => Promise.all(photos.map((photo) => edits.retryUpload(photo.id))));
  }

  if (!firstPhoto) return null;
  const retryablePhotos = failedPhotos.filter((photo) => getUploadRemedies(photo).includes('reupload'));
  const reuploadAction = {
    label: t('fileDetail.uploadFailure.reuploadAll'),
    onPress: () => reuploadPhotos(retryablePhotos),
  };
  return (
    <>
      <UploadFailureNotice file={file} photo={firstPhoto} />
      {otherPhotos.length > 0 && (
        <Notice
          tone="warning"
          title={t('fileDetail.uploadFailure.others', { count: otherPhotos.length })}
          message={t('fileDetail.uploadFailure.othersMessage')}
          actions={retryablePhotos.length > 1 ? [reuploadAction] : []}
        />
      )}
    </>
  );
}

export function NotSealedNotice({ file }: { file: InspectionFile }) {
  const { t } = useTranslation();
  if (!isSealable(file)) return null;
  if (file.status === 'failed') {
    return <Notice tone="warning" title={t('seal.failed.title')} message={t('fileDetail.sealFailed')} />;
  }
  return (
    <Notice tone="info" icon="lock-open" title={t('fileDetail.ready.title')} message={t('fileDetail.ready.message')} />
  );
}
