import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Databases, SqlValue } from './types';

export const databases: Databases = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      async execute(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  delete: (name) => deleteDatabaseAsync(name),
};
