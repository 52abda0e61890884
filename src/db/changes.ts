import { and, eq, inArray, sql as sqlText } from 'drizzle-orm';

import type {
  Acknowledgement,
  Baseline,
  EditableFileFields,
  FileFields,
  ItemEdit,
  ItemFields,
  User,
} from '@/inspection/types';

import { writeAccountValue } from './accountValues';
import type { Sql } from './database';
import { deleteFileRows, deletePhotoRows } from './deletion';
import { files, items, outbox, photos, type FileRow } from './schema';

/** Outbox entries store these as JSON, so an existing variant's shape is part of the database schema. */
export type Change =
  | { type: 'createFile'; fields: FileFields; items: ItemFields[]; baseline: Baseline | null }
  | { type: 'updateFile'; fields: Partial<EditableFileFields> }
  | { type: 'deleteFile' }
  | { type: 'addItems'; items: ItemFields[] }
  | { type: 'updateItems'; edits: ItemEdit[] }
  | { type: 'removeItems'; itemIds: string[] }
  | { type: 'deletePhoto'; photoId: string }
  | { type: 'addAcknowledgement'; acknowledgement: Acknowledgement }
  | { type: 'deleteAcknowledgement'; acknowledgementId: string }
  | { type: 'updateAccount'; user: User };

/** Applies a change to the local rows and queues it for the server. Call it inside a transaction. */
export async function recordChange(sql: Sql, subjectId: string, change: Change): Promise<void> {
  await applyChange(sql, subjectId, change);
  await markFileChanged(sql, subjectId);
  await sql.insert(outbox).values({ subjectId, change });
}

/** Queues nothing for the server. A user's edit goes through `recordChange`. */
export async function updateFileRow(sql: Sql, fileId: string, columns: Partial<FileRow>): Promise<void> {
  await sql.update(files).set(columns).where(eq(files.id, fileId));
}

/** Makes the file due for a pull, and voids any pull of it that is in flight. */
export async function markFileChanged(sql: Sql, fileId: string): Promise<void> {
  await sql
    .update(files)
    .set({ changeCount: sqlText`${files.changeCount} + 1` })
    .where(eq(files.id, fileId));
}

export async function insertItems(sql: Sql, fileId: string, newItems: ItemFields[]): Promise<void> {
  if (newItems.length > 0) await sql.insert(items).values(newItems.map((item) => ({ ...item, fileId })));
}

export async function updateItem(sql: Sql, fileId: string, { id, ...fields }: ItemEdit): Promise<void> {
  await sql
    .update(items)
    .set(fields)
    .where(and(eq(items.fileId, fileId), eq(items.id, id)));
}

async function updateAcknowledgements(
  sql: Sql,
  fileId: string,
  update: (acknowledgements: Acknowledgement[]) => Acknowledgement[],
): Promise<void> {
  const [file] = await sql.select({ acknowledgements: files.acknowledgements }).from(files).where(eq(files.id, fileId));
  await updateFileRow(sql, fileId, { acknowledgements: update(file?.acknowledgements ?? []) });
}

async function applyChange(sql: Sql, fileId: string, change: Change): Promise<unknown> {
  switch (change.type) {
    case 'createFile':
      await sql.insert(files).values({ ...change.fields, baseline: change.baseline });
      return insertItems(sql, fileId, change.items);
    case 'updateFile':
      return updateFileRow(sql, fileId, change.fields);
    case 'deleteFile':
      return deleteFileRows(sql, fileId);
    case 'addItems':
      return insertItems(sql, fileId, change.items);
    case 'updateItems':
      for (const edit of change.edits) await updateItem(sql, fileId, edit);
      return;
    case 'removeItems':
      return sql.delete(items).where(and(eq(items.fileId, fileId), inArray(items.id, change.itemIds)));
    case 'deletePhoto':
      return deletePhotoRows(sql, eq(photos.id, change.photoId));
    case 'addAcknowledgement':
      return updateAcknowledgements(sql, fileId, (current) => [...current, change.acknowledgement]);
    case 'deleteAcknowledgement':
      return updateAcknowledgements(sql, fileId, (current) =>
        current.filter(({ id }) => id !== change.acknowledgementId),
      );
    case 'updateAccount':
      return writeAccountValue(sql, 'user', change.user);
  }
}
