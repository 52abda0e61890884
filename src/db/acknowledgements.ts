import { recordChange } from './changes';
import type { Sql } from './database';
import { readFileRow } from './fileQueries';

/** Call it in the transaction that changes a file's content: its acknowledgements no longer cover that content. */
export async function removeAcknowledgements(sql: Sql, fileId: string): Promise<void> {
  const file = await readFileRow(sql, fileId);
  for (const { id } of file?.acknowledgements ?? []) {
    await recordChange(sql, fileId, { type: 'deleteAcknowledgement', acknowledgementId: id });
  }
}
