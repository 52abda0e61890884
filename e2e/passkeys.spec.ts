import type { Page } from '@playwright/test';

import { confirmDialog, createReadyFile, getButton, getText, openTab, payAndSeal, tapButton } from './support/appSteps';
import { addAuthenticator, type VirtualAuthenticator } from './support/authenticator';
import { expect, test as base } from './support/fixtures';

const SIGN_IN_LABEL = 'Sign in with a passkey';
const REMOVE_LABEL = /^Remove Passkey, added/;
// Playwright answers it, so nothing listens there.
const OTHER_ORIGIN_URL = 'http://localhost:8799/';
const INVALID_PASSKEY = { status: 400, data: { reason: 'invalid_passkey' } };

const test = base.extend<{ authenticator: VirtualAuthenticator }>({
  authenticator: [async ({ page }, use) => use(await addAuthenticator(page)), { auto: true }],
});

async function addPasskey(page: Page): Promise<void> {
  await page.goto('/settings');
  await tapButton(page, 'Passkeys');
  await tapButton(page, 'Add a passkey');
  await expect(getButton(page, REMOVE_LABEL)).toBeVisible();
}

/** Starts on the Passkeys screen. */
async function signOut(page: Page): Promise<void> {
  await tapButton(page, 'Back');
  await tapButton(page, 'Sign out');
  await expect(getButton(page, SIGN_IN_LABEL)).toBeVisible();
}

/** Has the authenticator answer `options` at the page's origin, and returns the body for `POST /auth/passkey`. */
function signChallenge(page: Page, options: PublicKeyCredentialRequestOptionsJSON) {
  return page.evaluate(async (options) => {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    const credential = (await navigator.credentials.get({ publicKey })) as PublicKeyCredential;
    const { clientDataJSON, ...response } = (credential.toJSON() as AuthenticationResponseJSON).response;
    return { credentialId: credential.id, clientDataJson: clientDataJSON, ...response };
  }, options);
}

test('a passkey signs in without an address', async ({ page, account }) => {
  await addPasskey(page);
  await signOut(page);

  await tapButton(page, SIGN_IN_LABEL);

  await openTab(page, 'Settings');
  await expect(getText(page, account.user.email)).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ page, account }) => {
  await addPasskey(page);
  await tapButton(page, REMOVE_LABEL);
  await confirmDialog(page, 'Remove');
  await expect(getText(page, 'No passkeys yet')).toBeVisible();
  expect((await account.client.get('/account/passkeys')).data).toEqual([]);
  await signOut(page);

  await tapButton(page, SIGN_IN_LABEL);

  await expect(getText(page, /^This passkey was removed/)).toBeVisible();
});

test('an authenticator gets one passkey per account', async ({ page, account }) => {
  await addPasskey(page);

  await tapButton(page, 'Add a passkey');

  await expect(getText(page, /already has a passkey/)).toBeVisible();
  expect((await account.client.get('/account/passkeys')).data).toHaveLength(1);
});

test('the offer after the first seal adds a passkey', async ({ page, account }) => {
  await page.goto('/');
  await createReadyFile(page, { title: 'Flat 3B move-in' });
  await payAndSeal(page);

  await tapButton(page, 'Add a passkey');

  await expect(getText(page, 'Keep access to this file')).toBeHidden();
  expect((await account.client.get('/account/passkeys')).data).toHaveLength(1);
});

test('a reused challenge is refused', async ({ page, account: { client } }) => {
  await addPasskey(page);
  const { data: options } = await client.post('/auth/passkey/options');
  await client.post('/auth/passkey', await signChallenge(page, options));

  const repetition = client.post('/auth/passkey', await signChallenge(page, options));

  await expect(repetition).rejects.toMatchObject({ response: INVALID_PASSKEY });
});

test('an assertion from another origin is refused', async ({ page, account: { client } }) => {
  await addPasskey(page);
  const { data: options } = await client.post('/auth/passkey/options');
  // Another port of localhost has the same relying party, so the browser signs.
  await page.route(OTHER_ORIGIN_URL, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(OTHER_ORIGIN_URL);

  const signIn = client.post('/auth/passkey', await signChallenge(page, options));

  await expect(signIn).rejects.toMatchObject({ response: INVALID_PASSKEY });
});

test('an assertion without user verification is refused', async ({ page, authenticator, account: { client } }) => {
  await addPasskey(page);
  const { data: options } = await client.post('/auth/passkey/options');
  await authenticator.skipUserVerification();

  const assertion = await signChallenge(page, { ...options, userVerification: 'discouraged' });

  await expect(client.post('/auth/passkey', assertion)).rejects.toMatchObject({ response: INVALID_PASSKEY });
});
