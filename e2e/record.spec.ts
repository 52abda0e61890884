import type { Page } from '@playwright/test';

import type { FileDetail } from '@/api/generated/types.gen';

import type { TestAccount } from '../dev/server/standInApi';
import {
  createFile,
  getButton,
  getText,
  payAndSeal,
  skipRemainingItems,
  takePhotos,
  tapButton,
} from './support/appSteps';
import { expect, test } from './support/fixtures';
import {
  drawSignature,
  fillField,
  openItem,
  saveItemDetails,
  selectOption,
  startFollowUp,
} from './support/recordSteps';

type Manifest = Pick<FileDetail, 'items' | 'acknowledgements' | 'baseline'> & {
  file: Pick<FileDetail, 'assetDescription' | 'parties'>;
};

async function fetchSeal({ client }: TestAccount, fileId: string) {
  const { seal } = (await client.get<FileDetail>(`/files/${fileId}`)).data;
  if (!seal) throw new Error(`File ${fileId} has no seal.`);
  return { ...seal, manifest: JSON.parse(seal.manifest) as Manifest };
}

function findItem<T extends { label: string }>(items: T[] | undefined, label: string): T | undefined {
  return items?.find((item) => item.label === label);
}

/** Leads from File detail through the other party's review and signature, and back. */
async function signWithRemarks(page: Page, partyName: string, remarks: string): Promise<void> {
  await tapButton(page, /^Acknowledgement/);
  await tapButton(page, 'Hand over the phone');
  await tapButton(page, 'Continue');
  await tapButton(page, partyName);
  await selectOption(page, 'Agrees with remarks');
  await fillField(page, 'Remarks', remarks);
  await tapButton(page, 'Continue to sign');
  await drawSignature(page);
  await tapButton(page, 'Save signature');
  await tapButton(page, 'I have my phone back');
  await tapButton(page, 'Close');
}

// Each test records and seals two files.
test.slow();

test('an offline move-out shows the new scuff and the consumption', async ({ page, account, device }) => {
  const scuffNote = 'Dark scuff below the picture';
  await page.goto('/');
  const moveInId = await createFile(page, { title: 'Flat 3B move-in', bedroomCount: 3 });

  await test.step('record and seal the move-in', async () => {
    await takePhotos(page, 1);
    await saveItemDetails(page, { 'Meter reading': '4821,6', 'Serial number (optional)': '2041 7738' });
    await openItem(page, 'Walls');
    await takePhotos(page, 1);
    await selectOption(page, 'Good');
    await skipRemainingItems(page);
    await tapButton(page, /^Address and parties/);
    await fillField(page, 'Address', '12 Example Street');
    await fillField(page, 'Name of party 2', 'Example Lettings');
    await tapButton(page, 'Save');
    await signWithRemarks(page, 'Example Lettings', 'The oven was not checked.');
    await payAndSeal(page);
  });

  await device.setOffline(true);
  const moveOutId = await startFollowUp(page, 'Start the move-out file');

  await test.step('record the move-out offline', async () => {
    await takePhotos(page, 1);
    await saveItemDetails(page, { 'Meter reading': '6930.4' });
    await openItem(page, 'Walls');
    await takePhotos(page, 1);
    await selectOption(page, 'Damaged');
    await saveItemDetails(page, { 'Note (optional)': scuffNote });
    await skipRemainingItems(page);
    await expect(getButton(page, 'Offline · 2 pending')).toBeVisible();
  });

  await device.setOffline(false);
  await payAndSeal(page);

  await test.step('find the differences in Compare', async () => {
    await tapButton(page, 'Compare with the move-in');
    await expect(page.getByRole('radio', { name: 'Marked different · 2' })).toBeChecked();
    for (const text of ['Good', 'Damaged', scuffNote, '4821.6 kWh', '6930.4 kWh', '+2108.8']) {
      await expect(getText(page, text)).toBeVisible();
    }
  });

  await test.step('find the differences in the manifests', async () => {
    const moveIn = await fetchSeal(account, moveInId);
    const { file, items, baseline } = (await fetchSeal(account, moveOutId)).manifest;
    const earlierWalls = findItem(baseline?.items, 'Walls');

    expect(moveIn.manifest.acknowledgements).toMatchObject([
      {
        role: 'landlord',
        outcome: 'agrees_with_remarks',
        remarks: 'The oven was not checked.',
        signatureSvgPath: expect.stringMatching(/^M\d+ \d+( L\d+ \d+)+$/),
      },
    ]);
    expect(baseline).toMatchObject({ sealId: moveIn.id, manifestHash: moveIn.manifestHash });
    expect(file).toMatchObject({ assetDescription: '12 Example Street', parties: [{ name: 'Example Lettings' }] });
    expect(items.map((item) => item.zone)).toEqual(expect.arrayContaining(['Bedroom 1', 'Bedroom 2', 'Bedroom 3']));
    expect(earlierWalls?.condition).toBe('good');
    expect(findItem(items, 'Walls')).toMatchObject({
      condition: 'damaged',
      note: scuffNote,
      baselineItemId: earlierWalls?.id,
    });
    expect(findItem(baseline?.items, 'Electricity meter')?.reading?.value).toBe('4821.6');
    expect(findItem(items, 'Electricity meter')?.reading).toEqual({
      value: '6930.4',
      unit: 'kWh',
      serialNumber: '2041 7738',
    });
  });
});

