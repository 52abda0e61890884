import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildFollowUpFile } from '@/inspection/followUp';

import { createStandInApi, type StandInApi, type TestAccount } from '../server/standInApi';
import { createDemoApi } from './demoApi';
import {
  CAR_FILE,
  CAR_PICK_UP,
  FLAT_FILE,
  FLAT_MOVE_IN,
  FLAT_MOVE_OUT,
  STUDIO_FILE,
  STUDIO_MOVE_IN,
} from './handovers';

export const DEMO_EMAIL = 'demo@example.com';

/** Adds a sealed move-in and move-out pair, a ready car file and a draft, and leaves 2 credits. */
export async function addDemoFiles(account: TestAccount): Promise<void> {
  const { buyProduct, recordHandover, sealFile } = createDemoApi(account);
  await buyProduct('home');
  await buyProduct('pack3');
  const moveIn = await sealFile(await recordHandover(FLAT_FILE, FLAT_MOVE_IN));
  await sealFile(await recordHandover(buildFollowUpFile(moveIn), FLAT_MOVE_OUT));
  await recordHandover(CAR_FILE, CAR_PICK_UP);
  await recordHandover(STUDIO_FILE, STUDIO_MOVE_IN);
}

async function isStoredTokenValid(api: StandInApi, tokenPath: string): Promise<boolean> {
  const token = await readFile(tokenPath, 'utf8').catch(() => null);
  if (!token) return false;
  const headers = { Authorization: `Bearer ${token}` };
  return (await api.client.get('/account', { headers, validateStatus: null })).status === 200;
}

/**
 * Fills the demo account once. It keeps its session token in `dataDirectory` to recognize the account
 * at the next start, because signing in each time would use up the address's 5 codes an hour.
 */
export async function seedDemoAccount(apiUrl: string, dataDirectory: string): Promise<void> {
  const api = createStandInApi(apiUrl);
  const tokenPath = path.join(dataDirectory, 'demo-token');
  if (await isStoredTokenValid(api, tokenPath)) return;

  // An account that is there without the token was seeded only in part, or has its photos in another data directory.
  await (await api.signIn(DEMO_EMAIL)).client.delete('/account');
  const account = await api.signIn(DEMO_EMAIL);
  await addDemoFiles(account);
  await mkdir(dataDirectory, { recursive: true });
  await writeFile(tokenPath, account.token);
}
