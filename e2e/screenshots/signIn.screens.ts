import { createEmail } from '../../dev/server/standInApi';
import { tapButton } from '../support/appSteps';
import { fillField } from '../support/recordSteps';
import { test } from './fixtures';

test('the address', async ({ page, device, network, t, saveScreen }) => {
  await page.goto('/');
  await saveScreen('sign-in', t('signIn.sendCode'));
  await device.setOffline(true);
  await saveScreen('sign-in-offline', t('signIn.offline.message'));
  await device.setOffline(false);

  await fillField(page, t('signIn.email'), 'tenant@');
  await tapButton(page, t('signIn.sendCode'));
  await saveScreen('sign-in-invalid', t('errors.invalid_email'));
  await network.refuse('POST /auth/code', 429, 'too_many_codes');
  const releaseRequest = await network.stall('POST /auth/code');
  await fillField(page, t('signIn.email'), 'tenant@example.com');
  await tapButton(page, t('signIn.sendCode'));
  await saveScreen('sign-in-sending', t('signIn.sendCode'));
  releaseRequest();
  await saveScreen('sign-in-refused', t('errors.too_many_codes'));

  await network.refuse('POST /auth/passkey/options', 429, 'too_many_challenges');
  await tapButton(page, t('account.passkeys.signIn'));
  await saveScreen('sign-in-passkey-failed', t('errors.too_many_challenges'));
});

test('the code', async ({ page, t, saveScreen }) => {
  await page.goto('/');
  await fillField(page, t('signIn.email'), createEmail());
  await tapButton(page, t('signIn.sendCode'));
  await fillField(page, t('signIn.code.label'), '4819');
  await saveScreen('code', t('signIn.code.title'));
  await fillField(page, t('signIn.code.label'), '000000');
  await saveScreen('code-wrong', t('errors.invalid_code'));
  await page.clock.setFixedTime(Date.now() + 60_000);
  await saveScreen('code-resend', t('signIn.code.resend'));
});

test('an expired session', async ({ page, account, t, saveScreen }) => {
  await account.client.delete('/auth/session');
  await page.goto('/');
  await saveScreen('sign-in-expired', t('signIn.expired.title'));
});
