import type { FileDetail } from '@/api/generated/types.gen';
import { buildFollowUpFile } from '@/inspection/followUp';

import { FLAT_FILE, FLAT_MOVE_IN, FLAT_MOVE_OUT } from '../../dev/demo/handovers';
import { getButton, getText, tapButton } from '../support/appSteps';
import { fillField, selectOption } from '../support/recordSteps';
import { test as base } from './fixtures';
import { acceptConsoleErrors, openOnlyFile, pullFiles, scrollToText } from './steps';

const TEMPLATE_KEYS: unknown[] = ['meter.electricity', 'meter.water', 'room.walls'];
const ITEMS = FLAT_FILE.items.filter((item) => TEMPLATE_KEYS.includes(item.templateKey)).slice(0, 3);

const test = base.extend<{ moveIn: FileDetail }>({
  async moveIn({ demoApi }, use) {
    await demoApi.buyProduct('home');
    await use(await demoApi.sealFile(await demoApi.recordHandover({ ...FLAT_FILE, items: ITEMS }, FLAT_MOVE_IN)));
  },
});

test('differences', async ({ page, account, demoApi, device, moveIn, t, saveScreen }) => {
  const moveOut = await demoApi.recordHandover(buildFollowUpFile(moveIn), FLAT_MOVE_OUT);
  await pullFiles(device, [moveIn, moveOut]);
  await page.goto(`/files/${moveOut.id}/compare`);
  await saveScreen('compare', t('common.condition.damaged'));
  await account.client.delete(`/files/${moveIn.id}`);
  await saveScreen('compare-earlier-deleted', t('compare.earlierFileDeleted.title'));
});

test('no difference', async ({ page, demoApi, device, moveIn, t, saveScreen }) => {
  const fields = buildFollowUpFile(moveIn);
  const moveOut = await demoApi.recordHandover(
    { ...fields, items: fields.items.slice(0, 1) },
    { daysAgo: 0, getItemRecord: () => ({}) },
  );
  await pullFiles(device, [moveIn, moveOut]);
  await page.goto(`/files/${moveIn.id}/compare`);
  await saveScreen('compare-no-baseline', t('compare.noBaseline.title'));
  await page.goto(`/files/${moveOut.id}/compare`);
  await saveScreen('compare-removed-item', t('compare.placeholders.notInLaterFile'));
  await selectOption(page, t('compare.different', { itemCount: 0 }));
  await saveScreen('compare-empty', t('compare.noDifference.title'));
});

test('a replaced meter', async ({ page, demoApi, device, moveIn, t, saveScreen }) => {
  const reading = { value: '118.2', unit: 'kWh', serialNumber: '5530 1902' };
  const moveOut = await demoApi.recordHandover(buildFollowUpFile(moveIn), {
    daysAgo: 0,
    getItemRecord: (item) =>
      item.templateKey === 'meter.electricity' ? { scenes: ['electricity-meter-move-out'], reading } : {},
  });
  await pullFiles(device, [moveIn, moveOut]);
  await page.goto(`/files/${moveOut.id}/compare`);
  await scrollToText(page, t('compare.meterReplaced'));
  await saveScreen('compare-meter-replaced', t('compare.meterReplaced'));
});

test('capture against the earlier file', async ({ page, device, moveIn, t, saveScreen }) => {
  await openOnlyFile(device, moveIn);
  await tapButton(page, t('record.followUp.start.move_out'));
  await tapButton(page, t('record.linkedFile.create'));
  await tapButton(page, t('newFile.location.decline'));
  await saveScreen('capture-baseline', t('capture.baseline.hints.move_in'));
  await page.getByRole('switch', { name: t('capture.baseline.overlay') }).click();
  await tapButton(page, t('capture.shutter'));
  await tapButton(page, t('capture.reading.prompts.meter'));
  await fillField(page, t('capture.reading.labels.meter'), '412');
  await saveScreen('item-details-baseline', t('capture.detailsSheet.earlier.move_in'));
  await tapButton(page, t('common.save'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await saveScreen('capture-reading-decreased', t('capture.reading.decreased'));
  await tapButton(page, t('capture.reading.decreased'));
  await fillField(page, t('capture.reading.labels.meter'), '6930');
  await tapButton(page, t('common.save'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await saveScreen('capture-reading', t('capture.reading.valueWithUnit', { value: '6930', unit: 'kWh' }));
});

test('an earlier file that cannot be read', async ({ page, demoApi, device, moveIn, consoleErrors, t, saveScreen }) => {
  const moveOut = await demoApi.recordHandover(buildFollowUpFile(moveIn), FLAT_MOVE_OUT);
  await pullFiles(device, [moveIn, moveOut]);
  await getText(page, moveOut.title).click();
  await getButton(page, t('record.section.compare.move_in')).waitFor();
  await device.setSwitch('databaseFault', 'failing');
  await tapButton(page, t('record.section.compare.move_in'));
  await saveScreen('compare-unreadable', t('errors.readFailed'));

  await device.setSwitch('databaseFault', null);
  await tapButton(page, t('common.retry'));
  await getText(page, t('common.condition.damaged')).first().waitFor();
  acceptConsoleErrors(consoleErrors, /databaseFault|Failed query/);
});

test('an earlier photo that cannot be downloaded', async ({ page, demoApi, moveIn, network, t, saveScreen }) => {
  const moveOut = await demoApi.recordHandover(buildFollowUpFile(moveIn), { daysAgo: 0, getItemRecord: () => ({}) });
  await network.refuse('GET /files/*/photos/*/*', 503, 'service_unavailable');
  await page.goto(`/files/${moveOut.id}/capture`);
  await saveScreen('capture-baseline-unavailable', t('capture.baseline.hints.move_in'));
});

test('a later finding', async ({ page, device, moveIn, t, saveScreen }) => {
  await openOnlyFile(device, moveIn);
  await tapButton(page, t('record.laterFinding.start'));
  await saveScreen('later-finding', t('record.laterFinding.purpose'));
  await tapButton(page, t('record.linkedFile.create'));
  await tapButton(page, t('newFile.location.decline'));
  await saveScreen('later-finding-capture', t('capture.shutter'));
  await tapButton(page, t('capture.shutter'));
  await getButton(page, t('capture.showPhotos', { count: 1 })).waitFor();
  await tapButton(page, t('common.close'));
  await saveScreen('later-finding-file', t('record.section.openBaseline'));
});
