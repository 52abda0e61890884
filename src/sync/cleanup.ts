import { inArray } from 'drizzle-orm';

import { obsoletePaths } from '@/db/schema';

import type { AccountContext } from './context';

const BATCH_SIZE = 500;

export async function deleteObsoletePaths({ database, services, resolvePath }: AccountContext): Promise<void> {
  for (;;) {
    const rows = await database.read((sql) => sql.select().from(obsoletePaths).limit(BATCH_SIZE));
    const paths = rows.map((row) => row.path);
    if (paths.length === 0) return;
    for (const path of paths) await services.fileStorage.delete(resolvePath(path));
    await database.write((sql) => sql.delete(obsoletePaths).where(inArray(obsoletePaths.path, paths)));
    if (paths.length < BATCH_SIZE) return;
  }
}
