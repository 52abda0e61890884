import type { FileSummary } from '@/api/generated/types.gen';

import { addDemoFiles } from '../../dev/demo/seedDemoAccount';
import { getText, tapButton } from '../support/appSteps';
import { fillField, selectOption } from '../support/recordSteps';
import { test } from './fixtures';
import { createHomeFile, pullFiles } from './steps';

test.beforeEach(({ account }) => void account);

test('the first pull', async ({ page, device, network, t, saveScreen }) => {
  await network.refuse('GET /files', 503, 'service_unavailable');
  const releaseRequests = await network.stall('GET /files');
  await page.goto('/');
  await saveScreen('files-loading', t('files.loading'));
  releaseRequests();
  await saveScreen('files-not-loaded', t('files.notLoaded.title'));
  await network.clearFaults();
  await device.setOffline(true);
  await saveScreen('files-offline', t('common.offlineTitle'));
  await device.setOffline(false);
  await saveScreen('files-empty', t('files.empty.title'));
});

test('a new file', async ({ page, t, saveScreen }) => {
  await page.goto('/');
  await tapButton(page, t('newFile.title'));
  await saveScreen('new-file', t('newFile.create'));
  await selectOption(page, t('templates.types.vehicle'));
  await saveScreen('new-file-vehicle', t('templates.contexts.pick_up'));
  await fillField(page, t('newFile.titleLabel'), '');
  await tapButton(page, t('newFile.create'));
  await saveScreen('new-file-invalid', t('errors.textRequired'));
  await fillField(page, t('newFile.titleLabel'), 'Rental car');
  await tapButton(page, t('newFile.create'));
  await saveScreen('location-question', t('newFile.location.accept'));
});

test('a file without photos', async ({ page, t, saveScreen }) => {
  const filePath = await createHomeFile(page, t);
  await page.goto('/');
  await saveScreen('files-no-photos', t('files.noPhotos'));
  await getText(page, t('files.noPhotos')).hover();
  await page.mouse.down();
  await page.mouse.move(0, 300, { steps: 10 });
  await page.mouse.up();
  await saveScreen('files-swiped', t('common.delete'));
  await page.goto(filePath);
  await saveScreen('file-empty', t('fileDetail.empty.action'));
  await page.goto(`${filePath}/seal`);
  await saveScreen('seal-no-photos', t('seal.checks.noPhotos'));
});

test('the list', async ({ page, account, device, t, saveScreen }) => {
  await addDemoFiles(account);
  await pullFiles(device, (await account.client.get<{ files: FileSummary[] }>('/files')).data.files);
  await saveScreen('files', t('common.sync.synced'));
  await tapButton(page, t('files.filter.title'));
  await selectOption(page, t('files.filter.sealed'));
  await saveScreen('files-filter', t('files.filter.unsealed'));
  await tapButton(page, t('common.done'));
  await saveScreen('files-filtered', t('files.filter.clear'));
  await page.getByLabel(t('files.search')).fill('boat');
  await saveScreen('files-no-results', t('files.noResults.title'));
});
