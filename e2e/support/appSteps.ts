import { expect, type Locator, type Page } from '@playwright/test';

/** Screens beneath the top one stay mounted, so queries take only what is visible. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).last().click();
}

export async function confirmDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

interface NewFileOptions {
  title: string;
  type?: 'Home' | 'Vehicle';
  bedroomCount?: number;
  locationAnswer?: 'No thanks' | 'Attach location';
}

/** Goes from Files to Capture, and returns the new file's id. */
export async function createFile(page: Page, options: NewFileOptions): Promise<string> {
  await tapButton(page, 'New file');
  await page.getByRole('radio', { name: options.type ?? 'Home', exact: true }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(options.title);
  for (let count = 1; count < (options.bedroomCount ?? 1); count++) await tapButton(page, 'Add one: Bedroom');
  await tapButton(page, 'Create');
  return answerLocationQuestion(page, options.locationAnswer);
}

/** Goes on to the new file's Capture, and returns that file's id. */
export async function answerLocationQuestion(page: Page, answer = 'No thanks'): Promise<string> {
  // The passkey offer on a sealed file has a button of the same name.
  await page.getByRole('dialog').getByRole('button', { name: answer, exact: true }).click();
  await page.waitForURL(/\/capture/);
  return new URL(page.url()).pathname.split('/')[2] ?? '';
}

/** Takes `photoCount` photos of an item that has none yet. */
export async function takePhotos(page: Page, photoCount: number): Promise<void> {
  for (let count = 1; count <= photoCount; count++) {
    await tapButton(page, 'Take photo');
    await expect(getButton(page, new RegExp(`^Show ${count} photo|did not upload`))).toBeVisible();
  }
}

/** Goes from Capture to File detail, skipping every item that has no photo. */
export async function skipRemainingItems(page: Page): Promise<void> {
  await tapButton(page, 'Checklist');
  await tapButton(page, 'Skip remaining items');
  await confirmDialog(page, 'Skip items');
  await tapButton(page, 'Review and seal');
}

/** Goes from Files to the File detail of a new file with two verified photos. */
export async function createReadyFile(page: Page, options: NewFileOptions): Promise<string> {
  const fileId = await createFile(page, options);
  await takePhotos(page, 1);
  await tapButton(page, /^Next item/);
  await takePhotos(page, 1);
  await skipRemainingItems(page);
  await expect(getText(page, 'Ready, but not sealed yet')).toBeVisible();
  return fileId;
}

/** Goes from File detail through a purchase and the seal, back to File detail. */
export async function payAndSeal(page: Page): Promise<void> {
  await tapButton(page, 'Seal file');
  await tapButton(page, /^Pay .* and seal$/);
  await tapButton(page, 'Done');
  await expect(getButton(page, 'View/Share PDF')).toBeVisible();
}
