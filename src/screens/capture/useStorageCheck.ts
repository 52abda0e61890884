import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useIsInFront } from '@/hooks/useIsInFront';

const LOW_STORAGE_POLL_INTERVAL_MS = 2_000;

/** Checks on each return to the front, and repeatedly while storage is low, because each upload frees some. */
export function useStorageCheck(): { isStorageLow: boolean; checkStorage(): void } {
  const { capture } = useWorkspace();
  const { data: isStorageLow = false, refetch } = useQuery({
    queryKey: ['isStorageLow'],
    queryFn: capture.isStorageLow,
    enabled: useIsInFront(),
    refetchInterval: (query) => (query.state.data ? LOW_STORAGE_POLL_INTERVAL_MS : false),
  });
  return { isStorageLow, checkStorage: () => void refetch() };
}
