import { and, eq, gt, notInArray, sql as sqlText } from 'drizzle-orm';

import { ApiError, isRefusal } from '@/api/client';
import * as api from '@/api/generated/sdk.gen';
import type { PhotoUploadResult } from '@/api/generated/types.gen';
import { IS_QUEUED } from '@/db/fileQueries';
import type { PhotoReference } from '@/db/paths';
import { markPhotoFailed, markPhotoVerified } from '@/db/photoWrites';
import { outbox, photos, type PhotoRow } from '@/db/schema';
import { getFailureReason } from '@/inspection/AppError';
import type { FailureReason } from '@/inspection/types';

import type { AccountContext } from './context';

export const QUEUE_PAGE_SIZE = 10;
const QUEUE_POSITION = sqlText<number>`rowid`;

export interface QueuedPhoto extends PhotoReference {
  position: number;
}

/**
 * Returns a page of the queued photos, oldest first, except those of a file whose unsent changes they may depend on:
 * the creation of the file or of an item, or a deletion that makes room under the server's limits.
 */
export function listUploadablePhotos({ database }: AccountContext, afterPosition: number): Promise<QueuedPhoto[]> {
  return database.read((sql) => {
    const blockedFileIds = sql
      .select({ id: outbox.subjectId })
      .from(outbox)
      .where(sqlText`${outbox.change} ->> 'type' IN ('createFile', 'addItems', 'deletePhoto')`);
    return sql
      .select({ id: photos.id, fileId: photos.fileId, position: QUEUE_POSITION })
      .from(photos)
      .where(and(IS_QUEUED, gt(QUEUE_POSITION, afterPosition), notInArray(photos.fileId, blockedFileIds)))
      .orderBy(QUEUE_POSITION)
      .limit(QUEUE_PAGE_SIZE);
  });
}

function setProgress({ syncState }: AccountContext, photoId: string, fraction: number | null): void {
  const { [photoId]: previousFraction, ...otherPhotos } = syncState.getState().uploadProgress;
  syncState.setState({ uploadProgress: fraction === null ? otherPhotos : { ...otherPhotos, [photoId]: fraction } });
}

function sendFromOffset(context: AccountContext, photo: PhotoRow, path: string, startOffset: number) {
  const onProgress = (sentByteCount: number) =>
    setProgress(context, photo.id, (startOffset + sentByteCount) / photo.sizeBytes);
  onProgress(0);
  return context.transfers.uploadPhoto({ photo, path, startOffset, onProgress });
}

async function startUpload(context: AccountContext, photo: PhotoRow, path: string): Promise<PhotoUploadResult> {
  await context.database.write((sql) =>
    sql.update(photos).set({ isUploadStarted: true }).where(eq(photos.id, photo.id)),
  );
  return sendFromOffset(context, photo, path, 0);
}

/**
 * Sends the last byte alone first. That fetches a verdict that was lost, and also a refusal, which can reach the
 * phone as a reset connection while a large body is still being sent.
 */
async function resumeUpload(context: AccountContext, photo: PhotoRow, path: string): Promise<PhotoUploadResult> {
  const { client, transfers } = context;
  const lastOffset = photo.sizeBytes - 1;
  try {
    return await transfers.uploadPhoto({ photo, path, startOffset: lastOffset });
  } catch (error) {
    if (getFailureReason(error) !== 'offset_mismatch') throw error;
  }
  const { headers } = await api.getUploadOffset({ client, path: { fileId: photo.fileId, photoId: photo.id } });
  return sendFromOffset(context, photo, path, Math.min(Number(headers['upload-offset']) || 0, lastOffset));
}

async function sendPhoto(context: AccountContext, photo: PhotoRow, path: string): Promise<void> {
  const { services, database } = context;
  const send = photo.isUploadStarted ? resumeUpload : startUpload;
  const { uploadState, serverReceivedAt } = await send(context, photo, path);
  if (uploadState === 'verified' && serverReceivedAt) {
    return database.write((sql) => markPhotoVerified(sql, photo.id, serverReceivedAt));
  }
  const localSha256 = await services.crypto.computeSha256(await services.fileStorage.readBytes(path));
  await markFailed(context, photo, localSha256 === photo.sha256 ? null : 'original_corrupt');
}

function markFailed({ database }: AccountContext, photo: PhotoRow, reason: FailureReason | null): Promise<void> {
  return database.write((sql) => markPhotoFailed(sql, photo, reason));
}

/** Uploads one photo, if it is still queued, and records the server's verdict. It rejects only if a later attempt may succeed. */
export async function uploadPhoto(context: AccountContext, photoId: string): Promise<void> {
  const [photo] = await context.database.read((sql) =>
    sql
      .select()
      .from(photos)
      .where(and(eq(photos.id, photoId), IS_QUEUED)),
  );
  if (!photo) return;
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
