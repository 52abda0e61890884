import { isRefusal } from '@/api/client';
import * as api from '@/api/generated/sdk.gen';
import type { PurchaseStatus } from '@/api/generated/types.gen';
import { readAccountValue, writeAccountValue } from '@/db/accountValues';
import { AppError, getFailureReason } from '@/inspection/AppError';
import type { Product } from '@/inspection/types';
import type { StoreProduct, StoreReceipt } from '@/services/types';

import type { AccountContext } from './context';
import { pullCredits } from './pull';
import { createRetrySchedule } from './retrySchedule';

const RETRY_KEY = 'receipts';

export type PurchaseOutcome = 'paid' | 'pending' | 'cancelled';

function throwStoreUnavailable(cause: unknown): never {
  throw new AppError('store_unavailable', 'The store did not answer.', { cause });
}

export function createPurchases(context: AccountContext) {
  const { client, database, userId, signal } = context;
  const { billing } = context.services;
  const retries = createRetrySchedule(retryReceipts);
  signal.addEventListener('abort', retries.reset);

  function scheduleRetry(): void {
    if (!signal.aborted) retries.recordFailure(RETRY_KEY);
  }

  function retryReceipts(): void {
    restore().catch((error: unknown) => {
      // `submitReceipt` schedules the retry of a receipt that it got.
      if (getFailureReason(error) === 'store_unavailable') scheduleRetry();
    });
  }

  function clearPendingPurchase(product: Product): Promise<void> {
    return database.write(async (sql) => {
      const pendingPurchase = await readAccountValue(sql, 'pendingPurchase');
      if (pendingPurchase?.product === product) await writeAccountValue(sql, 'pendingPurchase', null);
    });
  }

  async function redeemReceipt(receipt: StoreReceipt): Promise<PurchaseStatus> {
    const { data: purchase } = await api.createPurchase({ client, body: receipt });
    await pullCredits(context);
    if (purchase.status === 'pending') return purchase.status;
    await billing.finish(receipt).catch(context.services.crashReporter.reportError);
    // A pending payment that fails adds no credit, so only its receipt can end the wait.
    await clearPendingPurchase(purchase.product);
    return purchase.status;
  }

  /** The store keeps offering a receipt until it is finished, so a failure here loses no purchase. */
  async function submitReceipt(receipt: StoreReceipt): Promise<PurchaseStatus> {
    try {
      return await redeemReceipt(receipt);
    } catch (error) {
      if (!isRefusal(error)) scheduleRetry();
      throw error;
    }
  }

  /** Submits the purchases that the store still holds, and reloads the credits. */
  async function restore(): Promise<void> {
    const receipts = await billing.restore().catch(throwStoreUnavailable);
    // One receipt that belongs to another account must not hold up the others.
    const results = await Promise.allSettled(receipts.map(submitReceipt));
    await pullCredits(context);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    retries.recordSuccess(RETRY_KEY);
  }

  return {
    submitReceipt,
    restore,
    listProducts: (): Promise<StoreProduct[]> => billing.listProducts().catch(throwStoreUnavailable),

    /** Rejects with `payment_declined` if the payment fails, or with the server's reason for refusing the receipt. */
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
      if (!result.receipt) return 'pending';
      const status = await submitReceipt(result.receipt).catch(async (error: unknown) => {
        if (!isRefusal(error)) return 'pending';
        await clearPendingPurchase(product);
        throw error;
      });
      if (status === 'pending') return 'pending';
      if (status !== 'paid') throw new AppError('payment_declined', `The purchase has status=${status}.`);
      return 'paid';
    },
  };
}
