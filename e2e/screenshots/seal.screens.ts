import type { Page } from '@playwright/test';

import { CAR_FILE } from '../../dev/demo/handovers';
import { getButton, tapButton } from '../support/appSteps';
import { test } from './fixtures';
import { formatPrice, openOnlyFile, scrollToText, SHORT_PICK_UP } from './steps';

/** A reload would end a pending seal attempt. */
async function navigateWithoutReload(page: Page, url: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
}

test.beforeEach(async ({ demoApi, device }) => {
  await openOnlyFile(device, await demoApi.recordHandover(CAR_FILE, SHORT_PICK_UP));
});

test('buying a credit', async ({ page, api, device, locale, t, saveScreen }) => {
  const payLabel = t('seal.payAndSeal', { price: formatPrice('2.99', locale) });
  await device.setSwitch('isStoreStalled', true);
  await tapButton(page, t('seal.title'));
  await saveScreen('seal-loading-prices', t('seal.loadingPrices'));
  await device.setSwitch('isStoreUnavailable', true);
  await device.setSwitch('isStoreStalled', null);
  await saveScreen('seal-store-unavailable', t('seal.storeUnavailable.title'));
  await device.setSwitch('isStoreUnavailable', null);
  await tapButton(page, t('common.retry'));
  await saveScreen('seal-buy', payLabel);

  await api.setFaults({ paymentResult: 'declined' });
  await tapButton(page, payLabel);
  await saveScreen('seal-declined', t('seal.declined.title'));
  await api.setFaults({ paymentResult: 'pending' });
  await tapButton(page, t('common.retry'));
  await saveScreen('seal-pending', t('seal.pending.title'));
  await device.setOffline(true);
  await saveScreen('seal-offline', t('seal.offline.message'));
  await page.goto('/settings');
  await saveScreen('settings-pending-purchase', t('settings.credits.pendingPurchase'));
});

test('using a credit', async ({ page, demoApi, network, t, saveScreen }) => {
  await demoApi.buyProduct('pack3');
  await tapButton(page, t('seal.title'));
  await saveScreen('seal-credit', t('seal.useCredit'));

  await network.refuse('POST /files/*/seal', 503, 'service_unavailable');
  const releaseRequest = await network.stall('POST /files/*/seal');
  await tapButton(page, t('seal.useCredit'));
  await saveScreen('seal-sealing', t('common.status.sealing'));
  releaseRequest();
  await saveScreen('seal-failed', t('seal.failed.title'));
  await tapButton(page, t('common.close'));
  await saveScreen('file-seal-failed', t('fileDetail.sealFailed'));

  await network.clearFaults();
  await tapButton(page, t('seal.title'));
  await tapButton(page, t('seal.useCredit'));
  await saveScreen('seal-success', t('seal.sendReport'));
  await tapButton(page, t('common.done'));
  await getButton(page, t('account.passkeys.add')).waitFor();
  await scrollToText(page, t('account.passkeys.offer.message'));
  await saveScreen('file-passkey-offer', t('account.passkeys.offer.title'));
});

test('a file that is being sealed', async ({ page, demoApi, network, t, saveScreen }) => {
  const fileUrl = page.url();
  await demoApi.buyProduct('vehicle');
  await network.stall('POST /files/*/seal');
  await tapButton(page, t('seal.title'));
  await tapButton(page, t('seal.useCredit'));
  await tapButton(page, t('common.close'));
  await saveScreen('file-sealing', t('common.status.sealing'));
  await navigateWithoutReload(page, `${fileUrl}/capture`);
  await saveScreen('capture-sealing', t('capture.locked.sealing'));
});

test('a seal that does not match the photos', async ({ page, demoApi, network, t, saveScreen }) => {
  await demoApi.buyProduct('vehicle');
  await network.override('POST /files/*/seal', { manifestHash: '0123456789abcdef'.repeat(4) });
  await tapButton(page, t('seal.title'));
  await tapButton(page, t('seal.useCredit'));
  await saveScreen('seal-mismatch', t('fileDetail.sealMismatch.title'));
  await tapButton(page, t('common.done'));
  await saveScreen('file-seal-mismatch', t('fileDetail.viewReport'));
});
