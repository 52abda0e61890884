import { and, eq, notInArray, sql as sqlText } from 'drizzle-orm';

import { ApiError, isRefusal } from '@/api/client';
import * as api from '@/api/generated/sdk.gen';
import { markPhotoFailed, markPhotoVerified } from '@/db/photoWrites';
import { outbox, photos, type PhotoRow } from '@/db/schema';
import type { FailureReason } from '@/inspection/types';

import type { AccountContext } from './context';

/** Returns the queued photos, oldest first, except those whose file or item the server may not have yet. */
export function listUploadablePhotos({ database }: AccountContext): Promise<PhotoRow[]> {
  return database.read((sql) => {
    const blockedFileIds = sql
      .select({ id: outbox.subjectId })
      .from(outbox)
      .where(sqlText`${outbox.change} ->> 'type' IN ('createFile', 'addItems')`);
    return sql
      .select()
      .from(photos)
      .where(and(eq(photos.uploadState, 'queued'), notInArray(photos.fileId, blockedFileIds)))
      .orderBy(sqlText`rowid`);
  });
}

async function getStartOffset({ client, database }: AccountContext, photo: PhotoRow): Promise<number> {
  if (!photo.isUploadStarted) {
    await database.write((sql) => sql.update(photos).set({ isUploadStarted: true }).where(eq(photos.id, photo.id)));
    return 0;
  }
  try {
    const { headers } = await api.getUploadOffset({ client, path: { fileId: photo.fileId, photoId: photo.id } });
    return Number(headers['upload-offset']) || 0;
  } catch (error) {
    // A HEAD response has no body, so the PUT has to find out why the file refuses.
    if (error instanceof ApiError && [404, 409].includes(error.status)) return 0;
    throw error;
  }
}

function setProgress({ syncState }: AccountContext, photoId: string, fraction: number | null): void {
  const { [photoId]: previousFraction, ...otherPhotos } = syncState.getState().uploadProgress;
  syncState.setState({ uploadProgress: fraction === null ? otherPhotos : { ...otherPhotos, [photoId]: fraction } });
}

async function sendPhoto(context: AccountContext, photo: PhotoRow, path: string): Promise<void> {
  const { services, database, transfers } = context;
  const receivedByteCount = await getStartOffset(context, photo);
  // If the server has every byte, only its answer was lost. The last byte is enough to get it again.
  const startOffset = Math.min(receivedByteCount, photo.sizeBytes - 1);
  const onProgress = (sentByteCount: number) =>
    setProgress(context, photo.id, (startOffset + sentByteCount) / photo.sizeBytes);
  onProgress(0);

  const { uploadState, serverReceivedAt } = await transfers.uploadPhoto({ photo, path, startOffset, onProgress });
  if (uploadState === 'verified' && serverReceivedAt) {
    return database.write((sql) => markPhotoVerified(sql, photo.id, serverReceivedAt));
  }
  const localSha256 = await services.crypto.computeSha256(await services.fileStorage.readBytes(path));
  await markFailed(context, photo, localSha256 === photo.sha256 ? null : 'original_corrupt');
}

function markFailed({ database }: AccountContext, photo: PhotoRow, reason: FailureReason | null): Promise<void> {
  return database.write((sql) => markPhotoFailed(sql, photo, reason));
}

/** Uploads one photo and records the server's verdict. It rejects only if a later attempt may succeed. */
export async function uploadPhoto(context: AccountContext, photo: PhotoRow): Promise<void> {
  const path = photo.originalPath && context.resolvePath(photo.originalPath);
  if (!path || !(await context.services.fileStorage.exists(path))) {
    return markFailed(context, photo, 'original_missing');
  }
  try {
    await sendPhoto(context, photo, path);
  } catch (error) {
    if (isRefusal(error) && error.reason !== 'offset_mismatch') return await markFailed(context, photo, error.reason);
    // A proxy in front of the server can have a lower size limit.
    if (error instanceof ApiError && error.status === 413) return await markFailed(context, photo, 'photo_too_large');
    throw error;
  } finally {
    setProgress(context, photo.id, null);
  }
}
