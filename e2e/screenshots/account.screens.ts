import { createEmail } from '../../dev/server/standInApi';
import { getText, tapButton } from '../support/appSteps';
import { addAuthenticator } from '../support/authenticator';
import { fillField } from '../support/recordSteps';
import { test } from './fixtures';

test.beforeEach(({ account }) => void account);

test('passkeys', async ({ page, device, network, t, saveScreen }) => {
  await network.refuse('GET /account/passkeys', 503, 'service_unavailable');
  const releaseRequest = await network.stall('GET /account/passkeys');
  await page.goto('/passkeys');
  await saveScreen('passkeys-loading', t('common.loading'));
  releaseRequest();
  await saveScreen('passkeys-not-loaded', t('account.passkeys.notLoaded'));
  await network.clearFaults();
  await tapButton(page, t('common.retry'));
  await saveScreen('passkeys-empty', t('account.passkeys.empty.title'));

  await addAuthenticator(page);
  await tapButton(page, t('account.passkeys.add'));
  await getText(page, t('account.passkeys.added')).waitFor();
  await getText(page, t('account.passkeys.added')).waitFor({ state: 'hidden' });
  await saveScreen('passkeys', t('account.passkeys.footnote'));
  await device.setOffline(true);
  await saveScreen('passkeys-offline', t('account.passkeys.offline'));
  await device.setOffline(false);
  await tapButton(page, t('account.passkeys.add'));
  await saveScreen('passkeys-exists', t('errors.passkey_exists'));
  await tapButton(page, new RegExp(t('account.passkeys.remove', { name: '.+', date: '.+' })));
  await saveScreen('passkeys-remove', t('account.passkeys.removal.title'));
});

test('changing the address', async ({ page, account, t, saveScreen }) => {
  await page.goto('/change-email');
  await saveScreen('change-email', t('signIn.sendCode'));
  await fillField(page, t('account.email.label'), account.user.email);
  await tapButton(page, t('signIn.sendCode'));
  await saveScreen('change-email-unchanged', t('account.email.unchanged'));
  await fillField(page, t('account.email.label'), createEmail());
  await tapButton(page, t('signIn.sendCode'));
  await saveScreen('change-email-code', t('account.email.confirm'));
});

test('leaving an address change', async ({ page, account, t, saveScreen }) => {
  await page.goto('/settings');
  await getText(page, account.user.email).click();
  await fillField(page, t('account.email.label'), createEmail());
  await tapButton(page, t('common.back'));
  await saveScreen('change-email-discard', t('account.email.discard.title'));
});

test('deleting the account', async ({ page, network, t, saveScreen }) => {
  await network.refuse('DELETE /account', 503, 'service_unavailable');
  await page.goto('/delete-account');
  await fillField(page, t('settings.deleteAccount.confirmationLabel', { word: 'DELETE' }), 'DELETE');
  await tapButton(page, t('settings.deleteAccount.title'));
  await saveScreen('delete-account-failed', t('settings.deleteAccount.failed'));
});
