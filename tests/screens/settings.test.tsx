import keyValueStore from 'expo-sqlite/kv-store';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressButton, pressOption, typeText } from '../support/queries';
import { renderApp, waitForPathname } from '../support/renderApp';
import { createAccountClient, grantCredits } from '../support/testApi';
import { runCleanUps } from '../support/testPhone';
import { createFile, createSealedFile, syncPhone, waitUntilIdle } from '../support/workspaces';

afterEach(() => keyValueStore.clearAsync());

describe('Settings', () => {
  it('lists the remaining credits of a pack', async () => {
    await renderApp(async (running) => {
      await grantCredits(running.account, 'pack3');
      await syncPhone(running);
      return '/settings';
    });

    expect(await screen.findByText('3 left')).toBeOnTheScreen();
  });

  it('says that the app is not legal advice', async () => {
    await renderApp(async () => '/settings');

    expect(await screen.findByText(/not legal advice/)).toBeOnTheScreen();
  });

  it('saves the location default in the account', async () => {
    const app = await renderApp(async () => '/settings');

    await pressOption('radio', 'Off');

    await screen.findByRole('radio', { name: 'Off', checked: true });
    await waitUntilIdle(app);
    expect((await createAccountClient(app.account).get('/account')).data).toMatchObject({ locationDefault: 'off' });
  });

  it('keeps the appearance for the next launch', async () => {
    await renderApp(async () => '/settings');
    await pressOption('radio', 'Dark');
    await runCleanUps();

    await renderApp(async () => '/settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('expands the answer to a question of the FAQ', async () => {
    await renderApp(async () => '/faq');

    await pressButton('What does it cost?');

    expect(screen.getByText(/There is no subscription/)).toBeOnTheScreen();
  });

  it('signs out without a confirmation if everything is sent', async () => {
    const { services } = await renderApp(async () => '/settings');

    await pressButton('Sign out');

    await waitForPathname('/sign-in');
    expect(services.presentation.confirm).not.toHaveBeenCalled();
  });

  it('warns about unsent changes before signing out', async () => {
    const { services } = await renderApp(async (running) => {
      running.phone.setOffline(true);
      await createFile(running);
      return '/settings';
    });

    await pressButton('Sign out');

    await waitForPathname('/sign-in');
    expect(services.presentation.confirm.mock.lastCall?.[0].message).toContain('stay on this phone');
  });
});

describe('Delete account', () => {
  const getDeleteButton = () => screen.getByRole('button', { name: 'Delete account' });

  async function renderConfirmedDeletion() {
    const app = await renderApp(async () => '/delete-account');
    await typeText('Type DELETE to confirm', ' delete ');
    await waitFor(() => expect(getDeleteButton()).toBeEnabled());
    return app;
  }

  it('deletes the account and signs out', async () => {
    const { phone } = await renderConfirmedDeletion();

    fireEvent.press(getDeleteButton());

    await waitForPathname('/sign-in');
    expect(phone.network.requests).toContainEqual(expect.objectContaining({ method: 'DELETE', path: '/account' }));
  });

  it('disables the button for any other word', async () => {
    await renderConfirmedDeletion();

    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELET');

    await waitFor(() => expect(getDeleteButton()).toBeDisabled());
  });

  it('reports a failed deletion', async () => {
    const { phone } = await renderConfirmedDeletion();
    phone.network.failOnce(({ method }) => method === 'DELETE', { type: 'errorStatus', status: 503 });

    fireEvent.press(getDeleteButton());

    expect(await screen.findByText('The deletion did not go through')).toBeOnTheScreen();
  });

  it('disables the button while offline', async () => {
    const { phone } = await renderConfirmedDeletion();

    act(() => phone.setOffline(true));

    await screen.findByText('Connect to delete your account.');
    expect(getDeleteButton()).toBeDisabled();
  });

  it('offers the export of sealed files', async () => {
    await renderApp(async (running) => {
      await createSealedFile(running);
      return '/delete-account';
    });

    await pressButton('Save your sealed file first');
    await pressButton(/^Flat 3B move-in/);

    expect(await screen.findByText('Evidence archive (ZIP)')).toBeOnTheScreen();
  });
});
