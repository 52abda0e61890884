import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { AppError } from '@/inspection/AppError';
import type { Passkeys } from '@/services/types';

import { findButton, findHeading, pressButton } from '../support/queries';
import { renderApp, renderAppOnPhone, renderSignedOutApp } from '../support/renderApp';
import { createPhone } from '../support/testPhone';
import { createSealedFile } from '../support/workspaces';

const SIGN_IN_LABEL = 'Sign in with a passkey';
const OFFER_TITLE = 'Keep access to this file';

/** A system whose user cancels every request. The Playwright tests cover an authenticator that answers. */
function createCancellingPasskeys() {
  return {
    isSupported: () => true,
    createCredential: jest.fn(async () => null),
    getAssertion: jest.fn(async () => null),
  } satisfies Passkeys;
}

describe('Sign-in', () => {
  async function renderSignIn() {
    const phone = await createPhone(null);
    const passkeys = createCancellingPasskeys();
    phone.passkeys = passkeys;
    return { ...(await renderAppOnPhone(phone)), passkeys };
  }

  it('has no passkey button on an unsupported phone', async () => {
    await renderSignedOutApp();

    await findButton('Send code');

    expect(screen.queryByText(SIGN_IN_LABEL)).toBeNull();
  });

  it('shows no error after a cancellation', async () => {
    const { passkeys } = await renderSignIn();

    await pressButton(SIGN_IN_LABEL);
    await waitFor(() => expect(passkeys.getAssertion).toHaveBeenCalled());
    await screen.findByRole('button', { name: SIGN_IN_LABEL, disabled: false });

    expect(screen.queryByText(/Try again/)).toBeNull();
  });

  it('points to the e-mail code if the phone has no passkey', async () => {
    const { passkeys } = await renderSignIn();
    passkeys.getAssertion.mockRejectedValue(new AppError('passkey_missing', 'No credential exists.'));

    await pressButton(SIGN_IN_LABEL);

    expect(await screen.findByText(/Sign in with an e-mail code/)).toBeOnTheScreen();
  });

  it('disables the passkey button while offline', async () => {
    const { phone } = await renderSignIn();

    act(() => phone.setOffline(true));

    expect(await screen.findByRole('button', { name: SIGN_IN_LABEL, disabled: true })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('has no passkey row on an unsupported phone', async () => {
    await renderApp(async () => '/settings');

    await findButton('Sign out');

    expect(screen.queryByText('Passkeys')).toBeNull();
  });

  it('loads the passkeys when the connection returns', async () => {
    const { phone } = await renderApp(async (running) => {
      running.phone.passkeys = createCancellingPasskeys();
      return '/settings';
    });
    act(() => phone.setOffline(true));
    await pressButton('Passkeys');
    await screen.findByText('Passkeys did not load');

    act(() => phone.setOffline(false));

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });
});

describe('offer', () => {
  async function renderSealSuccess() {
    let secondFileId = '';
    const app = await renderApp(async (running) => {
      running.phone.passkeys = createCancellingPasskeys();
      const firstFile = await createSealedFile(running);
      secondFileId = (await createSealedFile(running, { title: 'Second file' })).id;
      return `/files/${firstFile.id}/seal`;
    });
    return { ...app, secondFileId };
  }

  it('closes when it is declined', async () => {
    await renderSealSuccess();
    await pressButton('Done');

    await pressButton('No thanks');

    await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());
  });

  it('is not repeated after the second seal', async () => {
    const { secondFileId } = await renderSealSuccess();
    await pressButton('Done');
    await screen.findByText(OFFER_TITLE);

    act(() => router.push(`/files/${secondFileId}/seal`));
    await pressButton('Done');
    await findHeading('Second file');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
