import { useQuery } from '@tanstack/react-query';

import { readAccountValue } from '@/db/accountValues';
import { useSessionState } from '@/hooks/useSession';

/** Returns the address of the account whose session has expired, if there is one. */
export function useExpiredEmail(): string | undefined {
  const { status, workspace } = useSessionState();
  const { data: user } = useQuery({
    queryKey: ['expiredUser', workspace?.userId],
    queryFn: () => workspace?.database.read((sql) => readAccountValue(sql, 'user')) ?? null,
    enabled: status === 'expired',
    gcTime: 0,
  });
  return user?.email;
}
