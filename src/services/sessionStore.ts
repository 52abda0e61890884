import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SessionStore } from './types';

const SESSION_KEY = 'session';
// The default accessibility makes the item unreadable in a background run on a locked phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionStore: SessionStore = {
  async read() {
    const json = await getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  write: (session) => setItemAsync(SESSION_KEY, JSON.stringify(session), KEYCHAIN_OPTIONS),
  clear: () => deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
};
