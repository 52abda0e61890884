import type { SessionStore } from '@/services/types';

import { readJson, writeJson } from '../jsonStorage';

export const SESSION_KEY = 'handseal.session';

export const previewSessionStore: SessionStore = {
  read: async () => readJson(SESSION_KEY),
  write: async (session) => writeJson(SESSION_KEY, session),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};
