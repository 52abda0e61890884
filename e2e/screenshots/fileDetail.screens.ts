import { randomUUID } from 'node:crypto';

import { CAR_FILE, CAR_PICK_UP, FLAT_FILE, FLAT_MOVE_IN } from '../../dev/demo/handovers';
import { confirmDialog, getText, tapButton } from '../support/appSteps';
import { fillField } from '../support/recordSteps';
import { test } from './fixtures';
import { closeSheet, openOnlyFile, scrollToText } from './steps';

test('a ready file', async ({ page, demoApi, device, t, saveScreen }) => {
  const file = await demoApi.recordHandover(CAR_FILE, CAR_PICK_UP);
  await openOnlyFile(device, file);
  await saveScreen('file-ready', t('fileDetail.ready.title'));
  await tapButton(page, t('fileDetail.menu.open'));
  await saveScreen('file-menu', t('fileDetail.menu.deleteFile'));
  await getText(page, t('fileDetail.menu.deleteFile')).click();
  await saveScreen('file-delete', t('fileDetail.deletion.title', { title: file.title }));
  await confirmDialog(page, t('common.cancel'));
  await tapButton(page, t('fileDetail.titleEdit.open'));
  await fillField(page, t('newFile.titleLabel'), 'Hatchback');
  await saveScreen('file-title', t('common.save'));

  const odometer = file.items.find((item) => item.templateKey === 'dashboard.odometer');
  await page.goto(`/files/${file.id}/capture?itemId=${odometer?.id}`);
  await tapButton(page, t('common.details'));
  await saveScreen('item-details-odometer', t('capture.reading.labels.odometer'));
  await page.goto(`/files/${file.id}/details`);
  await saveScreen('details', t('record.details.introduction'));
  await scrollToText(page, t('record.details.languageHint'));
  await saveScreen('details-end', t('record.details.languageHint'));
  await page.goto(`/files/${file.id}/photos/${file.photos[0]?.id}`);
  await saveScreen('photo', t('fileDetail.upload.verified'));
  await tapButton(page, t('fileDetail.uploadFailure.deletePhoto'));
  await saveScreen('photo-delete', t('fileDetail.photo.deletion.title'));
  await page.goto(`/files/${file.id}/photos/${randomUUID()}`);
  await saveScreen('photo-gone', t('fileDetail.photo.gone.title'));
});

test('a sealed file', async ({ page, demoApi, device, t, saveScreen }) => {
  await demoApi.buyProduct('home');
  const file = await demoApi.sealFile(await demoApi.recordHandover(FLAT_FILE, FLAT_MOVE_IN));
  await openOnlyFile(device, file);
  await saveScreen('file-sealed', t('fileDetail.viewReport'));
  await tapButton(page, t('record.followUp.start.move_out'));
  await saveScreen('follow-up', t('record.linkedFile.create'));
  await closeSheet(page, t);
  await scrollToText(page, t('templates.items.meter.water.label'));
  await saveScreen('file-sealed-photos', t('fileDetail.viewReport'));
  await tapButton(page, t('fileDetail.menu.open'));
  await getText(page, t('fileDetail.menu.deleteFile')).click();
  await saveScreen('file-sealed-delete', t('fileDetail.deletion.export'));

  for (const [name, route, expectedText] of [
    ['photo-sealed', `photos/${file.photos[0]?.id}`, t('fileDetail.photo.hash')],
    ['details-sealed', 'details', t('record.details.locked.sealed')],
    ['acknowledge-sealed', 'acknowledge', t('acknowledgement.list.identityNote')],
    ['capture-sealed', 'capture', t('capture.locked.sealed')],
  ] as const) {
    await page.goto(`/files/${file.id}/${route}`);
    await saveScreen(name, expectedText);
  }
});
