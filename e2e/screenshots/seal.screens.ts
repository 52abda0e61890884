import { createDemoApi } from '../../dev/demo/demoApi';
import { CAR_FILE, CAR_PICK_UP } from '../../dev/demo/handovers';
import { createSealedReport, editPdf } from '../../tests/support/sealedReport';
import { getText, openTab, tapButton } from '../support/appSteps';
import { test } from './fixtures';

test('a draft and its record', async ({ page, demoFiles: { draft, ready }, t, saveScreen }) => {
  await page.goto(`/files/${draft.id}`);
  await saveScreen('file-draft', t('seal.title'));
  await tapButton(page, t('fileDetail.menu.open'));
  await saveScreen('file-menu', t('fileDetail.menu.deleteFile'));
  await page.goto(`/files/${draft.id}/photos/${draft.photos[0]?.id}`);
  await saveScreen('photo', t('fileDetail.upload.verified'));

  await page.goto(`/files/${ready.id}`);
  await saveScreen('file-ready', t('fileDetail.ready.title'));
  await page.goto(`/files/${ready.id}/details`);
  await saveScreen('details', t('record.details.introduction'));
  await page.goto(`/files/${ready.id}/acknowledge`);
  await saveScreen('acknowledge', t('acknowledgement.list.handOver'));
  await tapButton(page, t('acknowledgement.list.handOver'));
  await saveScreen('acknowledge-review', t('acknowledgement.review.introduction'));
  await tapButton(page, t('acknowledgement.review.continue'));
  await page.getByRole('textbox').first().fill('Rental desk');
  await page.getByRole('radio', { name: t('record.roles.lender'), exact: true }).click();
  await page.getByRole('radio', { name: t('acknowledgement.outcomes.agrees'), exact: true }).click();
  await saveScreen('acknowledge-answer', t('acknowledgement.form.continue'));
  await tapButton(page, t('acknowledgement.form.continue'));
  await saveScreen('acknowledge-signature', t('acknowledgement.signature.prompt'));

  await page.goto(`/files/${ready.id}/seal`);
  await saveScreen('seal-credit', t('seal.useCredit'));
  await tapButton(page, t('seal.useCredit'));
  await saveScreen('seal-success', t('seal.sendReport'));
});

test('a sealed pair', async ({ page, demoFiles: { moveIn, moveOut }, t, saveScreen }) => {
  await page.goto(`/files/${moveIn.id}`);
  await saveScreen('file-sealed', t('fileDetail.viewReport'));
  await tapButton(page, t('fileDetail.viewReport'));
  await page.frameLocator('iframe').locator('.textLayer span').first().waitFor();
  await saveScreen('report', t('common.share'));
  await tapButton(page, t('common.share'));
  await saveScreen('export', t('report.export.privacy'));
  await page.goto(`/files/${moveIn.id}/acknowledge`);
  await saveScreen('acknowledge-sealed', t('acknowledgement.list.identityNote'));

  await page.goto(`/files/${moveOut.id}/compare`);
  await saveScreen('compare', t('compare.title'));
  await page.goto(`/files/${moveOut.id}`);
  await tapButton(page, t('record.followUp.start.move_in'));
  await saveScreen('follow-up', t('record.linkedFile.create'));
  await tapButton(page, t('record.linkedFile.create'));
  await tapButton(page, t('newFile.location.decline'));
  await saveScreen('capture-baseline', t('capture.baseline.overlay'));
});

test('buying a credit', async ({ page, api, account, device, locale, t, saveScreen }) => {
  const file = await createDemoApi(account).recordHandover(CAR_FILE, CAR_PICK_UP);
  await page.goto('/');
  await getText(page, file.title).click();
  await tapButton(page, t('seal.title'));
  const payLabel = t('seal.payAndSeal', { price: locale?.startsWith('en') ? '2.99 €' : '2,99 €' });
  await saveScreen('seal-buy', payLabel);

  await api.setFaults({ paymentResult: 'declined' });
  await tapButton(page, payLabel);
  await saveScreen('seal-declined', t('seal.declined.title'));
  await api.setFaults({ paymentResult: 'pending' });
  await tapButton(page, t('common.retry'));
  await saveScreen('seal-pending', t('seal.pending.title'));
  await device.setOffline(true);
  await saveScreen('seal-offline', t('seal.offline.message'));
});

test('verifying', async ({ page, api, account, device, t, saveScreen }) => {
  const report = await createSealedReport(api);
  async function pickPdf(label: string, buffer: Buffer): Promise<void> {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, label)]);
    await chooser.setFiles({ name: 'report.pdf', mimeType: 'application/pdf', buffer });
  }
  await device.storeSession(account);
  await page.goto('/');
  await openTab(page, t('verify.title'));
  await saveScreen('scanner', t('verify.scanner.hint'));

  await page.goto(report.linkPath);
  await saveScreen('verdict-genuine', t('verify.verdicts.genuineLink.title'));
  await pickPdf(t('verify.checkReportPdf'), report.pdf);
  await saveScreen('verdict-valid', t('verify.verdicts.validReport.title'));
  await page.goto('/scanner');
  await pickPdf(t('verify.checkPdf'), editPdf(report.pdf));
  await saveScreen('verdict-unknown', t('verify.verdicts.unknownReport.title'));
  await page.goto(`${report.linkPath.slice(0, -8)}AAAAAAAA`);
  await saveScreen('verdict-invalid', t('verify.verdicts.invalidSeal.title'));
});
