import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { findButton, pressButton, typeText } from '../support/queries';
import { renderApp, waitForPathname } from '../support/renderApp';
import { createEmail, getSignInCode } from '../support/testApi';

async function renderChangeEmail() {
  const app = await renderApp(async () => '/settings');
  await pressButton(`${app.account.user.email}, change e-mail`);
  return app;
}

async function submitAddress(email: string): Promise<void> {
  await typeText('New e-mail', email);
  await pressButton('Send code');
}

async function changeAddress(): Promise<string> {
  const email = createEmail();
  await submitAddress(email);
  const codeInput = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(codeInput, await getSignInCode(email));
  await waitForPathname('/settings');
  return email;
}

it('returns to Settings, which shows the new address', async () => {
  await renderChangeEmail();

  const email = await changeAddress();

  expect(await findButton(`${email}, change e-mail`)).toBeOnTheScreen();
});

it("updates the stored session's user", async () => {
  const { phone, account } = await renderChangeEmail();

  const email = await changeAddress();

  expect(phone.storedSession).toEqual({ token: account.token, user: { ...account.user, email } });
});

it('refuses the current address', async () => {
  const { account } = await renderChangeEmail();

  await submitAddress(account.user.email.toUpperCase());

  expect(await screen.findByText('This is already your address.')).toBeOnTheScreen();
});

it('keeps the typed address when the user returns from the code', async () => {
  await renderChangeEmail();
  const email = createEmail();
  await submitAddress(email);

  await pressButton('Change e-mail');

  expect(await screen.findByLabelText('New e-mail')).toHaveDisplayValue(email);
});

if (Platform.OS === 'android') {
  it('returns from the code to the address with the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderChangeEmail();
    await submitAddress(createEmail());
    await screen.findByLabelText('6-digit code');

    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(await screen.findByLabelText('New e-mail')).toBeOnTheScreen();
  });
}

it('disables sending while offline', async () => {
  const { phone } = await renderChangeEmail();

  act(() => phone.setOffline(true));

  await screen.findByText('Connect to change your address.');
  expect(await findButton('Send code')).toBeDisabled();
});
