import { confirmDialog, getButton, tapButton } from '../support/appSteps';
import { fillField, selectOption } from '../support/recordSteps';
import { test } from './fixtures';
import { closeSheet, createHomeFile } from './steps';

test.beforeEach(({ account }) => void account);

test('an item and its details', async ({ page, t, saveScreen }) => {
  const readingLabel = t('capture.reading.labels.meter');
  await createHomeFile(page, t);
  await saveScreen('capture-first', t('capture.shutter'));
  await tapButton(page, t('capture.shutter'));
  await getButton(page, t('capture.showPhotos', { count: 1 })).waitFor();
  await tapButton(page, t('capture.shutter'));
  await saveScreen('capture', t('capture.showPhotos', { count: 2 }));

  await tapButton(page, t('common.details'));
  await selectOption(page, t('common.condition.good'));
  await fillField(page, readingLabel, '4.821');
  await saveScreen('item-details', t('common.save'));
  await tapButton(page, t('common.save'));
  await saveScreen('item-details-ambiguous', t('capture.reading.ambiguous'));
  await fillField(page, readingLabel, 'unknown');
  await saveScreen('item-details-invalid', t('capture.reading.errors.meter'));
  await page.getByRole('dialog').getByLabel(t('common.close'), { exact: true }).click();
  await saveScreen('item-details-discard', t('common.discard.title'));
  await confirmDialog(page, t('common.discard.confirm'));

  await tapButton(page, t('capture.showPhotos', { count: 2 }));
  await tapButton(page, t('fileDetail.uploadFailure.retake'));
  await saveScreen('capture-retake', t('capture.retake.hint'));
});

test('skipping and extra damage', async ({ page, t, saveScreen }) => {
  const filePath = await createHomeFile(page, t);
  const firstItemUrl = await page.waitForURL(/itemId/).then(() => page.url());
  await tapButton(page, t('capture.skip'));
  await tapButton(page, t('capture.skipSheet.submit'));
  await saveScreen('skip-invalid', t('capture.skipSheet.reasonRequired'));
  await selectOption(page, t('capture.skipSheet.reasons.noAccess'));
  await saveScreen('skip', t('capture.skipSheet.submit'));
  await tapButton(page, t('capture.skipSheet.submit'));
  await page.waitForURL((url) => url.href !== firstItemUrl);
  await page.goto(firstItemUrl);
  await saveScreen('capture-skipped', t('capture.undoSkip'));

  await page.goto(`${filePath}/capture`);
  await tapButton(page, t('capture.extraDamage'));
  await saveScreen('extra-damage', t('capture.extraSheet.submit'));
  await tapButton(page, `${t('capture.extraSheet.zone')}, ${t('templates.zones.meters')}`);
  await saveScreen('extra-damage-zones', t('templates.zones.entrance'));
  await tapButton(page, t('capture.extraSheet.submit'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await saveScreen('capture-extra', t('templates.extraHint'));
  await tapButton(page, t('common.details'));
  await saveScreen('item-details-extra', t('capture.detailsSheet.remove'));
  await tapButton(page, t('capture.detailsSheet.remove'));
  await saveScreen('item-remove', t('capture.detailsSheet.removeMessage'));
  await confirmDialog(page, t('common.cancel'));
  await closeSheet(page, t);
  await tapButton(page, t('common.close'));
  await saveScreen('capture-empty-extra', t('capture.emptyExtra.message'));
});

test('a camera that cannot be used', async ({ page, device, t, saveScreen }) => {
  await createHomeFile(page, t);
  await device.setSwitch('isShutterBroken', true);
  await tapButton(page, t('capture.shutter'));
  await saveScreen('capture-not-saved', t('errors.camera_failed'));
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
