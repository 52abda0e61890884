import { drizzle, type RemoteCallback, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type { SqlConnection, Unsubscribe } from '@/services/types';

import { migrateDatabase } from './migrations';

export type Sql = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | '$count'>;

/** One account's database. Its single connection has no isolation, so reads and transactions run one at a time. */
export interface Database {
  read<T>(runQueries: (sql: Sql) => Promise<T>): Promise<T>;
  write<T>(runTransaction: (sql: Sql) => Promise<T>): Promise<T>;
  /** Calls `listener` after each committed transaction. */
  subscribe(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

// A sent original is deleted right after its commit, so a commit must survive a power loss: synchronous = FULL.
const PRAGMAS = ['PRAGMA journal_mode = WAL', 'PRAGMA synchronous = FULL', 'PRAGMA foreign_keys = ON'];

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    for (const pragma of PRAGMAS) await connection.execute(pragma, []);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const runStatement: RemoteCallback = async (statement, parameters) => ({
    rows: await connection.execute(statement, parameters),
  });
  // This driver reads `casing` only from its third argument.
  const orm = drizzle(runStatement, undefined, { casing: 'snake_case' });
  const runExclusively = pLimit(1);
  const listeners = new Set<() => void>();

  return {
    read: (runQueries) => runExclusively(() => runQueries(orm)),
    async write(runTransaction) {
      const result = await runExclusively(() => orm.transaction(runTransaction));
      for (const listener of listeners) listener();
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => runExclusively(() => connection.close()),
  };
}
