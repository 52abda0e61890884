import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { createCoalescedTask } from '@/sync/coalescedTask';
import { startForegroundSync } from '@/sync/foregroundSync';
import type { Workspace } from '@/sync/workspace';

import { createQueryClient, DATABASE_QUERY_KEY } from './queryClient';

const WorkspaceContext = createContext<Workspace | null>(null);

/** Each workspace has its own query cache, so that no account sees another's data. */
export function WorkspaceProvider({ workspace, children }: { workspace: Workspace; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const refreshTask = createCoalescedTask(
      () => queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }),
      workspace.services.crashReporter.reportError,
    );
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
