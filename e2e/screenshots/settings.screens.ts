import type { Credit } from '@/inspection/types';

import { CAR_FILE } from '../../dev/demo/handovers';
import { openTab, tapButton } from '../support/appSteps';
import { selectOption } from '../support/recordSteps';
import { test } from './fixtures';
import { formatPrice, pullFiles, scrollToText, SHORT_PICK_UP } from './steps';

test.beforeEach(({ account }) => void account);

test('settings', async ({ page, account, demoApi, device, t, saveScreen }) => {
  await demoApi.buyProduct('vehicle');
  await demoApi.buyProduct('pack3');
  await pullFiles(device, [await demoApi.sealFile(await demoApi.recordHandover(CAR_FILE, SHORT_PICK_UP))]);
  await openTab(page, t('settings.title'));
  await saveScreen('settings', account.user.email);
  await scrollToText(page, t('settings.language.title'));
  await saveScreen('settings-language', t('common.languages.de'));
  await scrollToText(page, t('settings.legalNotice'));
  await saveScreen('settings-end', t('settings.signOut.action'));

  for (const [route, expectedText] of [
    ['delete-account', t('settings.deleteAccount.export', { count: 1 })],
    ['sealed-files', CAR_FILE.title],
    ['credits', t('seal.products.pack3.title')],
  ] as const) {
    await page.goto(`/${route}`);
    await saveScreen(route, expectedText);
  }
});

test('a refunded purchase', async ({ page, account, demoApi, network, t, saveScreen }) => {
  await demoApi.buyProduct('home');
  await demoApi.buyProduct('pack3');
  const { data: credits } = await account.client.get<Credit[]>('/credits');
  const json = credits.map((credit) => (credit.source === 'pack3' ? { ...credit, state: 'refunded' } : credit));
  await network.intercept('GET /credits', (route) => route.fulfill({ json }));
  await page.goto('/settings');
  await scrollToText(page, t('settings.credits.refunded'));
  await saveScreen('settings-refunded', t('settings.credits.refunded'));
});

test('buying from Settings', async ({ page, network, locale, t, saveScreen }) => {
  await network.refuse('POST /purchases', 400, 'invalid_receipt');
  await page.goto('/credits');
  await tapButton(page, t('seal.buyFor', { price: formatPrice('4.99', locale) }));
  await saveScreen('credits-failed', t('seal.purchaseFailed'));
  await network.clearFaults();
  await tapButton(page, t('common.retry'));
  await saveScreen('credits-bought', t('seal.credits.bought'));
});

test('settings without a connection', async ({ page, device, t, saveScreen }) => {
  await page.goto('/credits');
  await device.setOffline(true);
  await saveScreen('credits-offline', t('seal.offline.message'));
  await page.goto('/settings');
  await selectOption(page, t('settings.location.on'));
  await tapButton(page, t('settings.signOut.action'));
  await saveScreen('sign-out-warning', t('settings.signOut.unsentTitle'));
  await page.goto('/change-email');
  await saveScreen('change-email-offline', t('account.email.offline'));
  await page.goto('/delete-account');
  await saveScreen('delete-account-offline', t('settings.deleteAccount.offline.message'));
  await page.goto('/sealed-files');
  await saveScreen('sealed-files-empty', t('settings.sealedFiles.empty'));
});

test('information', async ({ page, t, saveScreen }) => {
  await page.goto('/about');
  await saveScreen('about', t('settings.about.stepsTitle'));
  await page.goto('/faq');
  await tapButton(page, t('settings.faq.entries.proof.question'));
  await saveScreen('faq', t('settings.faq.entries.proof.answer'));
  await page.goto('/privacy');
  await saveScreen('privacy', t('settings.privacy.subtitle'));
});
