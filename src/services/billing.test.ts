import { Platform } from 'react-native';

import { createBilling } from './billing';
import { type NativePurchase, type StoreBillingModule, storeBillingModule } from './storeBillingModule';

const STORE = Platform.OS === 'ios' ? 'app_store' : 'google_play';
const PURCHASE: NativePurchase = { productId: 'seal_home', receipt: 'receipt', isPending: false };
const RECEIPT = { store: STORE, receipt: 'receipt' };

function createStore() {
  const nativeModule: jest.Mocked<StoreBillingModule> = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getUnfinishedPurchases: jest.fn(),
    finishTransaction: jest.fn(),
    addListener: jest.fn(),
  };
  return { nativeModule, billing: createBilling(nativeModule) };
}

describe('listProducts', () => {
  it("returns the products that the store knows, in the app's order, with its prices", async () => {
    const { nativeModule, billing } = createStore();
    nativeModule.getProducts.mockResolvedValue([
      { id: 'seal_pack3', displayPrice: '£8.99', price: 8.99, currencyCode: 'GBP' },
      { id: 'seal_home', displayPrice: '£4.49', price: 4.49, currencyCode: 'GBP' },
    ]);

    expect(await billing.listProducts()).toMatchObject([
      { product: 'home', displayPrice: '£4.49' },
      { product: 'pack3', displayPrice: '£8.99' },
    ]);
  });

  it("divides the pack's price among its credits, in the store's currency", async () => {
    const { nativeModule, billing } = createStore();
    nativeModule.getProducts.mockResolvedValue([
      { id: 'seal_pack3', displayPrice: '¥1,600', price: 1600, currencyCode: 'JPY' },
    ]);

    expect(await billing.listProducts()).toMatchObject([{ displayUnitPrice: expect.stringMatching(/533(?![.,\d])/) }]);
  });

  it('rejects if the store knows no product', async () => {
    const { nativeModule, billing } = createStore();
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.listProducts()).rejects.toThrow('none of the product ids');
  });
});

describe('buy', () => {
  it('names the product id and the account', async () => {
    const { nativeModule, billing } = createStore();
    nativeModule.purchase.mockResolvedValue({ outcome: 'cancelled' });

    await billing.buy('vehicle', 'account-id');

    expect(nativeModule.purchase).toHaveBeenCalledWith('seal_vehicle', 'account-id');
  });

  it.each([
    [
      { outcome: 'completed', purchase: PURCHASE },
      { status: 'purchased', receipt: RECEIPT },
    ],
    [
      { outcome: 'completed', purchase: { ...PURCHASE, isPending: true } },
      { status: 'pending', receipt: RECEIPT },
    ],
    [{ outcome: 'deferred' }, { status: 'pending', receipt: null }],
    [{ outcome: 'declined' }, { status: 'declined' }],
    [{ outcome: 'cancelled' }, { status: 'cancelled' }],
  ] as const)('maps %j to %j', async (nativeResult, expectedResult) => {
    const { nativeModule, billing } = createStore();
    nativeModule.purchase.mockResolvedValue(nativeResult);

    expect(await billing.buy('home', 'account-id')).toEqual(expectedResult);
  });

  it('returns the unconsumed purchase of a product that is already owned', async () => {
    const { nativeModule, billing } = createStore();
    nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
    nativeModule.getUnfinishedPurchases.mockResolvedValue([
      { ...PURCHASE, productId: 'seal_pack3', receipt: 'other' },
      PURCHASE,
    ]);

    expect(await billing.buy('home', 'account-id')).toEqual({ status: 'purchased', receipt: RECEIPT });
  });
});

it('restores the unfinished purchases', async () => {
  const { nativeModule, billing } = createStore();
  nativeModule.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);

  expect(await billing.restore()).toEqual([RECEIPT]);
});

it('finishes an App Store purchase by the transaction id in its receipt', async () => {
  const { nativeModule, billing } = createStore();
  const payload = Buffer.from('{"transactionId":"2000000123","bundleId":"???>>>"}').toString('base64url');

  await billing.finish({ store: 'app_store', receipt: `header.${payload}.signature` });

  expect(nativeModule.finishTransaction).toHaveBeenCalledWith('2000000123');
});

it('leaves a Google Play purchase for the server to consume', async () => {
  const { nativeModule, billing } = createStore();

  await billing.finish({ store: 'google_play', receipt: 'token' });

  expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
});

it('reports a purchase that completes outside buy', () => {
  const { nativeModule, billing } = createStore();
  const listener = jest.fn();
  billing.subscribe(listener);

  nativeModule.addListener.mock.lastCall?.[1](PURCHASE);

  expect(listener).toHaveBeenCalledWith(RECEIPT);
});

describe('without the native module', () => {
  const billing = createBilling(storeBillingModule);

  it.each([
    ['listProducts', () => billing.listProducts()],
    ['buy', () => billing.buy('home', 'account-id')],
    ['restore', () => billing.restore()],
    ['finish', () => billing.finish({ store: STORE, receipt: 'receipt' })],
  ])('%s rejects', async (_methodName, callMethod) => {
    await expect(callMethod()).rejects.toThrow('no StoreBilling module');
  });

  it('accepts a subscription', () => {
    expect(billing.subscribe(jest.fn())).not.toThrow();
  });
});
