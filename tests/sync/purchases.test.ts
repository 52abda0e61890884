import { AxiosHeaders } from 'axios';

import type { PurchaseStatus } from '@/api/generated/types.gen';
import { readAccountValue } from '@/db/accountValues';

import { createStoreReceipt, grantCredits } from '../support/testApi';
import { startPhone, syncPhone, type RunningPhone } from '../support/workspaces';

describe('a purchase', () => {
  afterEach(() => jest.useRealTimers());

  function readValue(running: RunningPhone, key: 'credits' | 'pendingPurchase') {
    return running.workspace.database.read((sql) => readAccountValue(sql, key));
  }

  /** The server's `paymentResult` fault would also affect the purchases of concurrent tests. */
  function mockPurchaseStatus({ workspace }: RunningPhone, status: PurchaseStatus): void {
    jest.spyOn(workspace.client, 'post').mockResolvedValueOnce({
      data: { product: 'home', status },
      error: undefined,
      status: 200,
      statusText: 'OK',
      headers: {},
      config: { headers: new AxiosHeaders() },
    });
  }

  it('of the 3-pack grants three credits', async () => {
    const running = await startPhone();

    await running.workspace.purchases.buy('pack3');

    expect(await readValue(running, 'credits')).toHaveLength(3);
  });

  it('that is declined is reported', async () => {
    const running = await startPhone();
    running.phone.storeResult = 'declined';

    await expect(running.workspace.purchases.buy('home')).rejects.toMatchObject({ reason: 'payment_declined' });
  });

  it('is not finished in the store before the server has granted it', async () => {
    const running = await startPhone();
    const finish = jest.spyOn(running.workspace.services.billing, 'finish');
    running.phone.network.failOnce(({ path }) => path === '/purchases', { type: 'lostRequest' });

    const outcome = await running.workspace.purchases.buy('home');

    expect(outcome).toBe('pending');
    expect(finish).not.toHaveBeenCalled();
  });

  it('is not finished in the store while the server reports it as pending', async () => {
    const running = await startPhone();
    const finish = jest.spyOn(running.workspace.services.billing, 'finish');
    mockPurchaseStatus(running, 'pending');

    await running.workspace.purchases.buy('home');

    expect(finish).not.toHaveBeenCalled();
  });

  it('does not reach the store while the server is unreachable', async () => {
    const { phone, workspace } = await startPhone();
    const buy = jest.spyOn(workspace.services.billing, 'buy');
    phone.network.setOffline(true);

    await expect(workspace.purchases.buy('home')).rejects.toMatchObject({ reason: 'offline' });

    expect(buy).not.toHaveBeenCalled();
  });

  /** Leaves the timers fake. `finishing` resolves when the app finishes the receipt in the store. */
  async function buyWithLostReceipt() {
    const running = await startPhone();
    const { billing } = running.workspace.services;
    const receipt = await createStoreReceipt(running.account.user.id, 'home');
    jest.spyOn(billing, 'buy').mockResolvedValue({ status: 'purchased', receipt });
    const restore = jest.spyOn(billing, 'restore').mockResolvedValue([receipt]);
    const finishing = new Promise((resolve) =>
      jest.spyOn(billing, 'finish').mockImplementation(async () => resolve(0)),
    );
    running.phone.network.failOnce(({ path }) => path === '/purchases', { type: 'lostRequest' });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await running.workspace.purchases.buy('home');
    return { running, restore, finishing };
  }

  it('is submitted again 5 seconds after its receipt was lost', async () => {
    const { running, finishing } = await buyWithLostReceipt();

    jest.advanceTimersByTime(5_000);
    await finishing;

    expect(await readValue(running, 'credits')).toHaveLength(1);
  });

  it('is retried again after the store was unavailable for a retry', async () => {
    const { restore } = await buyWithLostReceipt();
    restore.mockRejectedValue(new Error('The store is unavailable.'));

    await jest.advanceTimersByTimeAsync(5_000 + 30_000);

    expect(restore).toHaveBeenCalledTimes(2);
  });

  it('whose receipt the server refuses is reported, and is not pending', async () => {
    const running = await startPhone();
    const refusal = { type: 'errorStatus', status: 400, reason: 'invalid_receipt' } as const;
    running.phone.network.failOnce(({ path }) => path === '/purchases', refusal);

    await expect(running.workspace.purchases.buy('home')).rejects.toMatchObject({ reason: 'invalid_receipt' });

    expect(await readValue(running, 'pendingPurchase')).toBeNull();
  });

  it('stops being pending when its receipt reports a failure', async () => {
    const running = await startPhone();
    running.phone.storeResult = 'pending';
    await running.workspace.purchases.buy('home');
    mockPurchaseStatus(running, 'failed');

    await running.workspace.purchases.submitReceipt(await createStoreReceipt(running.account.user.id, 'home'));

    expect(await readValue(running, 'pendingPurchase')).toBeNull();
  });

  it('stops being pending when its credit arrives', async () => {
    const running = await startPhone();
    running.phone.storeResult = 'pending';
    await running.workspace.purchases.buy('home');

    await grantCredits(running.account, 'home');
    await syncPhone(running);

    expect(await readValue(running, 'pendingPurchase')).toBeNull();
  });
});
