import initSqlJs, { type Database } from 'sql.js';

import type { Databases, FileStorage, SqlValue } from '@/services/types';

export class MemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  readonly cachedFiles = new Map<string, Uint8Array<ArrayBuffer>>();
  freeByteCount = 10_000_000_000;

  async moveFromCache(cacheUri: string, path: string) {
    const bytes = this.cachedFiles.get(cacheUri);
    if (!bytes) throw new Error(`${cacheUri} does not exist.`);
    this.files.set(path, bytes);
    this.cachedFiles.delete(cacheUri);
  }

  async createThumbnail(sourcePath: string, path: string) {
    this.files.set(path, (await this.readBytes(sourcePath)).slice(0, 100));
  }

  async readBytes(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`${path} does not exist.`);
    return bytes;
  }

  async exists(path: string) {
    return this.files.has(path);
  }

  async getByteCount(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async listFileNames(directoryPath: string) {
    const paths = [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
    return paths.map((path) => path.slice(directoryPath.length + 1));
  }

  async delete(deletedPath: string) {
    for (const path of [...this.files.keys()]) {
      if (path === deletedPath || path.startsWith(`${deletedPath}/`)) this.files.delete(path);
    }
  }

  getUri(path: string) {
    return `memory://${path}`;
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }

  listOriginalPaths(): string[] {
    return [...this.files.keys()].filter((path) => path.includes('/originals/'));
  }
}

const sqlJs = initSqlJs();

/** Real SQLite. A database outlives its connections, as a file does. */
export class MemoryDatabases implements Databases {
  readonly databases = new Map<string, Database>();
  isDiskFull = false;
  openConnectionCount = 0;

  async open(name: string) {
    const database = this.databases.get(name) ?? new (await sqlJs).Database();
    // This undoes a transaction that a crash left open. The savepoint keeps the rollback valid if there is none.
    database.exec('SAVEPOINT reopen; ROLLBACK');
    this.databases.set(name, database);
    this.openConnectionCount++;
    return {
      execute: async (sql: string, parameters: SqlValue[]) => {
        if (this.isDiskFull && /^commit/i.test(sql)) throw new Error('database or disk is full');
        return (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][];
      },
      close: async () => void this.openConnectionCount--,
    };
  }

  async delete(name: string) {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }
}
