import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { DATABASE_QUERY_KEY } from '@/contexts/queryClient';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Sql } from '@/db/database';

/**
 * Reads SQLite, and again after each write. Unchanged parts of the result keep their identity. While `isEnabled` is
 * false, it keeps its last result and postpones the read.
 */
export function useDatabaseQuery<T>(
  key: string[],
  runQueries: (sql: Sql) => Promise<T>,
  { isEnabled = true } = {},
): UseQueryResult<T> {
  const { database } = useWorkspace();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => database.read(runQueries),
    enabled: isEnabled,
    staleTime: Infinity,
  });
}
