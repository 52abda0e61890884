import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createSealedReport, editPdf } from '../tests/support/sealedReport';
import { expect, test } from './support/fixtures';

async function readVerificationLink(pdf: Buffer): Promise<string> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const annotations: { url?: string }[] = await (await document.getPage(1)).getAnnotations();
  const link = annotations.find(({ url }) => url?.includes('/verify#'))?.url;
  if (!link) throw new Error('The first page of the PDF has no verification link.');
  return link;
}

async function pickPdf(page: Page, buttonName: string, pdf: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: 'report.pdf', mimeType: 'application/pdf', buffer: pdf });
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test.describe('in the Verify tab', () => {
  test.beforeEach(async ({ page, api, device }) => {
    await device.storeSession(await api.signIn());
    await page.goto('/');
    await page.getByRole('tab', { name: 'Verify' }).click();
  });

  test('a report’s code confirms the seal, and its PDF the pages', async ({ page, api, device }) => {
    const { pdf } = await createSealedReport(api);

    await device.setSwitch('scannedText', await readVerificationLink(pdf));
    await expect(getHeading(page, 'Seal is genuine')).toBeVisible();
    await pickPdf(page, 'Check the PDF', pdf);

    await expect(getHeading(page, 'Valid report')).toBeVisible();
  });

  test('a PDF is valid without a scan', async ({ page, api }) => {
    const { pdf } = await createSealedReport(api);

    await pickPdf(page, 'Check a PDF', pdf);

    await expect(getHeading(page, 'Valid report')).toBeVisible();
  });

  test('an edited PDF with a genuine code is not valid', async ({ page, api, device }) => {
    const editedPdf = editPdf((await createSealedReport(api)).pdf);
    await device.setSwitch('scannedText', await readVerificationLink(editedPdf));

    await pickPdf(page, 'Check the PDF', editedPdf);

    await expect(getHeading(page, 'PDF not recognised')).toBeVisible();
    await expect(page.getByText('Confirmed', { exact: true })).toHaveCount(0);
  });
});

test('a link still verifies after its owner’s account is deleted', async ({ page, api }) => {
  const { owner, linkPath } = await createSealedReport(api);
  await owner.client.delete('/account');

  await page.goto(linkPath);

  await expect(getHeading(page, 'Seal is genuine')).toBeVisible();
});

test('a scanned address is never requested', async ({ page, api, device, baseURL }) => {
  const { linkPath } = await createSealedReport(api);
  const requestedOrigins = new Set<string>();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Verify a report' }).click();

  await device.setSwitch('scannedText', `https://other.invalid${linkPath}`);

  await expect(getHeading(page, 'Seal is genuine')).toBeVisible();
  expect(requestedOrigins).toEqual(new Set([baseURL, api.url]));
});

test('the verdict has no accessibility violation', async ({ page, api }) => {
  await page.goto((await createSealedReport(api)).linkPath);
  await expect(getHeading(page, 'Seal is genuine')).toBeVisible();

  const { violations } = await new AxeBuilder({ page }).analyze();

  expect(violations).toEqual([]);
});
