import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton } from '../support/appSteps';
import { expect } from '../support/fixtures';
import { test } from './fixtures';

async function createHomeFile(page: Page, t: TFunction): Promise<string> {
  await page.goto('/new-file');
  await tapButton(page, t('newFile.create'));
  await tapButton(page, t('newFile.location.decline'));
  await page.waitForURL(/\/capture/);
  return new URL(page.url()).pathname.replace('/capture', '');
}

test.beforeEach(({ account }) => void account);

test('capture', async ({ page, t, saveScreen }) => {
  await createHomeFile(page, t);
  await saveScreen('capture-first', t('capture.shutter'));
  await tapButton(page, t('capture.shutter'));
  await tapButton(page, t('capture.shutter'));
  await saveScreen('capture', t('capture.showPhotos', { count: 2 }));

  await tapButton(page, t('common.details'));
  await page.getByRole('textbox', { name: t('capture.reading.labels.meter') }).fill('4.821');
  await saveScreen('item-details', t('common.save'));
  await tapButton(page, t('common.save'));
  await saveScreen('item-details-ambiguous', t('capture.reading.ambiguous'));
  await page.getByRole('textbox', { name: t('capture.reading.labels.meter') }).fill('4821,6');
  await tapButton(page, t('common.save'));

  await tapButton(page, t('capture.nextItemNamed', { label: t('templates.items.meter.water.label') }));
  await tapButton(page, t('capture.extraDamage'));
  await saveScreen('extra-damage', t('capture.extraSheet.submit'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await tapButton(page, t('capture.skip'));
  await page.getByRole('radio', { name: t('capture.skipSheet.reasons.noAccess') }).click();
  await saveScreen('skip', t('capture.skipSheet.submit'));
  await tapButton(page, t('capture.skipSheet.submit'));

  await tapButton(page, t('checklist.title'));
  await saveScreen('checklist', t('checklist.next'));
  await tapButton(page, t('checklist.rooms.entry.home'));
  await saveScreen('rooms', t('checklist.rooms.subtitle.home'));
  await tapButton(page, t('checklist.rooms.addRoom'));
  await saveScreen('rooms-add', t('checklist.rooms.submit'));
});

test('a camera that cannot be used', async ({ page, device, t, saveScreen }) => {
  await createHomeFile(page, t);
  await device.setSwitch('freeByteCount', 1000);
  await page.reload();
  await saveScreen('capture-storage-low', t('capture.storageLow.title'));
  await device.setSwitch('isCameraBroken', true);
  await page.reload();
  await saveScreen('capture-camera-error', t('capture.cameraError.title'));
  await device.setSwitch('cameraPermission', 'denied');
  await page.reload();
  await saveScreen('capture-denied', t('capture.permissionDenied.title'));
});

test('upload states', async ({ page, api, device, t, saveScreen }) => {
  const filePath = await createHomeFile(page, t);
  await page.goto(filePath);
  await saveScreen('file-empty', t('files.noPhotos'));

  await api.setFaults({ alterBytes: true });
  await tapButton(page, t('fileDetail.empty.action'));
  await tapButton(page, t('capture.shutter'));
  await saveScreen('capture-mismatch', t('capture.showFailedPhoto'));
  await device.setOffline(true);
  await tapButton(page, t('capture.shutter'));
  await tapButton(page, t('common.close'));
  await saveScreen('file-mismatch-offline', t('fileDetail.uploadFailure.reupload'));
  await tapButton(page, t('seal.title'));
  await saveScreen('seal-not-ready', t('seal.checks.failedPhotos', { count: 1 }));
});

test('a file that is deleted on another phone', async ({ page, account, device, t, saveScreen }) => {
  const filePath = await createHomeFile(page, t);
  await expect.poll(async () => (await account.client.get(filePath, { validateStatus: null })).status).toBe(200);
  await device.setOffline(true);
  await tapButton(page, t('capture.shutter'));
  await saveScreen('capture-offline', t('common.sync.offlinePending', { count: 1 }));

  await account.client.delete(filePath);
  await device.setOffline(false);
  await saveScreen('file-gone', t('errors.fileGone.title'));
  await tapButton(page, t('common.showFiles'));
  await page.getByText(t('newFile.defaultTitles.move_in')).filter({ visible: true }).click();
  await saveScreen('file-recovered', t('fileDetail.recovery.title'));
});
