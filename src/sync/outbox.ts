import { eq } from 'drizzle-orm';

import { isRefusal, type ApiError } from '@/api/client';
import type { Client } from '@/api/generated/client';
import * as api from '@/api/generated/sdk.gen';
import { updateFileRow, type Change } from '@/db/changes';
import { outbox, type OutboxEntry } from '@/db/schema';
import type { ItemEdit, ItemFields } from '@/inspection/types';

import type { AccountContext } from './context';

/** A request never says `done`: only the arrival of a photo sets that state. */
function getRequestedState(skipReason: string | null): 'todo' | 'skipped' {
  return skipReason === null ? 'todo' : 'skipped';
}

function toNewItemBody(item: ItemFields) {
  return { ...item, state: getRequestedState(item.skipReason) };
}

function toItemEditBody(edit: ItemEdit) {
  return edit.skipReason === undefined ? edit : { ...edit, state: getRequestedState(edit.skipReason) };
}

function sendChange(client: Client, fileId: string, change: Change): Promise<unknown> {
  const path = { fileId };
  switch (change.type) {
    case 'createFile': {
      const items = change.items.map(toNewItemBody);
      return api.createFile({ client, body: { ...change.fields, items, baselineFileId: change.baseline?.fileId } });
    }
    case 'updateFile':
      return api.updateFile({ client, path, body: change.fields });
    case 'deleteFile':
      return api.deleteFile({ client, path });
    case 'addItems':
      return api.updateFile({ client, path, body: { items: change.items.map(toNewItemBody) } });
    case 'updateItems':
      return api.updateFile({ client, path, body: { items: change.edits.map(toItemEditBody) } });
    case 'removeItems':
      return api.updateFile({ client, path, body: { removedItemIds: change.itemIds } });
    case 'deletePhoto':
      return api.deletePhoto({ client, path: { fileId, photoId: change.photoId } });
    case 'addAcknowledgement': {
      const { id: acknowledgementId, ...body } = change.acknowledgement;
      return api.saveAcknowledgement({ client, path: { fileId, acknowledgementId }, body });
    }
    case 'deleteAcknowledgement':
      return api.deleteAcknowledgement({ client, path: { fileId, acknowledgementId: change.acknowledgementId } });
    case 'updateAccount':
      return api.updateAccount({ client, body: { locationDefault: change.user.locationDefault } });
  }
}

async function sendEntry({ client, database }: AccountContext, entry: OutboxEntry): Promise<void> {
  let refusal: ApiError | undefined;
  try {
    await sendChange(client, entry.subjectId, entry.change);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    refusal = error;
    await database.write((sql) => updateFileRow(sql, entry.subjectId, { changeRefusalReason: error.reason }));
  }
  // A refused change is dropped, and the next pull restores the server's state. A file's creation is kept, because
  // its photos have nowhere else to go.
  if (refusal && entry.change.type === 'createFile' && refusal.reason !== 'deleted') throw refusal;
  await database.write((sql) => sql.delete(outbox).where(eq(outbox.id, entry.id)));
}

/** Returns the files, and the account, that have unsent changes, oldest change first. */
export async function listChangedSubjectIds({ database }: AccountContext): Promise<string[]> {
  const entries = await database.read((sql) => sql.select({ id: outbox.subjectId }).from(outbox).orderBy(outbox.id));
  return [...new Set(entries.map((entry) => entry.id))];
}

/** Sends one subject's changes in order, and stops at the first that fails. */
export async function sendChanges(context: AccountContext, subjectId: string): Promise<void> {
  for (;;) {
    const [entry] = await context.database.read((sql) =>
      sql.select().from(outbox).where(eq(outbox.subjectId, subjectId)).orderBy(outbox.id).limit(1),
    );
    if (!entry) return;
    await sendEntry(context, entry);
  }
}
