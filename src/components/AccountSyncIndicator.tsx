import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAreUploadsBlocked, useIsOffline, usePendingCount } from '@/hooks/useSyncStatus';

import { SyncIndicator } from './SyncIndicator';

/** The signed-in account's sync state. A tap retries at once. */
export function AccountSyncIndicator({ variant, isCompact }: { variant?: 'surface' | 'overlay'; isCompact?: boolean }) {
  const { engine } = useWorkspace();
  const isOffline = useIsOffline();
  const pendingCount = usePendingCount();
  const isBlocked = useAreUploadsBlocked();
  if (pendingCount === undefined) return null;
  return (
    <SyncIndicator
      isOffline={isOffline}
      pendingCount={pendingCount}
      isBlocked={isBlocked}
      variant={variant}
      isCompact={isCompact}
      onPress={() => void engine.syncNow()}
    />
  );
}
