import { MAX_ACKNOWLEDGEMENT_COUNT, MAX_TEXT_LENGTHS } from '@/inspection/limits';

import { CAR_FILE } from '../../dev/demo/handovers';
import { confirmDialog, getText, tapButton } from '../support/appSteps';
import { fillField, selectOption } from '../support/recordSteps';
import { test } from './fixtures';
import { pullFiles, scrollToText, SHORT_PICK_UP } from './steps';

const ABSENT_WITNESS = {
  name: 'Alex Example',
  role: 'witness',
  outcome: 'absent',
  remarks: null,
  signatureSvgPath: null,
} as const;

const FULL_PAD_POINT_COUNT = MAX_TEXT_LENGTHS.signatureSvgPath / ' L10 10'.length;

/** Runs in the page, because `page.mouse` takes a frame for each point. It continues the mouse's current stroke. */
function dispatchScribble(pad: Element, pointCount: number): void {
  const { x, y, width, height } = pad.getBoundingClientRect();
  for (let index = 0; index < pointCount; index++) {
    const clientX = x + width * (0.5 + 0.4 * Math.sin(index / 7));
    const clientY = y + height * (0.4 + 0.3 * Math.cos(index / 3));
    pad.dispatchEvent(
      new PointerEvent('pointermove', { pointerId: 1, pointerType: 'mouse', buttons: 1, clientX, clientY }),
    );
  }
}

test('the other party signs', async ({ page, demoApi, device, t, saveScreen }) => {
  const file = await demoApi.recordHandover(CAR_FILE, SHORT_PICK_UP);
  await pullFiles(device, [file]);
  await page.goto(`/files/${file.id}/acknowledge`);
  await saveScreen('acknowledge', t('acknowledgement.list.handOver'));
  await tapButton(page, t('acknowledgement.list.handOver'));
  await saveScreen('acknowledge-review', t('acknowledgement.review.introduction'));
  const label = t('templates.items.vehicle.front.label');
  await tapButton(page, t('acknowledgement.review.enlarge', { number: 1, label, zone: 'Exterior' }));
  await saveScreen('acknowledge-photo', t('fileDetail.photo.next'));
  await tapButton(page, t('common.close'));

  await tapButton(page, t('acknowledgement.review.continue'));
  await tapButton(page, t('acknowledgement.form.continue'));
  await saveScreen('acknowledge-answer-invalid', t('acknowledgement.form.outcomeRequired'));
  await tapButton(page, 'Example Car Hire');
  await selectOption(page, t('acknowledgement.outcomes.agrees_with_remarks'));
  await fillField(page, t('acknowledgement.form.remarks'), 'The kerb marks were there before.');
  await saveScreen('acknowledge-answer', t('acknowledgement.form.continue'));

  await tapButton(page, t('acknowledgement.form.continue'));
  await saveScreen('acknowledge-signature', t('acknowledgement.signature.prompt'));
  await tapButton(page, t('acknowledgement.signature.save'));
  await saveScreen('acknowledge-signature-missing', t('acknowledgement.signature.required'));
  await tapButton(page, t('acknowledgement.signature.skip.action'));
  await saveScreen('acknowledge-cannot-sign', t('acknowledgement.signature.skip.title'));
  await confirmDialog(page, t('common.cancel'));
  const pad = page.getByRole('img', { name: t('acknowledgement.signature.pad') });
  await pad.hover({ position: { x: 40, y: 90 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 120, y: 30 } });
  await pad.hover({ position: { x: 240, y: 90 } });
  await page.mouse.up();
  await saveScreen('acknowledge-signed', t('acknowledgement.signature.clear'));
  await tapButton(page, t('acknowledgement.signature.save'));
  await saveScreen('acknowledge-hand-back', t('acknowledgement.handBack.title'));
  await tapButton(page, t('acknowledgement.handBack.action'));
  await saveScreen('acknowledge-list', t('acknowledgement.list.editWarning'));
  await page.goto(`/files/${file.id}/capture`);
  await tapButton(page, t('capture.shutter'));
  await saveScreen('capture-acknowledged', t('errors.acknowledgedEdit.confirm'));
});

test('a full signature pad', async ({ page, demoApi, t, saveScreen }) => {
  const file = await demoApi.recordHandover(CAR_FILE, SHORT_PICK_UP);
  await page.goto(`/files/${file.id}/acknowledge`);
  await tapButton(page, t('acknowledgement.list.handOver'));
  await tapButton(page, t('acknowledgement.review.continue'));
  await tapButton(page, 'Example Car Hire');
  await selectOption(page, t('acknowledgement.outcomes.agrees'));
  await tapButton(page, t('acknowledgement.form.continue'));

  const pad = page.getByRole('img', { name: t('acknowledgement.signature.pad') });
  await pad.hover();
  await page.mouse.down();
  await pad.evaluate(dispatchScribble, FULL_PAD_POINT_COUNT);
  await page.mouse.up();
  await saveScreen('acknowledge-signature-full', t('acknowledgement.signature.full'));
});

test('leaving and removing an answer', async ({ page, demoApi, t, saveScreen }) => {
  const file = await demoApi.recordHandover(CAR_FILE, { ...SHORT_PICK_UP, acknowledgements: [ABSENT_WITNESS] });
  await page.goto(`/files/${file.id}/acknowledge`);
  await tapButton(page, t('acknowledgement.list.handOver'));
  await tapButton(page, t('common.close'));
  await saveScreen('acknowledge-leave', t('acknowledgement.leave.title'));
  await confirmDialog(page, t('common.leave'));
  await tapButton(page, t('acknowledgement.remove.label', { name: ABSENT_WITNESS.name }));
  await saveScreen('acknowledge-remove', t('acknowledgement.remove.title'));
});

test('a change on another phone', async ({ page, account, demoApi, device, t, saveScreen }) => {
  const file = await demoApi.recordHandover(CAR_FILE, { ...SHORT_PICK_UP, acknowledgements: [ABSENT_WITNESS] });
  await pullFiles(device, [file]);
  await page.goto(`/files/${file.id}/acknowledge`);
  await tapButton(page, t('acknowledgement.list.handOver'));
  await getText(page, t('acknowledgement.review.introduction')).waitFor();
  await account.client.patch(`/files/${file.id}`, { assetDescription: 'AB-123-CE, blue hatchback' });
  await saveScreen('acknowledge-changed', t('acknowledgement.changed.title'));
  await page.reload();
  await saveScreen('acknowledge-outdated', t('acknowledgement.list.outdated'));
  await page.goto(`/files/${file.id}/seal`);
  await saveScreen('seal-outdated', t('seal.checks.outdated', { count: 1 }));
});

test('the limit', async ({ page, demoApi, t, saveScreen }) => {
  const acknowledgements = Array.from({ length: MAX_ACKNOWLEDGEMENT_COUNT }, () => ABSENT_WITNESS);
  const file = await demoApi.recordHandover(CAR_FILE, { ...SHORT_PICK_UP, acknowledgements });
  await page.goto(`/files/${file.id}/acknowledge`);
  const limitText = t('acknowledgement.list.limit', { maxCount: MAX_ACKNOWLEDGEMENT_COUNT });
  await scrollToText(page, limitText);
  await saveScreen('acknowledge-limit', limitText);
});
