import { createStore } from 'zustand/vanilla';

import { createApiClient } from '@/api/client';
import { createTransfers } from '@/api/transfers';
import { readAccountValue, writeAccountValue } from '@/db/accountValues';
import { openDatabase } from '@/db/database';
import { readUnsentCounts } from '@/db/fileQueries';
import { EXPORTS_DIRECTORY } from '@/db/paths';
import type { Services, StoredSession } from '@/services/types';

import { createCapture } from './capture';
import type { AccountContext, SyncState } from './context';
import { createDownloads } from './downloads';
import { createEdits } from './edits';
import { createSyncEngine } from './engine';
import { createPurchases } from './purchases';
import { createSealing } from './sealing';

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

/** Opens one account's database and directory, and starts to sync them. No other account's data is reachable from it. */
export async function openWorkspace(services: Services, { token, user }: StoredSession, onUnauthorized: () => void) {
  const databaseName = `account-${user.id}.db`;
  const accountDirectory = `accounts/${user.id}`;
  const resolvePath = (path: string) => `${accountDirectory}/${path}`;
  const controller = new AbortController();
  const credentials = {
    token,
    signal: controller.signal,
    onUnauthorized() {
      if (controller.signal.aborted) return;
      controller.abort();
      onUnauthorized();
    },
  };
  // This comes first, because the database may not open on a disk that an export has filled.
  await services.fileStorage.delete(resolvePath(EXPORTS_DIRECTORY));
  const database = await openDatabase(await services.databases.open(databaseName));
  const context: AccountContext = {
    userId: user.id,
    services,
    database,
    client: createApiClient(services.apiUrl, credentials),
    transfers: createTransfers(services.apiUrl, services.fileTransfer, credentials),
    syncState: createStore<SyncState>(() => ({ isOffline: false, staleFileCount: 0, uploadProgress: {} })),
    activeCaptures: new Map(),
    signal: controller.signal,
    resolvePath,
    createId: () => services.crypto.createUuid(),
  };
  const downloads = createDownloads(context);
  const engine = createSyncEngine(context, downloads);
  const capture = createCapture(context, engine);
  const sealing = createSealing(context, engine, capture, downloads);

  async function close(): Promise<void> {
    controller.abort();
    await capture.waitUntilIdle();
    await engine.waitUntilIdle();
    await database.close();
  }

  try {
    await database.write(async (sql) => {
      if (!(await readAccountValue(sql, 'user'))) await writeAccountValue(sql, 'user', user);
    });
    await sealing.resetInterruptedSeals();
    await capture.recoverOriginals();
  } catch (error) {
    // expo-sqlite counts a database's open connections, and refuses to delete it while one is left.
    await close();
    throw error;
  }
  engine.requestSync();

  return {
    ...context,
    token,
    capture,
    downloads,
    edits: createEdits(context, engine, capture),
    engine,
    purchases: createPurchases(context),
    sealFile: sealing.sealFile,
    close,

    async hasUnsentData(): Promise<boolean> {
      await capture.recoverOriginals();
      await capture.waitUntilIdle();
      if ((await capture.listUnrecordedOriginals()).length > 0) return true;
      const counts = await database.read(readUnsentCounts);
      return Object.values(counts).some((count) => count > 0);
    },

    /** Closes the workspace and deletes everything that this phone holds for the account. */
    async erase(): Promise<void> {
      await close();
      await services.databases.delete(databaseName);
      await services.fileStorage.delete(accountDirectory);
    },
  };
}
