import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FileDetail } from '@/api/generated/types.gen';

import type { Handover } from '../../dev/demo/demoApi';
import { CAR_PICK_UP } from '../../dev/demo/handovers';
import { getText, tapButton } from '../support/appSteps';
import type { Device } from '../support/device';
import { expect } from '../support/fixtures';

const SHORT_PICK_UP_KEYS: (string | null)[] = ['vehicle.front', 'vehicle.wheels', 'dashboard.odometer'];

/** Makes a ready file of four photos, for a state that does not need more. */
export const SHORT_PICK_UP: Handover = {
  daysAgo: 1,
  getItemRecord: (item) =>
    SHORT_PICK_UP_KEYS.includes(item.templateKey) ? CAR_PICK_UP.getItemRecord(item) : { skipReason: 'No access' },
};

/** Returns the stand-in store's text for a price. */
export function formatPrice(euros: string, locale: string | undefined): string {
  return `${locale?.startsWith('en') ? euros : euros.replace('.', ',')} €`;
}

/** Goes to the Capture of a new file, and returns that file's route. */
export async function createHomeFile(page: Page, t: TFunction): Promise<string> {
  await page.goto('/new-file');
  await tapButton(page, t('newFile.create'));
  await tapButton(page, t('newFile.location.decline'));
  await page.waitForURL(/\/capture/);
  return new URL(page.url()).pathname.replace('/capture', '');
}

/** Opens Files, and waits until the app holds `files`, which are all of the account's, with their thumbnails. */
export async function pullFiles(device: Device, files: Pick<FileDetail, 'photoCount'>[]): Promise<void> {
  const photoCount = files.reduce((sum, file) => sum + file.photoCount, 0);
  await device.page.goto('/');
  await expect.poll(async () => (await device.readStoredFiles('-thumbnail')).length).toBe(photoCount);
}

/** Goes to the File detail of the account's only file. */
export async function openOnlyFile(device: Device, file: FileDetail): Promise<void> {
  await pullFiles(device, [file]);
  await getText(device.page, file.title).click();
}

export async function closeSheet(page: Page, t: TFunction): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: t('common.close'), exact: true }).click();
  await expect(sheet).toBeHidden();
}

export async function scrollToText(page: Page, text: string): Promise<void> {
  await getText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Accepts the logged errors that match `pattern`, because a fault caused them on purpose. */
export function acceptConsoleErrors(consoleErrors: string[], pattern: RegExp): void {
  const otherErrors = consoleErrors.filter((error) => !pattern.test(error));
  consoleErrors.splice(0, Infinity, ...otherErrors);
}
