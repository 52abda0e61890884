import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import type { Product } from '@/inspection/types';

import { findButton, findHashText, pressButton } from '../support/queries';
import { renderApp, renderFileRoute } from '../support/renderApp';
import { createStoreReceipt, grantCredits, listServerFiles } from '../support/testApi';
import type { TestPhone } from '../support/testPhone';
import { createFile, createFileWithOutdatedAcknowledgement, createReadyFile, syncPhone } from '../support/workspaces';

const PAY_LABEL = 'Pay 4.99 € and seal';

interface SealOptions {
  ownedProduct?: Product;
  storeResult?: TestPhone['storeResult'];
  buildFile?: typeof createFile;
}

function openSeal({ ownedProduct, storeResult = 'purchased', buildFile = createReadyFile }: SealOptions = {}) {
  return renderFileRoute('seal', async (running) => {
    const file = await buildFile(running);
    if (ownedProduct) await grantCredits(running.account, ownedProduct);
    await syncPhone(running);
    running.phone.storeResult = storeResult;
    return file;
  });
}

describe('Seal', () => {
  it('pays, seals and shows the timestamp and the hash with one tap', async () => {
    const { readStoredFile } = await openSeal();

    await pressButton(PAY_LABEL);

    expect(await screen.findByText('Seal timestamp, by the server’s clock')).toBeOnTheScreen();
    const { seal } = await readStoredFile();
    expect(await findHashText(seal?.manifestHash ?? '')).toBeOnTheScreen();
  });

  it('offers the three products if the only credit is for the other type', async () => {
    await openSeal({ ownedProduct: 'vehicle', buildFile: createFile });

    const options = await screen.findAllByRole('radio');

    expect(options).toHaveLength(3);
    for (const name of [/^Home.*4\.99 €/, /^Vehicle.*2\.99 €/, /^3-pack.*9\.99 €/]) {
      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  it('leads to File detail after sealing with a credit', async () => {
    await openSeal({ ownedProduct: 'home' });

    await pressButton('Use credit');
    await pressButton('Done');

    expect(await findButton('View/Share PDF')).toBeOnTheScreen();
  });

  it('buys a 3-pack without sealing', async () => {
    await openSeal();

    fireEvent.press(await screen.findByRole('radio', { name: /^3-pack/ }));
    await pressButton('Buy for 9.99 €');

    expect(await screen.findByText('3 credits from a 3-pack')).toBeOnTheScreen();
    expect(await findButton('Use credit')).toBeEnabled();
  });

  it('disables paying for a file that is not ready', async () => {
    await openSeal({ buildFile: createFile });

    expect(await findButton(PAY_LABEL)).toBeDisabled();
  });

  it('opens the checklist from the row of unfinished items', async () => {
    const { getPathname } = await openSeal({ buildFile: createFile });

    await pressButton(/items to do or skip/);

    expect(getPathname()).toMatch(/\/checklist$/);
  });

  it('disables paying while an acknowledgement is outdated', async () => {
    await openSeal({ buildFile: createFileWithOutdatedAcknowledgement });

    await findButton('1 acknowledgement to repeat or remove');

    expect(await findButton(PAY_LABEL)).toBeDisabled();
  });

  it('opens the acknowledgements from the row of outdated ones', async () => {
    await openSeal({ buildFile: createFileWithOutdatedAcknowledgement });

    await pressButton('1 acknowledgement to repeat or remove');

    expect(await screen.findByText('Outdated')).toBeOnTheScreen();
  });

  it('says that the file is still ready after a declined payment', async () => {
    await openSeal({ storeResult: 'declined' });

    await pressButton(PAY_LABEL);

    expect(await screen.findByText('No credit was added. Your file is still ready.')).toBeOnTheScreen();
  });

  it('waits for another tap when a pending payment completes', async () => {
    const { account, workspace } = await openSeal({ storeResult: 'pending' });
    await pressButton(PAY_LABEL);
    await screen.findByText('Waiting for the store');

    await act(() => grantCredits(account, 'home').then(workspace.engine.syncNow));

    expect(await findButton('Use credit')).toBeEnabled();
    expect(await listServerFiles(account)).toMatchObject([{ status: 'ready' }]);
  });

  it('disables sealing while offline', async () => {
    const { phone } = await openSeal({ ownedProduct: 'home' });

    act(() => phone.setOffline(true));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await findButton('Use credit')).toBeDisabled();
  });

  it('says that the credit is kept when sealing fails', async () => {
    const { phone } = await openSeal({ ownedProduct: 'home' });
    phone.network.failOnce(({ path }) => path.endsWith('/seal'), { type: 'errorStatus', status: 500 });

    await pressButton('Use credit');

    expect(await screen.findByText(/Your credit is still available/)).toBeOnTheScreen();
  });
});

describe('Credits', () => {
  function openCredits(storeResult: TestPhone['storeResult']) {
    return renderApp(async ({ phone }) => {
      phone.storeResult = storeResult;
      return '/credits';
    });
  }

  it('adds a bought credit to the balance', async () => {
    await openCredits('purchased');

    await pressButton('Buy for 4.99 €');

    expect(await screen.findByText('1 for a home')).toBeOnTheScreen();
  });

  it('shows a pending payment as processing', async () => {
    await openCredits('pending');

    await pressButton('Buy for 4.99 €');

    await screen.findByText('Waiting for the store');
    expect(await findButton('Processing')).toBeOnTheScreen();
  });

  it('disables buying while offline', async () => {
    const { phone } = await openCredits('purchased');

    act(() => phone.setOffline(true));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await findButton('Buy for 4.99 €')).toBeDisabled();
  });

  it('adds the credit of a restored purchase', async () => {
    const { account, services } = await openCredits('purchased');
    const receipt = await createStoreReceipt(account.user.id, 'home');
    jest.spyOn(services.billing, 'restore').mockResolvedValue([receipt]);

    await pressButton('Restore purchases');

    expect(await screen.findByText('1 for a home')).toBeOnTheScreen();
    expect(await screen.findByText('Your credits are up to date')).toBeOnTheScreen();
  });

  it('lists the products when an unavailable store answers a retry', async () => {
    const { phone } = await openCredits('unavailable');
    await screen.findByText('The store is not available');
    phone.storeResult = 'purchased';

    await pressButton('Try again');

    await waitFor(() => expect(screen.getAllByRole('radio')).toHaveLength(3));
  });
});
