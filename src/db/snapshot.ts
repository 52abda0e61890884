import { and, eq, inArray, notInArray } from 'drizzle-orm';

import type { FileDetail } from '@/api/generated/types.gen';

import { insertItems } from './changes';
import type { Sql } from './database';
import { deleteFileRows, deletePhotoRows } from './deletion';
import { readFileRow } from './fileQueries';
import { markPhotoVerified } from './photoWrites';
import { moveUnsentPhotos } from './recovery';
import { files, items, photos } from './schema';

/** Replaces a file's rows with the server's, and keeps its unsent photos. The file's outbox must be empty. */
export async function applySnapshot(sql: Sql, snapshot: FileDetail, createId: () => string): Promise<void> {
  const { id, type, context, title, note, assetDescription, parties, language, locationEnabled, createdAt } = snapshot;
  const { acknowledgements, baseline, seal, revision } = snapshot;
  const fields = { type, context, title, note, assetDescription, parties, language, locationEnabled, createdAt };
  const row = { ...fields, acknowledgements, baseline, seal, serverRevision: revision };
  await sql
    .insert(files)
    .values({ id, ...row })
    .onConflictDoUpdate({ target: files.id, set: row });

  await applyPhotos(sql, snapshot);
  const file = await readFileRow(sql, id);
  if (file?.seal) await moveUnsentPhotos(sql, file, 'sealed', createId);
  await applyItems(sql, snapshot);
  await sql.update(files).set({ pulledChangeCount: files.changeCount }).where(eq(files.id, id));
}

/** Removes a file that was deleted on another phone, and keeps its unsent photos. */
export async function applyRemoteDeletion(sql: Sql, fileId: string, createId: () => string): Promise<void> {
  const file = await readFileRow(sql, fileId);
  if (!file) return;
  await moveUnsentPhotos(sql, file, 'deleted', createId);
  await deleteFileRows(sql, fileId);
}

async function applyPhotos(sql: Sql, snapshot: FileDetail): Promise<void> {
  const localPhotos = await sql.select().from(photos).where(eq(photos.fileId, snapshot.id));
  const serverPhotosById = new Map(snapshot.photos.map((photo) => [photo.id, photo]));
  const remotelyDeletedIds = [];

  for (const photo of localPhotos) {
    const serverPhoto = serverPhotosById.get(photo.id);
    if (!serverPhoto) {
      // A live file refuses a photo as `deleted` only if another phone saw it on the server and deleted it.
      if (photo.uploadState === 'verified' || photo.refusalReason === 'deleted') remotelyDeletedIds.push(photo.id);
    } else if (photo.uploadState !== 'verified' && serverPhoto.sha256 === photo.sha256) {
      // The upload's answer was lost.
      await markPhotoVerified(sql, photo.id, serverPhoto.serverReceivedAt);
    }
    serverPhotosById.delete(photo.id);
  }

  await deletePhotoRows(sql, inArray(photos.id, remotelyDeletedIds));
  const newPhotos = [...serverPhotosById.values()].map((photo) => ({ ...photo, fileId: snapshot.id }));
  if (newPhotos.length > 0) await sql.insert(photos).values(newPhotos);
}

async function applyItems(sql: Sql, snapshot: FileDetail): Promise<void> {
  const isItemOfFile = eq(items.fileId, snapshot.id);
  const serverItemIds = snapshot.items.map((item) => item.id);
  const photographedItemIds = sql.select({ id: photos.itemId }).from(photos).where(eq(photos.fileId, snapshot.id));
  await sql.delete(items).where(and(isItemOfFile, inArray(items.id, serverItemIds)));
  // An item that another phone removed stays while it has unsent photos: their upload restores it.
  await sql.delete(items).where(and(isItemOfFile, notInArray(items.id, photographedItemIds)));
  await insertItems(sql, snapshot.id, snapshot.items);
}
