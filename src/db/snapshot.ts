import { and, eq, inArray, notInArray } from 'drizzle-orm';

import type { FileDetail, Photo } from '@/api/generated/types.gen';

import { insertItems } from './changes';
import type { Sql } from './database';
import { deleteFileRows, deletePhotoRows } from './deletion';
import { readFileRow } from './fileQueries';
import { markPhotoVerified } from './photoWrites';
import { moveUnsentPhotos } from './recovery';
import { files, items, photos } from './schema';

function toFileColumns(snapshot: FileDetail) {
  const { type, context, title, note, assetDescription, parties, language, locationEnabled, createdAt } = snapshot;
  const { acknowledgements, baseline, seal, revision } = snapshot;
  const fields = { type, context, title, note, assetDescription, parties, language, locationEnabled, createdAt };
  return { ...fields, acknowledgements, baseline, seal, serverRevision: revision };
}

/** Adds a file that is not on this phone. */
export async function insertSnapshot(sql: Sql, snapshot: FileDetail): Promise<void> {
  await sql.insert(files).values({ id: snapshot.id, ...toFileColumns(snapshot) });
  await insertItems(sql, snapshot.id, snapshot.items);
  await insertServerPhotos(sql, snapshot.id, snapshot.photos);
}

/** Replaces a file's rows with the server's, and keeps its unsent photos. The file's outbox must be empty. */
export async function applySnapshot(sql: Sql, snapshot: FileDetail, createId: () => string): Promise<void> {
  const isFile = eq(files.id, snapshot.id);
  const [file] = await sql.update(files).set(toFileColumns(snapshot)).where(isFile).returning();
  await applyPhotos(sql, snapshot);
  if (file?.seal) await moveUnsentPhotos(sql, file, 'sealed', createId);
  await applyItems(sql, snapshot);
  await sql.update(files).set({ pulledChangeCount: files.changeCount }).where(isFile);
}

/** Removes a file that was deleted on another phone, and keeps its unsent photos. */
export async function applyRemoteDeletion(sql: Sql, fileId: string, createId: () => string): Promise<void> {
  const file = await readFileRow(sql, fileId);
  if (!file) return;
  await moveUnsentPhotos(sql, file, 'deleted', createId);
  await deleteFileRows(sql, fileId);
}

async function insertServerPhotos(sql: Sql, fileId: string, serverPhotos: Photo[]): Promise<void> {
  if (serverPhotos.length > 0) await sql.insert(photos).values(serverPhotos.map((photo) => ({ ...photo, fileId })));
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
  await insertServerPhotos(sql, snapshot.id, [...serverPhotosById.values()]);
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
