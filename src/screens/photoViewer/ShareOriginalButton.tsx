import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { Spinner } from '@/components/Spinner';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { getErrorText } from '@/inspection/AppError';
import { buildExportFileName } from '@/inspection/exportName';
import type { Photo } from '@/inspection/types';
import { toast } from '@/services/toast';

export function ShareOriginalButton({ photo, name }: { photo: Photo; name: string }) {
  const { t } = useTranslation();
  const { downloads, services } = useWorkspace();
  const download = useMutation({ mutationFn: downloads.fetchOriginal });
  const showError = (error: unknown) => toast.error(getErrorText(error));

  function shareOriginal() {
    const fileName = buildExportFileName(name, 'jpg');
    // These callbacks do not run after an unmount, so no share sheet opens over another photo or screen.
    download.mutate(photo, {
      onSuccess: (path) => void services.sharing.share({ path, fileName, mimeType: 'image/jpeg' }).catch(showError),
      onError: showError,
    });
  }

  return (
    <PillButton
      variant="overlay"
      icon="share-outline"
      leading={download.isPending ? <Spinner color="textOnOverlay" trackColor="trackOnOverlay" /> : undefined}
      label={t('common.share')}
      aria-label={t('fileDetail.photo.share')}
      isDisabled={download.isPending || photo.refusalReason === 'original_missing'}
      onPress={shareOriginal}
    />
  );
}
