import axios from 'axios';

import { formatDecimal } from '@/lang/format';
import type { Billing, StoreReceipt } from '@/services/types';

import { readJson, writeJson } from './jsonStorage';
import { getSwitch } from './switches';

const RECEIPTS_KEY = 'handseal.unfinishedReceipts';
const EURO_PRICES = [
  { product: 'home', price: '4.99' },
  { product: 'vehicle', price: '2.99' },
  { product: 'pack3', price: '9.99' },
] as const;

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
      assertStoreAvailable();
      return EURO_PRICES.map(({ product, price }) => ({ product, displayPrice: `${formatDecimal(price)} €` }));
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
