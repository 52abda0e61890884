import { CAR_FILE, CAR_PICK_UP } from '../../dev/demo/handovers';
import { getButton, tapButton } from '../support/appSteps';
import { test } from './fixtures';
import { openOnlyFile, SHORT_PICK_UP } from './steps';

const SLOW_BYTES_PER_SECOND = 40_000;

test('a report and its export', async ({ page, demoApi, device, network, t, saveScreen }) => {
  await demoApi.buyProduct('vehicle');
  await openOnlyFile(device, await demoApi.sealFile(await demoApi.recordHandover(CAR_FILE, CAR_PICK_UP)));
  await network.refuse('GET /files/*/pdf', 503, 'service_unavailable');
  const releaseReport = await network.stall('GET /files/*/pdf');
  await tapButton(page, t('fileDetail.viewReport'));
  await saveScreen('report-preparing', t('report.preparing'));
  releaseReport();
  await saveScreen('report-failed', t('report.failedTitle'));
  await network.clearFaults();
  await device.setOffline(true);
  await tapButton(page, t('common.retry'));
  await saveScreen('report-offline', t('report.offline.message'));
  await device.setOffline(false);
  await page.frameLocator('iframe').locator('.textLayer span').first().waitFor();
  await saveScreen('report', t('common.share'));

  await tapButton(page, t('common.share'));
  await saveScreen('export', t('report.export.privacy'));
  await network.refuse('GET /files/*/archive', 503, 'service_unavailable');
  const releaseArchive = await network.stall('GET /files/*/archive');
  await tapButton(page, t('report.export.zip.save'));
  await saveScreen('export-preparing', t('report.export.preparing'));
  releaseArchive();
  await saveScreen('export-failed', t('report.export.failed'));
  await network.clearFaults();
  await network.limitThroughput(SLOW_BYTES_PER_SECOND);
  await tapButton(page, t('report.export.zip.save'));
  await page.getByRole('progressbar', { name: t('report.export.zip.title') }).waitFor();
  await saveScreen('export-progress', t('report.export.cancel'));
  await tapButton(page, t('report.export.cancel'));
  await getButton(page, t('report.export.zip.save')).waitFor();
});

test('a report that cannot be shown', async ({ page, demoApi, network, t, saveScreen }) => {
  const file = await demoApi.recordHandover(CAR_FILE, SHORT_PICK_UP);
  await page.goto(`/files/${file.id}/report`);
  await saveScreen('report-not-sealed', t('report.notSealed.title'));

  await network.intercept('GET /files/*/pdf', (route) => route.fulfill({ body: 'not a PDF' }));
  await demoApi.buyProduct('vehicle');
  await demoApi.sealFile(file);
  await saveScreen('report-unreadable', t('report.unreadable.title'));
  await page.goto(`/files/${file.id}/acknowledge`);
  await saveScreen('acknowledge-none', t('acknowledgement.list.noneSealedTitle'));
});
