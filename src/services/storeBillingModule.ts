import { requireOptionalNativeModule } from 'expo';

export interface NativeProduct {
  id: string;
  displayPrice: string;
  /** In major units of `currencyCode`, which is an ISO 4217 code. */
  price: number;
  currencyCode: string;
}

export interface NativePurchase {
  productId: string;
  /** The signed transaction on iOS, and the purchase token on Android. */
  receipt: string;
  isPending: boolean;
}

export type NativePurchaseResult =
  | { outcome: 'completed'; purchase: NativePurchase }
  /** Only iOS defers a purchase (Ask to Buy), and only Android reports one as already owned. */
  | { outcome: 'deferred' | 'alreadyOwned' | 'cancelled' | 'declined' };

/** The interface of modules/store-billing. It is declared here so that the app builds without that directory. */
export interface StoreBillingModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchase(productId: string, accountId: string): Promise<NativePurchaseResult>;
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  /** iOS only. */
  finishTransaction(transactionId: string): Promise<void>;
  addListener(eventName: 'onPurchase', listener: (purchase: NativePurchase) => void): { remove(): void };
}

export const storeBillingModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
