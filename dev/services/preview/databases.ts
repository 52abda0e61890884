import { databases } from '@/services/databases';
import type { Databases } from '@/services/types';

import { getSwitch, waitWhile } from '../switches';

/** The phone's own SQLite, subject to the `databaseFault` switch. */
export const previewDatabases: Databases = {
  ...databases,
  async open(name) {
    const connection = await databases.open(name);
    return {
      ...connection,
      async execute(sql, parameters) {
        await waitWhile(() => getSwitch('databaseFault') === 'stalled');
        if (getSwitch('databaseFault') === 'failing') throw new Error('The databaseFault switch is "failing".');
        return connection.execute(sql, parameters);
      },
    };
  },
};
