import { nativeNetwork } from '../../tests/support/native/network';

import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

// Sentry starts an interval when it loads, which would keep the worker alive.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.invalid/1';
const sendRequest = jest.fn<Promise<Response>, Parameters<typeof fetch>>();

async function reportError(dsn: string | undefined, error: Error): Promise<string[]> {
  createCrashReporter(dsn).reportError(error);
  await Sentry.flush();
  return sendRequest.mock.calls.map(([, init]) => String(init?.body));
}

beforeAll(() => {
  globalThis.fetch = sendRequest;
  // In development, Sentry asks Metro to symbolicate each stack.
  Object.assign(globalThis, { __DEV__: false });
});
beforeEach(() => sendRequest.mockReset().mockResolvedValue(new Response()));
afterEach(() => Sentry.close());

it('sends nothing without a DSN', async () => {
  expect(await reportError(undefined, new TypeError())).toEqual([]);
});

it("sends the error's type and stack in one request", async () => {
  const envelopes = await reportError(DSN, new TypeError());

  expect(envelopes).toEqual([expect.stringMatching(/"type":"TypeError".*"lineno":\d+/)]);
});

it('sends no message, user or extra data', async () => {
  Sentry.setUser({ email: 'secret@example.com' });
  Sentry.setExtra('title', 'secret');

  const envelopes = await reportError(DSN, new Error('Failed query\nparams: secret@/secret/photo.jpg'));

  expect(envelopes).toEqual([expect.not.stringContaining('secret')]);
});

it('drops an error that occurs offline instead of queueing it', async () => {
  nativeNetwork.getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  await reportError(DSN, new RangeError());

  const envelopes = await reportError(DSN, new TypeError());

  expect(envelopes).toEqual([expect.not.stringContaining('RangeError')]);
});
