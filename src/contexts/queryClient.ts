import { QueryClient } from '@tanstack/react-query';

/** The first element of every key whose query reads SQLite. Each write invalidates them. */
export const DATABASE_QUERY_KEY = 'database';

export function createQueryClient(): QueryClient {
  // Queries run offline too, and the sync engine does the retrying.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Resolves when every enabled query has the committed rows. A disabled one reads them once it is enabled. */
export function refreshDatabaseQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
}
