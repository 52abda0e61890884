import { CAR_FILE, STUDIO_FILE, STUDIO_MOVE_IN } from '../../dev/demo/handovers';
import { confirmDialog, getText, tapButton } from '../support/appSteps';
import { fillField } from '../support/recordSteps';
import { test } from './fixtures';
import { closeSheet, createHomeFile, pullFiles } from './steps';

test.beforeEach(({ account }) => void account);

test('a draft', async ({ page, demoApi, device, t, saveScreen }) => {
  const file = await demoApi.recordHandover(STUDIO_FILE, STUDIO_MOVE_IN);
  await pullFiles(device, [file]);
  await page.goto(`/files/${file.id}/checklist`);
  await saveScreen('checklist', t('checklist.title'));
  await page.goto(`/files/${file.id}/acknowledge`);
  await saveScreen('acknowledge-unfinished', t('acknowledgement.list.openChecklist'));
  await page.goto(`/files/${file.id}`);
  await saveScreen('file-draft', t('seal.title'));
});

test('skipping every item', async ({ page, demoApi, t, saveScreen }) => {
  const fields = { ...CAR_FILE, items: CAR_FILE.items.slice(0, 2) };
  const file = await demoApi.recordHandover(fields, { daysAgo: 0, getItemRecord: () => ({}) });
  await page.goto(`/files/${file.id}/checklist`);
  await tapButton(page, t('checklist.skipRemaining.action'));
  await saveScreen('checklist-skip-remaining', t('checklist.skipRemaining.title', { count: 2 }));
  await confirmDialog(page, t('checklist.skipRemaining.confirm', { count: 2 }));
  await saveScreen('checklist-photo-needed', t('checklist.photoNeeded'));
  await tapButton(page, t('checklist.rooms.entry.vehicle'));
  await saveScreen('rooms-vehicle', t('checklist.rooms.subtitle.vehicle'));
});

test('a file without items', async ({ page, demoApi, t, saveScreen }) => {
  const file = await demoApi.recordHandover({ ...CAR_FILE, items: [] }, { daysAgo: 0, getItemRecord: () => ({}) });
  await page.goto(`/files/${file.id}/checklist`);
  await saveScreen('checklist-empty', t('checklist.empty.title'));
  await page.goto(`/files/${file.id}/rooms`);
  await saveScreen('rooms-empty', t('checklist.rooms.empty'));
  await page.goto(`/files/${file.id}/capture`);
  await closeSheet(page, t);
  await saveScreen('capture-no-items', t('capture.noItems.title'));
});

test('rooms', async ({ page, t, saveScreen }) => {
  const zone = t('templates.zones.meters');
  await page.goto(`${await createHomeFile(page, t)}/rooms`);
  await saveScreen('rooms', t('checklist.rooms.subtitle.home'));
  await tapButton(page, t('checklist.rooms.addRoom'));
  await saveScreen('rooms-add', t('checklist.rooms.submit'));
  await closeSheet(page, t);

  await tapButton(page, t('checklist.rooms.addItemsTo', { zone }));
  await tapButton(page, t('checklist.rooms.submit'));
  await saveScreen('rooms-add-items', t('checklist.rooms.nothingChosen'));
  await closeSheet(page, t);

  await tapButton(page, t('checklist.rooms.options', { zone }));
  await saveScreen('rooms-menu', t('checklist.rooms.remove'));
  await getText(page, t('checklist.rooms.rename')).click();
  await fillField(page, t('checklist.rooms.name'), t('templates.rooms.kitchen'));
  await tapButton(page, t('common.save'));
  await saveScreen('rooms-rename', t('checklist.rooms.nameTaken'));
});

test('removing a room', async ({ page, t, saveScreen }) => {
  const zone = t('templates.zones.meters');
  await page.goto(`${await createHomeFile(page, t)}/rooms`);
  await tapButton(page, t('checklist.rooms.options', { zone }));
  await getText(page, t('checklist.rooms.remove')).click();
  await saveScreen('rooms-remove', t('checklist.rooms.removeTitle', { zone }));
});
