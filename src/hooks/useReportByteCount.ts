import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import { getReportPath } from '@/db/paths';

const POLL_INTERVAL_MS = 1_000;

/** Returns the size of a file's report once that is on this phone. The seal or an export may still be fetching it. */
export function useReportByteCount(fileId: string, isEnabled: boolean): number | null {
  const { services, resolvePath } = useWorkspace();
  const { data: byteCount = null } = useQuery({
    queryKey: ['reportByteCount', fileId],
    queryFn: () => services.fileStorage.getByteCount(resolvePath(getReportPath(fileId))),
    enabled: isEnabled,
    refetchInterval: ({ state }) => (state.data ? false : POLL_INTERVAL_MS),
  });
  return byteCount;
}
