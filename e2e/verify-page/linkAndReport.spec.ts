import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { buildLink, changeOneByte, createEvidence, expect, readScene, test } from './fixtures';

async function revokeAllKeys(page: Page): Promise<void> {
  await page.route('**/seal-keys', async (route) => {
    const keys: object[] = await (await route.fetch()).json();
    await route.fulfill({ json: keys.map((key) => ({ ...key, revokedAt: '2027-02-01T00:00:00.000Z' })) });
  });
}

test('the link alone gets a neutral result and asks for the PDF', async ({ page, verifyPage, evidence }) => {
  await page.goto(evidence.link);

  await expect(verifyPage.verdict).toHaveText('Seal is genuine');
  await expect(verifyPage.greenCheck).toHaveCount(0);
  await expect(page.getByRole('status')).toContainText('choose the PDF');
  await expect(page.getByText(evidence.seal.manifestHash)).toBeVisible();
  await verifyPage.expectChecks('Confirmed', 'Not checked', 'Not checked');
});

test('a link with a changed timestamp is invalid', async ({ page, api, verifyPage, evidence: { seal } }) => {
  const statement = seal.statement.replace(seal.serverTimestamp, '2020-01-01T00:00:00.000Z');

  await page.goto(buildLink(api.url, statement, seal.signature));

  await expect(verifyPage.verdict).toHaveText('Invalid seal');
  await expect(page.getByText('2020')).toHaveCount(0);
});

test('a link that was cut short is not a Handseal code', async ({ page, verifyPage, evidence }) => {
  await page.goto(evidence.link.slice(0, 200));

  await expect(verifyPage.verdict).toHaveText('Not a Handseal code');
});

test('the link with its own PDF is valid', async ({ page, verifyPage, evidence }) => {
  await page.goto(evidence.link);

  await verifyPage.chooseFile('report.pdf', evidence.report);

  await expect(verifyPage.verdict).toHaveText('Valid report');
  await verifyPage.expectChecks('Confirmed', 'Confirmed', 'Not checked');
});

test('an edited PDF with a genuine code gets no green check', async ({ page, verifyPage, evidence }) => {
  await page.goto(evidence.link);

  await verifyPage.chooseFile('report.pdf', changeOneByte(evidence.report));

  await expect(verifyPage.verdict).toHaveText('PDF not recognised');
  await expect(page.getByRole('status')).toContainText('Ask the sender for the evidence archive');
  await expect(verifyPage.greenCheck).toHaveCount(0);
});

test('the link with another file’s PDF gets no green check', async ({ page, verifyPage, evidence, otherEvidence }) => {
  await page.goto(evidence.link);

  await verifyPage.chooseFile('report.pdf', otherEvidence.report);

  await expect(verifyPage.verdict).toHaveText('A different seal');
  await expect(verifyPage.greenCheck).toHaveCount(0);
});

test('a PDF whose seal shares only its id with the link is a different seal', async ({
  page,
  verifyPage,
  evidence,
}) => {
  await page.route('**/reports/*', async (route) => {
    const record: { seal: object } = await (await route.fetch()).json();
    await route.fulfill({ json: { ...record, seal: { ...record.seal, manifestHash: '0'.repeat(64) } } });
  });
  await page.goto(evidence.link);

  await verifyPage.chooseFile('report.pdf', evidence.report);

  await expect(verifyPage.verdict).toHaveText('A different seal');
});

test('the link and the archive still verify after the account is deleted', async ({ page, api, verifyPage }) => {
  const { account, link, archive } = await createEvidence(api);
  await account.client.delete('/account');

  await page.goto(link);
  await expect(verifyPage.verdict).toHaveText('Seal is genuine');
  await verifyPage.chooseFile('evidence.zip', archive);
  await expect(verifyPage.verdict).toHaveText('Valid archive');
});

test('a revoked key confirms neither link nor archive', async ({ page, verifyPage, evidence }) => {
  await revokeAllKeys(page);

  await page.goto(evidence.link);
  await expect(verifyPage.verdict).toHaveText('Seal cannot be confirmed');
  await verifyPage.chooseFile('evidence.zip', evidence.archive);
  await expect(page.getByRole('status')).toContainText('evidence.zip');
  await expect(verifyPage.verdict).toHaveText('Seal cannot be confirmed');
});

test('a revoked key does not confirm a PDF', async ({ page, verifyPage, evidence }) => {
  await page.route('**/reports/*', async (route) => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), result: 'revoked_key' } });
  });

  await verifyPage.chooseFile('report.pdf', evidence.report);

  await expect(verifyPage.verdict).toHaveText('Seal cannot be confirmed');
});

test('a file that is neither PDF nor archive cannot be read', async ({ verifyPage }) => {
  await verifyPage.chooseFile('kitchen.jpg', readScene('kitchen'));

  await expect(verifyPage.verdict).toHaveText('File cannot be read');
});

test('a check that could not reach the server can be repeated', async ({ page, verifyPage, evidence }) => {
  await page.route('**/reports/*', (route) => route.abort(), { times: 1 });
  await verifyPage.chooseFile('report.pdf', evidence.report);
  await expect(verifyPage.verdict).toHaveText('No connection');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(verifyPage.verdict).toHaveText('Valid report');
});

test('the page requests nothing from another origin', async ({ page, api, verifyPage, evidence }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto(evidence.link);

  await expect(verifyPage.verdict).toHaveText('Seal is genuine');
  expect([...origins]).toEqual([api.url]);
});

for (const [language, verdict] of [
  ['FR', 'Sceau authentique'],
  ['DE', 'Siegel ist echt'],
] as const) {
  test(`switching to ${language} keeps the seal`, async ({ page, verifyPage, evidence }) => {
    await page.goto(evidence.link);

    await page.getByRole('link', { name: language, exact: true }).click();

    await expect(verifyPage.verdict).toHaveText(verdict);
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a checked archive has no accessibility violation in ${colorScheme} mode`, async ({
    page,
    verifyPage,
    evidence,
  }) => {
    await page.emulateMedia({ colorScheme });
    await verifyPage.chooseFile('evidence.zip', evidence.archive);
    await expect(verifyPage.verdict).toHaveText('Valid archive');

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}
