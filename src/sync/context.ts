import type { StoreApi } from 'zustand/vanilla';

import type { Client } from '@/api/generated/client';
import type { Transfers } from '@/api/transfers';
import type { Database } from '@/db/database';
import type { Services } from '@/services/types';

export interface SyncState {
  /** Whether the last attempt to reach the server got no response. */
  isOffline: boolean;
  /** The files that are known to differ on the server, and are yet to be pulled. */
  staleFileCount: number;
  /** The fraction sent of each photo that is uploading now, by photo id. */
  uploadProgress: Record<string, number>;
}

/** What the sync modules of one signed-in account share. */
export interface AccountContext {
  userId: string;
  services: Services;
  client: Client;
  transfers: Transfers;
  database: Database;
  syncState: StoreApi<SyncState>;
  /** The file id of each photo between the shutter and its upload queue, by photo id. */
  activeCaptures: Map<string, string>;
  /** Aborted when the session ends or the workspace closes. */
  signal: AbortSignal;
  /** Turns a path of `db/paths` into a path of `FileStorage`. */
  resolvePath(path: string): string;
  createId(): string;
}
