import * as api from '@/api/generated/sdk.gen';
import type { PurchaseStatus } from '@/api/generated/types.gen';
import { readAccountValue, writeAccountValue } from '@/db/accountValues';
import { AppError } from '@/inspection/AppError';
import type { Product } from '@/inspection/types';
import type { StoreProduct, StoreReceipt } from '@/services/types';

import type { AccountContext } from './context';
import { pullCredits } from './pull';

export type PurchaseOutcome = 'paid' | 'pending' | 'cancelled';

function throwStoreUnavailable(cause: unknown): never {
  throw new AppError('store_unavailable', 'The store did not answer.', { cause });
}

export function createPurchases(context: AccountContext) {
  const { client, database, userId } = context;
  const { billing } = context.services;

  /** The store keeps offering a receipt until it is finished, so a failure here loses no purchase. */
  async function submitReceipt(receipt: StoreReceipt): Promise<PurchaseStatus> {
    const { data: purchase } = await api.createPurchase({ client, body: receipt });
    await pullCredits(context);
    if (purchase.status === 'pending') return purchase.status;
    await billing.finish(receipt).catch(context.services.crashReporter.reportError);
    // A pending payment that fails adds no credit, so only its receipt can end the wait.
    await database.write(async (sql) => {
      const pendingPurchase = await readAccountValue(sql, 'pendingPurchase');
      if (pendingPurchase?.product === purchase.product) await writeAccountValue(sql, 'pendingPurchase', null);
    });
    return purchase.status;
  }

  return {
    submitReceipt,
    listProducts: (): Promise<StoreProduct[]> => billing.listProducts().catch(throwStoreUnavailable),

    /** Rejects with `payment_declined` if the store or the server declines. */
    async buy(product: Product): Promise<PurchaseOutcome> {
      // This also keeps the user from paying while the server is out of reach.
      await pullCredits(context);
      const creditCount = (await database.read((sql) => readAccountValue(sql, 'credits')))?.length ?? 0;

      const result = await billing.buy(product, userId).catch(throwStoreUnavailable);
      if (result.status === 'cancelled') return 'cancelled';
      if (result.status === 'declined') throw new AppError('payment_declined', `The store declined ${product}.`);

      // From here on the store may have charged, so the purchase is pending until its credit arrives.
      const pendingPurchase = { product, creditCount, startedAtMs: Date.now() };
      await database.write((sql) => writeAccountValue(sql, 'pendingPurchase', pendingPurchase));
      const status = result.receipt ? await submitReceipt(result.receipt).catch(() => 'pending') : 'pending';
      if (status === 'pending') return 'pending';
      if (status !== 'paid') throw new AppError('payment_declined', `The purchase has status=${status}.`);
      return 'paid';
    },

    /** Submits the purchases that the store still holds, and reloads the credits. */
    async restore(): Promise<void> {
      const receipts = await billing.restore().catch(throwStoreUnavailable);
      // One receipt that belongs to another account must not hold up the others.
      const results = await Promise.allSettled(receipts.map(submitReceipt));
      await pullCredits(context);
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
  };
}
