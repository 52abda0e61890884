import { expect, type Page } from '@playwright/test';

import { answerLocationQuestion, tapButton } from './appSteps';

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Leads from a sealed file to the Capture of its follow-up file. Returns that file's id. */
export async function startFollowUp(page: Page, buttonName: string): Promise<string> {
  await tapButton(page, buttonName);
  await tapButton(page, 'Create file');
  return answerLocationQuestion(page);
}

/** Leads from Capture through the Checklist back to Capture, on the first item whose label matches. */
export async function openItem(page: Page, label: string): Promise<void> {
  await tapButton(page, 'Checklist');
  await page
    .getByRole('button', { name: new RegExp(`^${label},`) })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: label, exact: true })).toBeVisible();
}

/** Fills the details sheet of Capture's current item. `fields` maps each field's label to its text. */
export async function saveItemDetails(page: Page, fields: Record<string, string>): Promise<void> {
  await tapButton(page, 'Details');
  for (const [name, text] of Object.entries(fields)) await fillField(page, name, text);
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 90 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 120, y: 30 } });
  await pad.hover({ position: { x: 240, y: 90 } });
  await page.mouse.up();
}
