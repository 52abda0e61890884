import initSqlJs, { type Database, type SqlValue, type Statement } from 'sql.js';

import { installNativeModule } from './installNativeModule';

// In development, expo-sqlite connects each database to Metro's inspector.
Object.assign(globalThis, { __DEV__: false });

const databasesByPath = new Map<string, Database>();
const openPaths = new Set<string>();

export const unfinalizedStatements = new Set<NativeStatement>();

class NativeStatement {
  statement!: Statement;

  /** Steps once, as the native code does. A further step after the last row would run the statement again. */
  async runAsync(_database: NativeDatabase, parameters: Record<number, SqlValue>) {
    this.statement.bind(Object.values(parameters));
    return { firstRowValues: this.statement.step() ? this.statement.get() : [] };
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
    unfinalizedStatements.delete(this);
  }
}

class NativeDatabase {
  private database!: Database;

  constructor(private readonly path: string) {}

  async initAsync() {
    this.database = databasesByPath.get(this.path) ?? new (await initSqlJs()).Database();
    databasesByPath.set(this.path, this.database);
    openPaths.add(this.path);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.database.prepare(sql);
    unfinalizedStatements.add(nativeStatement);
  }

  async closeAsync() {
    openPaths.delete(this.path);
  }
}

installNativeModule('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/documents/SQLite',
  ensureDatabasePathExistsAsync: async () => undefined,
  async deleteDatabaseAsync(path: string) {
    if (openPaths.has(path)) throw new Error(`Unable to delete database ${path} that is currently open.`);
    databasesByPath.delete(path);
  },
});

beforeEach(() => databasesByPath.clear());
