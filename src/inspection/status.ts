import type { Credit, FileStatus, FileType, InspectionFile, ItemState, Photo, UploadState } from './types';

export type SealAttempt = 'pending' | 'failed';

export interface FileProgress {
  photoCount: number;
  verifiedPhotoCount: number;
  queuedPhotoCount: number;
  /** Photos that the user must retake, upload again or delete. */
  failedPhotoCount: number;
  todoItemCount: number;
}

export function getItemState(hasPhoto: boolean, skipReason: string | null): ItemState {
  if (hasPhoto) return 'done';
  return skipReason === null ? 'todo' : 'skipped';
}

export const FAILED_UPLOAD_STATES: UploadState[] = ['mismatch', 'refused'];

export function hasUploadFailed({ uploadState }: Pick<Photo, 'uploadState'>): boolean {
  return FAILED_UPLOAD_STATES.includes(uploadState);
}

export function getFileProgress({ items, photos }: Pick<InspectionFile, 'items' | 'photos'>): FileProgress {
  return {
    photoCount: photos.length,
    verifiedPhotoCount: photos.filter((photo) => photo.uploadState === 'verified').length,
    queuedPhotoCount: photos.filter((photo) => photo.uploadState === 'queued').length,
    failedPhotoCount: photos.filter(hasUploadFailed).length,
    todoItemCount: items.filter((item) => item.state === 'todo').length,
  };
}

export function getFileStatus(
  progress: Omit<FileProgress, 'verifiedPhotoCount'>,
  isSealed: boolean,
  sealAttempt: SealAttempt | null,
): FileStatus {
  if (isSealed) return 'sealed';
  if (sealAttempt === 'pending') return 'sealing';
  if (progress.photoCount === 0 || progress.todoItemCount > 0 || progress.failedPhotoCount > 0) return 'draft';
  if (progress.queuedPhotoCount > 0) return 'uploading';
  return sealAttempt === 'failed' ? 'failed' : 'ready';
}

export function isEditable({ status }: { status: FileStatus }): boolean {
  return status !== 'sealing' && status !== 'sealed';
}

export function isSealable({ status }: { status: FileStatus }): boolean {
  return status === 'ready' || status === 'failed';
}

export function getAvailableCredits(credits: Credit[]): Credit[] {
  return credits.filter((credit) => credit.state === 'available');
}

/** A pack credit has no kind until it is used, and fits either type. */
export function getCreditsForType(credits: Credit[], fileType: FileType): Credit[] {
  return getAvailableCredits(credits).filter((credit) => credit.kind === null || credit.kind === fileType);
}
