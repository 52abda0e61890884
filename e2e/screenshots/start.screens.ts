import { openTab, tapButton } from '../support/appSteps';
import { test } from './fixtures';

test('sign-in', async ({ page, device, t, saveScreen }) => {
  await page.goto('/');
  await saveScreen('sign-in', t('signIn.sendCode'));
  await device.setOffline(true);
  await saveScreen('sign-in-offline', t('signIn.offline.message'));
  await device.setOffline(false);

  await page.getByRole('textbox', { name: t('signIn.email') }).fill('tenant@example.com');
  await tapButton(page, t('signIn.sendCode'));
  const codeField = page.getByRole('textbox', { name: t('signIn.code.label') });
  await codeField.fill('4819');
  await saveScreen('code', t('signIn.code.title'));
  await codeField.fill('000000');
  await saveScreen('code-wrong', t('errors.invalid_code'));
});

test('a new account', async ({ page, api, account, t, saveScreen }) => {
  await api.setFaults({ errorStatusCode: 503 });
  await page.goto('/');
  await saveScreen('files-not-loaded', t('files.notLoaded.message'));
  await api.setFaults({});
  await page.reload();
  await saveScreen('files-empty', t('files.empty.title'));

  await tapButton(page, t('newFile.title'));
  await saveScreen('new-file', t('newFile.create'));
  await page.getByRole('radio', { name: t('templates.types.vehicle'), exact: true }).click();
  await saveScreen('new-file-vehicle', t('templates.contexts.pick_up'));
  await tapButton(page, t('newFile.create'));
  await saveScreen('location-question', t('newFile.location.accept'));

  await page.goto('/unknown');
  await saveScreen('not-found', t('errors.routeNotFound.title'));
  await account.client.delete('/auth/session');
  await page.goto('/');
  await saveScreen('sign-in-expired', t('signIn.expired.title'));
});

test('files and settings', async ({ page, demoFiles, t, saveScreen }) => {
  await saveScreen('files', demoFiles.ready.title);
  await tapButton(page, t('files.filter.title'));
  await saveScreen('files-filter', t('files.filter.unsealed'));
  await tapButton(page, t('common.close'));
  await page.getByLabel(t('files.search')).fill('boat');
  await saveScreen('files-no-results', t('files.noResults.title'));

  await openTab(page, t('settings.title'));
  await saveScreen('settings', t('settings.account'));
  await page.getByRole('radiogroup', { name: t('settings.language.title') }).scrollIntoViewIfNeeded();
  await saveScreen('settings-language', t('common.languages.de'));
  await page.getByRole('button', { name: t('settings.deleteAccount.title') }).scrollIntoViewIfNeeded();
  await saveScreen('settings-end', t('settings.signOut.action'));
  for (const [route, expectedText] of [
    ['delete-account', t('settings.deleteAccount.losses')],
    ['sealed-files', t('settings.sealedFiles.subtitle')],
    ['credits', t('seal.restore')],
    ['passkeys', t('account.passkeys.title')],
    ['change-email', t('signIn.sendCode')],
    ['about', t('settings.about.stepsTitle')],
    ['faq', t('settings.faq.title')],
    ['privacy', t('settings.privacy.title')],
  ] as const) {
    await page.goto(`/${route}`);
    await saveScreen(route, expectedText);
  }
});
