import { keychain } from '../../tests/support/native/secureStore';

import { sessionStore } from './sessionStore';
import type { StoredSession } from './types';

const SESSION: StoredSession = {
  token: 'token',
  user: { id: '1', email: 'tenant@example.com', createdAt: '2027-01-10T09:00:00.000Z', locationDefault: 'ask' },
};

it('returns null if nobody is signed in', async () => {
  expect(await sessionStore.read()).toBeNull();
});

it('reads the session in a background run on a locked phone', async () => {
  await sessionStore.write(SESSION);

  keychain.lockState = 'locked';

  expect(await sessionStore.read()).toEqual(SESSION);
});

it('rejects, rather than report a sign-out, before the first unlock', async () => {
  await sessionStore.write(SESSION);

  keychain.lockState = 'neverUnlocked';

  await expect(sessionStore.read()).rejects.toMatchObject({ code: 'ERR_KEY_CHAIN' });
});

it('clears the session', async () => {
  await sessionStore.write(SESSION);

  await sessionStore.clear();

  expect(await sessionStore.read()).toBeNull();
});
