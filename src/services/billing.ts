import { Platform } from 'react-native';

import type { Product } from '@/inspection/types';

import type { NativeProduct, NativePurchase, NativePurchaseResult, StoreBillingModule } from './storeBillingModule';
import type { Billing, StoreProduct, StorePurchaseResult, StoreReceipt } from './types';

const PRODUCT_IDS: Record<Product, string> = { home: 'seal_home', vehicle: 'seal_vehicle', pack3: 'seal_pack3' };
const PRODUCTS = Object.keys(PRODUCT_IDS) as Product[];
const PACK_CREDIT_COUNT = 3;

function toStoreProduct(product: Product, { displayPrice, price, currencyCode }: NativeProduct): StoreProduct {
  if (product !== 'pack3') return { product, displayPrice };
  const priceFormat = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return { product, displayPrice, displayUnitPrice: priceFormat.format(price / PACK_CREDIT_COUNT) };
}

function toStoreReceipt({ receipt }: NativePurchase): StoreReceipt {
  return { store: Platform.OS === 'ios' ? 'app_store' : 'google_play', receipt };
}

function toPurchaseResult(purchase: NativePurchase): StorePurchaseResult {
  return { status: purchase.isPending ? 'pending' : 'purchased', receipt: toStoreReceipt(purchase) };
}

/** The App Store can sign one transaction several times, so only its id identifies it. */
function readTransactionId(signedTransaction: string): string {
  const [, payload = ''] = signedTransaction.split('.');
  const base64 = payload.replaceAll('-', '+').replaceAll('_', '/');
  return JSON.parse(atob(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='))).transactionId;
}

/** `nativeModule` is null in a build without modules/store-billing. */
export function createBilling(nativeModule: StoreBillingModule | null): Billing {
  function getNativeModule(): StoreBillingModule {
    if (!nativeModule) throw new Error('This build has no StoreBilling module.');
    return nativeModule;
  }

  async function interpretResult(result: NativePurchaseResult, productId: string): Promise<StorePurchaseResult> {
    switch (result.outcome) {
      case 'completed':
        return toPurchaseResult(result.purchase);
      case 'deferred':
        return { status: 'pending', receipt: null };
      case 'alreadyOwned': {
        // Google Play refuses a second purchase until the first is consumed, so the first is submitted again.
        const purchases = await getNativeModule().getUnfinishedPurchases();
        const purchase = purchases.find((candidate) => candidate.productId === productId);
        if (!purchase) throw new Error(`The store reports ${productId} as owned but lists no purchase of it.`);
        return toPurchaseResult(purchase);
      }
      case 'cancelled':
      case 'declined':
        return { status: result.outcome };
    }
  }

  return {
    async listProducts() {
      const nativeProducts = await getNativeModule().getProducts(Object.values(PRODUCT_IDS));
      const storeProducts = PRODUCTS.flatMap((product) =>
        nativeProducts
          .filter(({ id }) => id === PRODUCT_IDS[product])
          .map((nativeProduct) => toStoreProduct(product, nativeProduct)),
      );
      if (storeProducts.length === 0) throw new Error('The store lists none of the product ids.');
      return storeProducts;
    },
    async buy(product, accountId) {
      const productId = PRODUCT_IDS[product];
      return interpretResult(await getNativeModule().purchase(productId, accountId), productId);
    },
    restore: async () => (await getNativeModule().getUnfinishedPurchases()).map(toStoreReceipt),
    async finish({ store, receipt }) {
      const storeBilling = getNativeModule();
      // The server consumes Google Play purchases.
      if (store === 'app_store') await storeBilling.finishTransaction(readTransactionId(receipt));
    },
    subscribe(listener) {
      const subscription = nativeModule?.addListener('onPurchase', (purchase) => listener(toStoreReceipt(purchase)));
      return () => subscription?.remove();
    },
  };
}
