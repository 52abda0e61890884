import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useHasPulledFiles } from '@/hooks/useFiles';
import { useIsOffline, usePendingCount } from '@/hooks/useSyncStatus';

import { SyncIndicator } from './SyncIndicator';

/** The signed-in account's sync state. A tap retries at once. */
export function AccountSyncIndicator({ variant, isCompact }: { variant?: 'surface' | 'overlay'; isCompact?: boolean }) {
  const { engine } = useWorkspace();
  const isOffline = useIsOffline();
  const pendingCount = usePendingCount();
  const hasPulledFiles = useHasPulledFiles();
  if (pendingCount === undefined) return null;
  // "Synced" would be untrue before the first pull.
  if (!hasPulledFiles && !isOffline && pendingCount === 0) return null;
  return (
    <SyncIndicator
      isOffline={isOffline}
      pendingCount={pendingCount}
      variant={variant}
      isCompact={isCompact}
      onPress={() => void engine.syncNow()}
    />
  );
}
