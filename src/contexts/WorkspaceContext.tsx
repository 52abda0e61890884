import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { createCoalescedTask } from '@/sync/coalescedTask';
import { startForegroundSync } from '@/sync/foregroundSync';
import type { Workspace } from '@/sync/workspace';

import { createQueryClient, refreshDatabaseQueries } from './queryClient';

const MAX_REFRESH_PAUSE_MS = 500;

const WorkspaceContext = createContext<Workspace | null>(null);

/** Each workspace has its own query cache, so that no account sees another's data. */
export function WorkspaceProvider({ workspace, children }: { workspace: Workspace; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    async function refreshQueries(): Promise<void> {
      const startedAtMs = performance.now();
      await refreshDatabaseQueries(queryClient);
      // During a run of writes, such as a first pull, this leaves the sync engine most of the database's time.
      const pauseMs = Math.min(2 * (performance.now() - startedAtMs), MAX_REFRESH_PAUSE_MS);
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
    }
    const refreshTask = createCoalescedTask(refreshQueries, workspace.services.crashReporter.reportError);
    return workspace.database.subscribe(() => void refreshTask.request());
  }, [workspace, queryClient]);

  useEffect(() => startForegroundSync(workspace), [workspace]);

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace was called outside WorkspaceProvider.');
  return workspace;
}
