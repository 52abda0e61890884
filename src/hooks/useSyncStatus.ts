import { useStore } from 'zustand';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { readUnsentCounts, type UnsentCounts } from '@/db/fileQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useIsOffline(): boolean {
  return useStore(useWorkspace().syncState, (state) => state.isOffline);
}

function useUnsentCounts(): UnsentCounts | undefined {
  return useDatabaseQuery(['unsentCounts'], readUnsentCounts).data;
}

/** Whether every unsent photo has failed, so that nothing uploads until the user acts. */
export function useAreUploadsBlocked(): boolean {
  const counts = useUnsentCounts();
  return !!counts && counts.queuedPhotoCount === 0 && counts.failedPhotoCount > 0;
}

/** Counts the queued photos. With none queued, it counts whatever else keeps the account from being synced. */
export function usePendingCount(): number | undefined {
  const counts = useUnsentCounts();
  const staleFileCount = useStore(useWorkspace().syncState, (state) => (state.isOffline ? 0 : state.staleFileCount));
  return counts && (counts.queuedPhotoCount || counts.failedPhotoCount || counts.changedSubjectCount || staleFileCount);
}

/** Returns the fraction sent, or null if the photo is not uploading. Only this photo's progress re-renders the caller. */
export function useUploadProgress(photoId: string): number | null {
  return useStore(useWorkspace().syncState, (state) => state.uploadProgress[photoId] ?? null);
}
