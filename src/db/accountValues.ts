import { eq } from 'drizzle-orm';

import type { Credit, Product, User } from '@/inspection/types';

import type { Sql } from './database';
import { accountValues } from './schema';

export interface PendingPurchase {
  product: Product;
  startedAtMs: number;
  /** The purchase has completed once the account has more credits than this, used ones included. */
  creditCount: number;
}

interface AccountValues {
  user: User;
  credits: Credit[];
  pendingPurchase: PendingPurchase;
  /** Whether the account's files have been pulled at least once. */
  hasPulledFiles: boolean;
  /** Set at the first seal on this phone, whose file shows the offer. */
  passkeyOffer: { fileId: string; isAnswered: boolean };
}

export async function readAccountValue<Key extends keyof AccountValues>(
  sql: Sql,
  key: Key,
): Promise<AccountValues[Key] | null> {
  const [row] = await sql.select().from(accountValues).where(eq(accountValues.key, key));
  return (row?.value ?? null) as AccountValues[Key] | null;
}

export async function writeAccountValue<Key extends keyof AccountValues>(
  sql: Sql,
  key: Key,
  value: AccountValues[Key] | null,
): Promise<void> {
  await sql
    .insert(accountValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: accountValues.key, set: { value } });
}

// The App Store drops an unanswered request after 24 hours and reports nothing.
const PENDING_PURCHASE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export async function writeCredits(sql: Sql, credits: Credit[]): Promise<void> {
  await writeAccountValue(sql, 'credits', credits);
  const purchase = await readAccountValue(sql, 'pendingPurchase');
  if (!purchase) return;
  const isExpired = Date.now() - purchase.startedAtMs > PENDING_PURCHASE_LIFETIME_MS;
  if (isExpired || credits.length > purchase.creditCount) await writeAccountValue(sql, 'pendingPurchase', null);
}
