import axios from 'axios';

import { formatDecimal } from '@/lang/format';
import type { Billing, StoreReceipt } from '@/services/types';

import { readJson, writeJson } from './jsonStorage';
import { getSwitch, waitWhile } from './switches';

const RECEIPTS_KEY = 'handseal.unfinishedReceipts';

function formatPrice(euros: string): string {
  return `${formatDecimal(euros)} €`;
}

function assertStoreAvailable(): void {
  if (getSwitch('isStoreUnavailable')) throw new Error('The isStoreUnavailable switch is on.');
}

function readUnfinishedReceipts(): StoreReceipt[] {
  return readJson(RECEIPTS_KEY) ?? [];
}

/** Buys from the stand-in server's store, whose `paymentResult` fault decides the outcome. */
export function createStandInBilling(apiUrl: string): Billing {
  return {
    async listProducts() {
      await waitWhile(() => getSwitch('isStoreStalled') === true);
      assertStoreAvailable();
      return [
        { product: 'home', displayPrice: formatPrice('4.99') },
        { product: 'vehicle', displayPrice: formatPrice('2.99') },
        { product: 'pack3', displayPrice: formatPrice('9.99'), displayUnitPrice: formatPrice('3.33') },
      ];
    },
    async buy(product, accountId) {
      assertStoreAvailable();
      if (getSwitch('isPurchaseCancelled')) return { status: 'cancelled' };
      const { data: receipt } = await axios.post<StoreReceipt>(`${apiUrl}/dev/store/purchases`, {
        userId: accountId,
        product,
      });
      writeJson(RECEIPTS_KEY, [...readUnfinishedReceipts(), receipt]);
      return { status: 'purchased', receipt };
    },
    async restore() {
      assertStoreAvailable();
      return readUnfinishedReceipts();
    },
    async finish({ receipt }) {
      assertStoreAvailable();
      writeJson(
        RECEIPTS_KEY,
        readUnfinishedReceipts().filter((unfinished) => unfinished.receipt !== receipt),
      );
    },
    // A held payment is confirmed on the server, as by a store's webhook.
    subscribe: () => () => undefined,
  };
}
