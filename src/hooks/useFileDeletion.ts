import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { listFiles, readFile } from '@/db/fileQueries';
import type { InspectionFile } from '@/inspection/types';

import { useEdit } from './useFileEdit';

interface FileDeletionOptions {
  /** Called instead of deleting if the user wants to export a sealed file first. Open `ExportSheet` in it. */
  onExport(file: InspectionFile): void;
  /** Called between the confirmation and the deletion, so that a screen which shows the file can close first. */
  onConfirm?(): void;
}

/** Returns a function that deletes a file after a confirmation which says what is lost. */
export function useFileDeletion({ onExport, onConfirm }: FileDeletionOptions): (fileId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { database, services } = useWorkspace();
  const runEdit = useEdit();

  function describeLoss(file: InspectionFile, isBaseline: boolean): string {
    const count = file.photos.length;
    const unsentCount = file.photos.filter((photo) => photo.uploadState !== 'verified').length;
    const sentences = [
      count === 0 ? t('fileDetail.deletion.noPhotos') : t('fileDetail.deletion.photos', { count }),
      unsentCount > 0 && t('fileDetail.deletion.unsentPhotos', { count: unsentCount }),
      file.seal && t('fileDetail.deletion.sealed'),
      isBaseline && t('fileDetail.deletion.baseline'),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  async function confirmDeletion(fileId: string): Promise<boolean> {
    const file = await database.read((sql) => readFile(sql, fileId));
    if (!file) return false;
    const isBaseline = (await database.read(listFiles)).some((entry) => entry.baselineFileId === fileId);
    return services.presentation.confirm({
      title: t('fileDetail.deletion.title', { title: file.title }),
      message: describeLoss(file, isBaseline),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
      alternative: file.seal ? { label: t('fileDetail.deletion.export'), onPress: () => onExport(file) } : undefined,
    });
  }

  return async (fileId) => {
    if (!(await confirmDeletion(fileId))) return false;
    onConfirm?.();
    return runEdit((edits) => edits.deleteFile(fileId));
  };
}
