import { test as base, type BrowserContext, expect } from '@playwright/test';

import { createStandInApi, type StandInApi, type TestAccount } from '../../dev/server/standInApi';
import { type StandInServer, startStandInServer } from '../../tests/support/standInServer';
import { createDevice, type Device } from './device';

// Chromium itself logs each refused or failed request, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to .* failed/;

interface TestFixtures {
  /** The stand-in server's mail, faults and store. Faults are cleared after each test. */
  api: StandInApi;
  device: Device;
  /** A new account. The app is signed in to it from the first `page.goto`. */
  account: TestAccount;
  /** Opens another phone with its own storage, signed in to `account`. */
  openDevice(account: TestAccount): Promise<Device>;
  /** A test fails unless this is empty at its end. One that expects an error asserts on it and removes it. */
  consoleErrors: string[];
}

function getAppUrl(): string {
  if (!process.env.APP_URL) throw new Error('APP_URL is not set; globalSetup did not run.');
  return process.env.APP_URL;
}

function collectErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
  });
}

export const test = base.extend<TestFixtures, { server: StandInServer }>({
  server: [
    async ({}, use) => {
      const server = await startStandInServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  baseURL: process.env.APP_URL,

  async api({ server }, use, testInfo) {
    const api = createStandInApi(server.url);
    const outputOffset = server.getOutput().length;
    await use(api);
    await api.setFaults({});
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.getOutput().slice(outputOffset) });
    }
  },

  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  device: [async ({ page, api }, use) => use(await createDevice(page, getAppUrl(), api.url)), { auto: true }],

  async account({ api, device }, use) {
    const account = await api.signIn();
    await device.storeSession(account);
    await use(account);
  },

  async openDevice({ browser, api, consoleErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, consoleErrors);
      const device = await createDevice(await context.newPage(), getAppUrl(), api.url);
      await device.storeSession(account);
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
