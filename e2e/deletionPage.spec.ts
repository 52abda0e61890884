import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { StandInApi } from '../dev/server/standInApi';
import { tapButton } from './support/appSteps';
import { expect, test } from './support/fixtures';

async function requestCode(page: Page, api: StandInApi, email: string): Promise<void> {
  await page.goto(`${api.url}/delete-account`);
  await page.getByLabel('Your account’s e-mail address').fill(email);
  await tapButton(page, 'Send code');
}

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('6-digit code').fill(code);
  await tapButton(page, 'Delete account for good');
}

test('the code deletes the account', async ({ page, api }) => {
  const { user } = await api.signIn();
  await requestCode(page, api, ` ${user.email.toUpperCase()} `);
  await page.getByText(/has an account, we sent it/).waitFor();

  await submitCode(page, await api.getSignInCode(user.email));

  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeFocused();
  expect(await api.getUsage(user.id)).toEqual({ rowCount: 0, objectCount: 0 });
});

test('a wrong code is reported', async ({ page, api }) => {
  await requestCode(page, api, (await api.signIn()).user.email);

  await submitCode(page, '12345');

  await expect(page.getByRole('alert')).toHaveText(/^That code is wrong/);
});

test('an address without an account also reaches the code step', async ({ page, api }) => {
  await requestCode(page, api, 'nobody@example.com');

  await expect(page.getByText(/^If nobody@example.com has an account/)).toBeVisible();
});

test('a malformed address is reported', async ({ page, api }) => {
  await requestCode(page, api, 'nobody');

  await expect(page.getByRole('alert')).toHaveText(/^Enter an e-mail address/);
});

test('a request without a response is reported', async ({ page, api }) => {
  await page.route('**/account/deletion/code', (route) => route.abort());

  await requestCode(page, api, 'nobody@example.com');

  await expect(page.getByRole('alert')).toHaveText(/^Handseal did not answer/);
});

test("the e-mail is in the page's language", async ({ page, api }) => {
  const { user } = await api.signIn();
  await page.goto(`${api.url}/delete-account`);
  await page.getByRole('link', { name: 'DE', exact: true }).click();

  await page.getByLabel('E-Mail-Adresse Ihres Kontos').fill(user.email);
  await tapButton(page, 'Code senden');

  await expect.poll(async () => (await api.listMail(user.email))[0]?.subject).toMatch(/löscht Ihr Handseal-Konto/);
});

test('the page requests no other origin', async ({ page, api }) => {
  const requestedOrigins = new Set<string>();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

  await requestCode(page, api, 'origin@example.com');
  await page.getByLabel('6-digit code').waitFor();

  expect(requestedOrigins).toEqual(new Set([api.url]));
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the code step has no accessibility violation in ${colorScheme} mode`, async ({ page, api }) => {
    await page.emulateMedia({ colorScheme });
    await requestCode(page, api, `${colorScheme}@example.com`);
    await submitCode(page, '12345');
    await page.getByText(/^That code is wrong/).waitFor();

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}
