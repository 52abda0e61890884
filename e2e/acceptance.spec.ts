import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { FileDetail } from '@/api/generated/types.gen';
import type { Credit } from '@/inspection/types';

import type { TestAccount } from '../dev/server/standInApi';
import {
  createFile,
  createReadyFile,
  getButton,
  getText,
  openTab,
  payAndSeal,
  skipRemainingItems,
  takePhotos,
  tapButton,
} from './support/appSteps';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';

const TITLE = 'Flat 3B move-in';
const POSITION = { latitude: 48.8584, longitude: 2.2945 };

async function getServerFile(account: TestAccount, fileId: string): Promise<FileDetail> {
  return (await account.client.get<FileDetail>(`/files/${fileId}`)).data;
}

async function listServerCredits(account: TestAccount): Promise<Credit[]> {
  return (await account.client.get<Credit[]>('/credits')).data;
}

test('1. a fresh install shows no files and no credits', async ({ page, api }) => {
  const email = 'first-launch@example.com';
  await page.goto('/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await tapButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();

  await codeField.fill(await api.getSignInCode(email));

  await expect(getText(page, 'No files yet')).toBeVisible();
  await expect(getButton(page, '0 credits')).toBeVisible();
});

test('2. a new home file without location is a draft that opens on the electricity meter', async ({
  page,
  context,
  account,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(POSITION);
  await page.goto('/');

  const fileId = await createFile(page, { title: TITLE, locationAnswer: 'No thanks' });

  await expect(page.getByRole('heading', { name: 'Electricity meter' })).toBeVisible();
  await takePhotos(page, 1);
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Electricity meter, Upload verified')).toBeVisible();
  expect(await getServerFile(account, fileId)).toMatchObject({
    title: TITLE,
    status: 'draft',
    photos: [{ location: null }],
  });
});

test('3. photos taken in airplane mode are verified once it is off', async ({ page, device, account }) => {
  await page.goto('/');
  const fileId = await createFile(page, { title: TITLE });
  await device.setOffline(true);

  await takePhotos(page, 5);

  await expect(getText(page, /5 pending$/)).toBeVisible();
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Electricity meter, Queued')).toHaveCount(5);

  await device.setOffline(false);

  await expect(getButton(page, 'Electricity meter, Upload verified')).toHaveCount(5);
  expect((await getServerFile(account, fileId)).photos).toHaveLength(5);
});

test('4. the hash in File detail is the SHA-256 of the stored bytes', async ({ page, device, account }) => {
  await page.goto('/');
  const fileId = await createFile(page, { title: TITLE });
  await device.setOffline(true);
  await takePhotos(page, 1);
  const [original] = await device.readStoredFiles('/originals/');
  const expectedHash = createHash('sha256')
    .update(original?.bytes ?? '')
    .digest('hex');

  await tapButton(page, 'Close');
  await tapButton(page, /^Electricity meter, /);

  await expect(getText(page, new RegExp(expectedHash.replace(/.{8}/g, '$&\\s*')))).toBeVisible();
  await device.setOffline(false);
  await expect(getText(page, 'Upload verified')).toBeVisible();
  const [photo] = (await getServerFile(account, fileId)).photos;
  const download = await account.client.get(`/files/${fileId}/photos/${photo?.id}`, { responseType: 'arraybuffer' });
  expect(download.data).toEqual(original?.bytes);
});

test('5. a photo whose bytes are altered shows a mismatch and a retake prompt', async ({ page, api, account }) => {
  await api.setFaults({ alterBytes: true });
  await page.goto('/');
  const fileId = await createFile(page, { title: TITLE });

  await takePhotos(page, 1);
  await tapButton(page, 'Close');

  await expect(getButton(page, 'Electricity meter, Mismatch')).toBeVisible();
  await expect(getButton(page, 'Retake')).toBeVisible();
  expect((await getServerFile(account, fileId)).photos).toEqual([]);
});

test('6. buying Home seals a ready home file', async ({ page, account }) => {
  await page.goto('/');
  const fileId = await createReadyFile(page, { title: TITLE });

  await tapButton(page, 'Seal file');
  await tapButton(page, 'Pay 4.99 € and seal');

  await expect(page.getByRole('heading', { name: 'Sealed' })).toBeVisible();
  const { status, sealedAt } = await getServerFile(account, fileId);
  expect(status).toBe('sealed');
  await expect(getText(page, new RegExp(`${sealedAt?.slice(11, 19)} UTC$`))).toBeVisible();
  expect(await listServerCredits(account)).toMatchObject([
    { kind: 'home', state: 'consumed', consumedByFileId: fileId },
  ]);
});

test('7. a sealed file cannot be edited in the app or through the API', async ({ page, account }) => {
  await page.goto('/');
  const fileId = await createReadyFile(page, { title: TITLE });

  await payAndSeal(page);

  await expect(getButton(page, 'Edit title')).toBeDisabled();
  await tapButton(page, /^Electricity meter/);
  await expect(getButton(page, 'Delete photo')).toBeDisabled();
  const update = await account.client.patch(`/files/${fileId}`, { title: 'Changed' }, { validateStatus: null });
  expect(update).toMatchObject({ status: 409, data: { reason: 'file_sealed' } });
});

test('8. the 3-pack gives three credits, and sealing a vehicle leaves two', async ({ page, account }) => {
  await page.goto('/');
  await tapButton(page, '0 credits');
  await page.getByRole('radio', { name: /^3-pack/ }).click();
  await tapButton(page, 'Buy for 9.99 €');
  await expect(getText(page, 'Purchase complete')).toBeVisible();
  await page.goto('/');
  await expect(getButton(page, '3 credits')).toBeVisible();

  await createReadyFile(page, { title: 'Rental car pick-up', type: 'Vehicle' });
  await tapButton(page, 'Seal file');
  await tapButton(page, 'Use credit');
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');

  await expect(getButton(page, '2 credits')).toBeVisible();
  expect((await listServerCredits(account)).filter((credit) => credit.state === 'available')).toHaveLength(2);
});

test('9. the PDF holds every photo, each hash, the seal and the disclosure page', async ({ page, account }) => {
  await page.goto('/');
  const fileId = await createReadyFile(page, { title: TITLE });
  await payAndSeal(page);

  await tapButton(page, 'View/Share PDF');
  await expect(getText(page, /^PDF report · \d+ pages$/)).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Save')]);

  const pages = readPdf(await readFile(await download.path()));
  const { photos, manifestHash, sealedAt } = await getServerFile(account, fileId);
  const photoPages = pages.filter(({ text }) => photos.some((photo) => text.includes(photo.sha256)));
  expect(photoPages.reduce((sum, { imageCount }) => sum + imageCount, 0)).toBe(2);
  for (const photo of photos) expect(pages.map(({ text }) => text).join()).toContain(photo.sha256);
  expect(pages[0]?.text).toContain(manifestHash);
  expect(pages[0]?.text).toContain(`${sealedAt?.slice(11, 19)} UTC`);
  expect(pages.at(-1)?.text).toContain('It does not prove');
});

test('10. a declined payment shows an error, adds no credit and leaves the file ready', async ({
  page,
  api,
  account,
}) => {
  await page.goto('/');
  const fileId = await createReadyFile(page, { title: TITLE });
  await api.setFaults({ paymentResult: 'declined' });

  await tapButton(page, 'Seal file');
  await tapButton(page, 'Pay 4.99 € and seal');

  await expect(getText(page, 'Payment declined')).toBeVisible();
  expect(await listServerCredits(account)).toEqual([]);
  expect((await getServerFile(account, fileId)).status).toBe('ready');
});

test('11. deleting the account signs out and leaves nothing on the server', async ({ page, api, account }) => {
  await page.goto('/');
  await createReadyFile(page, { title: TITLE });
  await payAndSeal(page);
  await tapButton(page, 'Back');
  await createReadyFile(page, { title: 'Rental car pick-up', type: 'Vehicle' });
  await tapButton(page, 'Back');
  expect((await api.getUsage(account.user.id)).objectCount).toBeGreaterThanOrEqual(4);

  await openTab(page, 'Settings');
  await tapButton(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await tapButton(page, 'Delete account');

  await expect(getButton(page, 'Send code')).toBeVisible();
  await api.runMaintenance();
  expect(await api.getUsage(account.user.id)).toEqual({ rowCount: 0, objectCount: 0 });
});

test('12. with location denied by the system, capture works without coordinates', async ({
  page,
  context,
  account,
}) => {
  await context.grantPermissions([]);
  await context.setGeolocation(POSITION);
  await page.goto('/');

  const fileId = await createFile(page, { title: TITLE, locationAnswer: 'Attach location' });
  await takePhotos(page, 1);
  await skipRemainingItems(page);

  await expect(getText(page, 'Ready, but not sealed yet')).toBeVisible();
  expect(await getServerFile(account, fileId)).toMatchObject({ locationEnabled: false, photos: [{ location: null }] });
});
