import { useTranslation } from 'react-i18next';

import { hasUploadFailed } from '@/inspection/status';
import type { Photo, UploadState } from '@/inspection/types';

import { useUploadProgress } from './useSyncStatus';

export interface UploadStatus {
  state: UploadState | 'uploading';
  /** From 0 to 100, while uploading. */
  percentage: number;
  label: string;
  hasFailed: boolean;
}

export function useUploadStatus(photo: Photo): UploadStatus {
  const { t } = useTranslation();
  const progress = useUploadProgress(photo.id);
  const state = photo.uploadState === 'queued' && progress !== null ? 'uploading' : photo.uploadState;
  const percentage = Math.floor((progress ?? 0) * 100);
  return {
    state,
    percentage,
    label: t(`fileDetail.upload.${state}`, { percentage }),
    hasFailed: hasUploadFailed(photo),
  };
}
