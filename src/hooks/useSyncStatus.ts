import { useStore } from 'zustand';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { readUnsentCounts } from '@/db/fileQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useIsOffline(): boolean {
  return useStore(useWorkspace().syncState, (state) => state.isOffline);
}

/** Counts the queued photos. With none queued, it counts whatever else keeps the account from being synced. */
export function usePendingCount(): number | undefined {
  const { data: counts } = useDatabaseQuery(['unsentCounts'], readUnsentCounts);
  const staleFileCount = useStore(useWorkspace().syncState, (state) => (state.isOffline ? 0 : state.staleFileCount));
  return counts && (counts.queuedPhotoCount || counts.failedPhotoCount || counts.changedSubjectCount || staleFileCount);
}

/** Returns the fraction sent, or null if the photo is not uploading. Only this photo's progress re-renders the caller. */
export function useUploadProgress(photoId: string): number | null {
  return useStore(useWorkspace().syncState, (state) => state.uploadProgress[photoId] ?? null);
}
