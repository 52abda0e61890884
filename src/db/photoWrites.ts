import { and, eq, ne } from 'drizzle-orm';

import type { FailureReason, Photo } from '@/inspection/types';
import { i18n } from '@/lang';

import { removeAcknowledgements } from './acknowledgements';
import { markFileChanged, updateItem } from './changes';
import type { Sql } from './database';
import { markPathsObsolete } from './deletion';
import { readFileRow } from './fileQueries';
import { getThumbnailPath, type PhotoReference } from './paths';
import { addItem, findOrCreateRecoveryFile } from './recovery';
import { items, photos } from './schema';

type CapturedPhoto = Pick<Photo, 'id' | 'fileId' | 'itemId' | 'sha256' | 'sizeBytes' | 'capturedAt' | 'originalPath'>;

/** Queues a captured photo and returns where it went: if its file or item is gone, it gets a new one. */
export async function insertPhoto(sql: Sql, photo: CapturedPhoto, createId: () => string): Promise<PhotoReference> {
  let { fileId, itemId } = photo;
  const file = await readFileRow(sql, fileId);
  const [item] = await sql
    .select()
    .from(items)
    .where(and(eq(items.fileId, fileId), eq(items.id, itemId)));

  if (!file || file.seal) {
    const cause = file ? 'sealed' : 'deleted';
    fileId = await findOrCreateRecoveryFile(
      sql,
      file,
      { cause, sourceFileId: fileId, sourceTitle: file?.title ?? '' },
      createId,
    );
  }
  if (!item || fileId !== photo.fileId) {
    const zone = item?.zone ?? i18n.t('templates.recovered.title');
    const label = item?.label ?? i18n.t('templates.recovered.itemLabel');
    itemId = await addItem(sql, fileId, { zone, label, isExtra: true }, createId);
  }

  await sql.insert(photos).values({ ...photo, fileId, itemId, uploadState: 'queued' });
  // The server clears the skip when the photo arrives.
  await updateItem(sql, fileId, { id: itemId, skipReason: null });
  await removeAcknowledgements(sql, fileId);
  await markFileChanged(sql, fileId);
  return { fileId, id: photo.id };
}

/** The one way in which an original that the user kept is released for deletion. */
export async function markPhotoVerified(sql: Sql, photoId: string, serverReceivedAt: string): Promise<void> {
  const [photo] = await sql.select().from(photos).where(eq(photos.id, photoId));
  if (!photo) return;
  await sql
    .update(photos)
    .set({ uploadState: 'verified', serverReceivedAt, refusalReason: null, originalPath: null })
    .where(eq(photos.id, photoId));
  await markPathsObsolete(sql, [photo.originalPath]);
  await markFileChanged(sql, photo.fileId);
}

/** `refusalReason` is null for a hash mismatch. */
export async function markPhotoFailed(
  sql: Sql,
  photo: PhotoReference,
  refusalReason: FailureReason | null,
): Promise<void> {
  await sql
    .update(photos)
    .set({ uploadState: refusalReason ? 'refused' : 'mismatch', refusalReason, isUploadStarted: false })
    .where(and(eq(photos.id, photo.id), ne(photos.uploadState, 'verified')));
  await markFileChanged(sql, photo.fileId);
}

export async function requeuePhoto(sql: Sql, photoId: string): Promise<void> {
  await sql
    .update(photos)
    .set({ uploadState: 'queued', refusalReason: null })
    .where(and(eq(photos.id, photoId), ne(photos.uploadState, 'verified')));
}

export async function markThumbnailStored(sql: Sql, photo: PhotoReference): Promise<void> {
  const updatedRows = await sql
    .update(photos)
    .set({ hasThumbnail: true })
    .where(eq(photos.id, photo.id))
    .returning({ id: photos.id });
  const wasDeletedMeanwhile = updatedRows.length === 0;
  if (wasDeletedMeanwhile) await markPathsObsolete(sql, [getThumbnailPath(photo)]);
}
