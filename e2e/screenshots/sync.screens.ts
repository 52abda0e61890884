import { getButton, getText, tapButton } from '../support/appSteps';
import { expect } from '../support/fixtures';
import { selectOption } from '../support/recordSteps';
import { test } from './fixtures';
import { createHomeFile, scrollToText } from './steps';

const SLOW_BYTES_PER_SECOND = 4_000;

test.beforeEach(({ account }) => void account);

test('a slow upload', async ({ page, network, t, saveScreen }) => {
  await createHomeFile(page, t);
  await getButton(page, t('common.sync.synced')).waitFor();
  await network.limitThroughput(SLOW_BYTES_PER_SECOND);
  await tapButton(page, t('capture.shutter'));
  await saveScreen('capture-pending', t('common.sync.pending', { count: 1 }));
  await tapButton(page, t('common.close'));
  await scrollToText(page, t('templates.items.meter.electricity.label'));
  await saveScreen('file-uploading', /^[1-9]\d\s?%$/);
});

test('a mismatch', async ({ page, api, device, t, saveScreen }) => {
  await createHomeFile(page, t);
  await api.setFaults({ alterBytes: true });
  await tapButton(page, t('capture.shutter'));
  await saveScreen('capture-mismatch', t('capture.showFailedPhoto'));
  await device.setOffline(true);
  await tapButton(page, t('capture.shutter'));
  await saveScreen('capture-offline', t('common.sync.offlinePending', { count: 1 }));
  await tapButton(page, t('common.close'));
  await saveScreen('file-mismatch-offline', t('fileDetail.uploadFailure.reupload'));
  await tapButton(page, t('seal.title'));
  await saveScreen('seal-not-ready', t('seal.checks.failedPhotos', { count: 1 }));
  await tapButton(page, t('seal.checks.failedPhotos', { count: 1 }));
  await saveScreen('photo-mismatch', t('fileDetail.photo.notReceived'));
});

test('refused photos', async ({ page, network, t, saveScreen }) => {
  await createHomeFile(page, t);
  await network.refuse('PUT /files/*/photos/*', 404, 'item_not_found');
  await tapButton(page, t('capture.shutter'));
  await tapButton(page, t('common.close'));
  await saveScreen('file-item-missing', t('fileDetail.uploadFailure.chooseOtherItem'));

  await network.refuse('PUT /files/*/photos/*', 409, 'storage_quota_exceeded');
  await tapButton(page, t('fileDetail.takePhotos'));
  await tapButton(page, t('capture.shutter'));
  await tapButton(page, t('capture.showFailedPhoto'));
  await saveScreen('photo-refused', t('errors.storage_quota_exceeded'));
  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.close'));
  await scrollToText(page, t('fileDetail.uploadFailure.othersMessage'));
  await saveScreen('file-refused-photos', t('fileDetail.uploadFailure.others', { count: 1 }));
});

test('a refused change', async ({ page, network, t, saveScreen }) => {
  await createHomeFile(page, t);
  await network.refuse('PATCH /files/*', 413, 'body_too_large');
  await tapButton(page, t('capture.shutter'));
  await selectOption(page, t('common.condition.worn'));
  await tapButton(page, t('common.close'));
  await saveScreen('file-refused-change', t('fileDetail.changeRefusal.title'));
});

test('a file that is deleted on another phone', async ({ page, account, device, t, saveScreen }) => {
  const filePath = await createHomeFile(page, t);
  await expect.poll(async () => (await account.client.get(filePath, { validateStatus: null })).status).toBe(200);
  await device.setOffline(true);
  await tapButton(page, t('capture.shutter'));
  await getButton(page, t('common.sync.offlinePending', { count: 1 })).waitFor();

  await account.client.delete(filePath);
  await device.setOffline(false);
  await saveScreen('file-gone', t('errors.fileGone.title'));
  await tapButton(page, t('common.showFiles'));
  await getText(page, t('templates.recovered.titleFromSource', { title: t('newFile.defaultTitles.move_in') })).click();
  await saveScreen('file-recovered', t('fileDetail.recovery.title'));
});
