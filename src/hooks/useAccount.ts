import { readAccountValue, type PendingPurchase } from '@/db/accountValues';
import type { Credit, User } from '@/inspection/types';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useUser(): User | null {
  return useDatabaseQuery(['user'], (sql) => readAccountValue(sql, 'user')).data ?? null;
}

/** Includes used and refunded credits. */
export function useCredits(): Credit[] {
  return useDatabaseQuery(['credits'], (sql) => readAccountValue(sql, 'credits')).data ?? [];
}

export function usePendingPurchase(): PendingPurchase | null {
  return useDatabaseQuery(['pendingPurchase'], (sql) => readAccountValue(sql, 'pendingPurchase')).data ?? null;
}