test('an offline return shows the new scratch and the distance', async ({ page, account, device }) => {
  const scratchLabel = 'Scratch on the rear door';
  await page.goto('/');
  const pickUpId = await createFile(page, { title: 'Hatchback pick-up', type: 'Vehicle' });

  await test.step('record and seal the pick-up', async () => {
    await openItem(page, 'Odometer');
    await takePhotos(page, 1);
    await saveItemDetails(page, { 'Odometer reading': '38 412' });
    await skipRemainingItems(page);
    await tapButton(page, /^Vehicle and parties/);
    await fillField(page, 'Plate and model', 'AB-123-CD, blue hatchback');
    await fillField(page, 'Name of party 2', 'Example Car Hire');
    await tapButton(page, 'Save');
    await signWithRemarks(page, 'Example Car Hire', 'Handed over unwashed.');
    await payAndSeal(page);
  });

  await device.setOffline(true);
  const returnId = await startFollowUp(page, 'Start the return file');

  await test.step('record the return offline', async () => {
    await openItem(page, 'Odometer');
    await takePhotos(page, 1);
    await saveItemDetails(page, { 'Odometer reading': '39050' });
    await tapButton(page, 'Extra damage');
    await fillField(page, 'What is damaged?', scratchLabel);
    await tapButton(page, 'Add and photograph');
    await expect(page.getByRole('heading', { name: scratchLabel })).toBeVisible();
    await takePhotos(page, 1);
    await skipRemainingItems(page);
    await expect(getButton(page, 'Offline · 2 pending')).toBeVisible();
  });

  await device.setOffline(false);
  await payAndSeal(page);

  await test.step('find the differences in Compare', async () => {
    await tapButton(page, 'Compare with the pick-up');
    for (const text of [scratchLabel, 'New', 'Not in the earlier file', '38412 km', '39050 km', '+638']) {
      await expect(getText(page, text)).toBeVisible();
    }
  });

  await test.step('find the differences in the manifests', async () => {
    const pickUp = await fetchSeal(account, pickUpId);
    const { file, items, baseline } = (await fetchSeal(account, returnId)).manifest;

    expect(pickUp.manifest.acknowledgements).toMatchObject([{ role: 'lender', remarks: 'Handed over unwashed.' }]);
    expect(baseline).toMatchObject({ sealId: pickUp.id, manifestHash: pickUp.manifestHash });
    expect(file.assetDescription).toBe('AB-123-CD, blue hatchback');
    expect(findItem(items, scratchLabel)).toMatchObject({ isExtra: true, state: 'done', baselineItemId: null });
    expect(findItem(baseline?.items, 'Odometer')?.reading?.value).toBe('38412');
    expect(findItem(items, 'Odometer')?.reading).toMatchObject({ value: '39050', unit: 'km' });
  });
});
