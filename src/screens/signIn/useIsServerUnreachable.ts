import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { isServerReachable } from '@/api/health';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/hooks/useSession';

const UNREACHABLE_POLL_INTERVAL_MS = 5_000;
const REACHABLE_POLL_INTERVAL_MS = 30_000;

/** False until a health check has failed. */
export function useIsServerUnreachable(): boolean {
  const { connectivity } = useServices();
  const { publicClient } = useSession();
  const isFocused = useIsFocused();
  const { data: isReachable, refetch } = useQuery({
    queryKey: ['serverReachability'],
    queryFn: () => isServerReachable(publicClient),
    enabled: isFocused,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data ? REACHABLE_POLL_INTERVAL_MS : UNREACHABLE_POLL_INTERVAL_MS),
  });

  useEffect(() => connectivity.subscribe(() => void refetch()), [connectivity, refetch]);

  return isReachable === false;
}
