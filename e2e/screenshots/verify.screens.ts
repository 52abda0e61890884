import type { Page } from '@playwright/test';

import { createSealedReport, editPdf } from '../../tests/support/sealedReport';
import { tapButton } from '../support/appSteps';
import { selectOption } from '../support/recordSteps';
import { test } from './fixtures';

async function pickPdf(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, buttonName)]);
  await chooser.setFiles({ name: 'report.pdf', mimeType: 'application/pdf', buffer });
}

test.beforeEach(({ account }) => void account);

test('the scanner', async ({ page, device, t, saveScreen }) => {
  await device.setSwitch('cameraPermission', 'undetermined');
  await page.goto('/scanner');
  await saveScreen('scanner-permission', t('verify.scanner.permissionNeeded'));
  await tapButton(page, t('verify.scan'));
  await saveScreen('scanner', t('verify.scanner.hint'));
  await device.setSwitch('scannedText', 'A restaurant menu');
  await saveScreen('verdict-not-a-code', t('verify.verdicts.notACode.title'));
  await tapButton(page, t('verify.scanAgain'));
  await saveScreen('scanner-repeated', t('verify.scanner.repeatedHint'));

  await device.setSwitch('scannedText', null);
  await device.setSwitch('isCameraBroken', true);
  await page.goto('/scan');
  await saveScreen('scanner-camera-error', t('verify.scanner.cameraError'));
  await device.setSwitch('cameraPermission', 'denied');
  await page.goto('/scanner');
  await saveScreen('scanner-denied', t('verify.scanner.permissionDenied'));
});

test('verdicts', async ({ page, api, t, saveScreen }) => {
  const [report, otherReport] = await Promise.all([createSealedReport(api), createSealedReport(api)]);
  await page.goto(report.linkPath);
  await saveScreen('verdict-genuine', t('verify.verdicts.genuineLink.title'));
  await pickPdf(page, t('verify.checkReportPdf'), otherReport.pdf);
  await saveScreen('verdict-other-seal', t('verify.verdicts.otherSeal.title'));
  await pickPdf(page, t('verify.checkAnotherPdf'), editPdf(report.pdf));
  await saveScreen('verdict-unknown', t('verify.verdicts.unknownReport.title'));
  await pickPdf(page, t('verify.checkAnotherPdf'), report.pdf);
  await saveScreen('verdict-valid', t('verify.verdicts.validReport.title'));
  await selectOption(page, t('verify.segments.details'));
  await saveScreen('verdict-details', t('verify.seal.keyId'));

  await page.goto('/verify');
  await saveScreen('verdict-no-input', t('verify.verdicts.noInput.title'));
  await page.goto('/scanner');
  await page.goto(`${report.linkPath.slice(0, -8)}AAAAAAAA`);
  await saveScreen('verdict-invalid', t('verify.verdicts.invalidSeal.title'));
});

test('a check that does not confirm the seal', async ({ page, api, network, t, saveScreen }) => {
  const { linkPath } = await createSealedReport(api);
  await network.refuse('POST /seals/verify', 503, 'service_unavailable');
  const releaseRequest = await network.stall('POST /seals/verify');
  await page.goto(linkPath);
  await saveScreen('verdict-checking', t('verify.checking'));
  releaseRequest();
  await saveScreen('verdict-server-error', t('verify.verdicts.serverError.title'));
  await network.intercept('POST /seals/verify', (route) => route.abort());
  await tapButton(page, t('common.retry'));
  await saveScreen('verdict-offline', t('verify.verdicts.offline.title'));
  await network.override('POST /seals/verify', { result: 'revoked_key' });
  await tapButton(page, t('common.retry'));
  await saveScreen('verdict-revoked-key', t('verify.verdicts.revokedKey.title'));
});
