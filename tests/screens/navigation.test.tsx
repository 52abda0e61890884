import { screen } from 'expo-router/testing-library';

import { renderApp, renderAppOnPhone } from '../support/renderApp';
import { createServerSession } from '../support/testApi';
import { createPhone } from '../support/testPhone';

it('shows the not-found screen for an unknown link', async () => {
  await renderApp(async () => '/unknown/link');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

it('asks to unlock the phone when the keychain is locked', async () => {
  const phone = await createPhone(await createServerSession());
  phone.isKeychainLocked = true;

  await renderAppOnPhone(phone);

  expect(await screen.findByText(/Unlock your phone/)).toBeOnTheScreen();
});
