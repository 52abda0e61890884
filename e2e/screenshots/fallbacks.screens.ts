import { CAR_FILE } from '../../dev/demo/handovers';
import { getButton, getText, openTab, tapButton } from '../support/appSteps';
import { test } from './fixtures';
import { acceptConsoleErrors, createHomeFile, pullFiles, SHORT_PICK_UP } from './steps';

test.beforeEach(({ account }) => void account);

test('an unknown route', async ({ page, t, saveScreen }) => {
  await page.goto('/unknown');
  await saveScreen('not-found', t('errors.routeNotFound.title'));
});

test('a crash', async ({ page, device, consoleErrors, t, saveScreen }) => {
  await device.setSwitch('isCameraCrashing', true);
  await createHomeFile(page, t);
  await saveScreen('crash', t('errors.crash.message'));
  acceptConsoleErrors(consoleErrors, /isCameraCrashing/);
});

test('a database that does not open', async ({ page, device, consoleErrors, t, saveScreen }) => {
  await device.setSwitch('databaseFault', 'failing');
  await page.goto('/');
  await saveScreen('start-failed', t('errors.startFailed'));
  acceptConsoleErrors(consoleErrors, /databaseFault/);
});

test('a file that cannot be read', async ({ page, demoApi, device, consoleErrors, t, saveScreen }) => {
  const file = await demoApi.recordHandover(CAR_FILE, SHORT_PICK_UP);
  await pullFiles(device, [file]);
  await device.setSwitch('databaseFault', 'stalled');
  await getText(page, file.title).click();
  await saveScreen('file-loading', t('common.loading'));
  await device.setSwitch('databaseFault', 'failing');
  await saveScreen('file-unreadable', t('errors.readFailed'));

  await device.setSwitch('databaseFault', null);
  await tapButton(page, t('common.retry'));
  await getText(page, t('fileDetail.ready.title')).waitFor();
  acceptConsoleErrors(consoleErrors, /databaseFault|Failed query/);
});

test('a file list that cannot be read', async ({ page, device, consoleErrors, t, saveScreen }) => {
  await page.goto('/settings');
  await getButton(page, t('settings.credits.buy')).waitFor();
  await device.setSwitch('databaseFault', 'failing');
  await openTab(page, t('files.title'));
  await saveScreen('files-unreadable', t('errors.readFailed'));

  await device.setSwitch('databaseFault', null);
  await tapButton(page, t('common.retry'));
  await getText(page, t('errors.readFailed')).waitFor({ state: 'hidden' });
  acceptConsoleErrors(consoleErrors, /databaseFault|Failed query/);
});
