import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { getThumbnailPath, type PhotoReference } from '@/db/paths';
import type { Photo } from '@/inspection/types';

import { useIsOffline } from './useSyncStatus';

/** Returns null while a photo from another phone waits for its thumbnail. */
export function useThumbnailUri(photo: Photo | undefined): string | null {
  const { services, resolvePath } = useWorkspace();
  if (!photo) return null;
  const path = photo.hasThumbnail ? getThumbnailPath(photo) : photo.originalPath;
  return path && services.fileStorage.getUri(resolvePath(path));
}

/** The 1280 px copy of a verified photo. It is downloaded once and then works offline. */
export function usePreviewUri(photo: PhotoReference | null): UseQueryResult<string | null> {
  const { services, downloads } = useWorkspace();
  // With `isOffline` in the key, a download that failed runs again when the connection returns.
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: ['preview', photo?.id, isOffline],
    queryFn: async () => photo && services.fileStorage.getUri(await downloads.fetchPreview(photo)),
    staleTime: Infinity,
  });
}
