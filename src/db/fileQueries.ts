import { and, desc, eq, inArray, isNotNull, isNull, notExists, sql as sqlText } from 'drizzle-orm';

import { selectCoverPhotos } from '@/inspection/coverPhotos';
import { FAILED_UPLOAD_STATES, getFileProgress, getFileStatus, getItemState } from '@/inspection/status';
import type { FileListEntry, InspectionFile, Photo } from '@/inspection/types';

import type { Sql } from './database';
import { files, items, obsoletePaths, outbox, photos, type FileRow, type PhotoRow } from './schema';

const IS_PHOTO_OF_ITEM = and(eq(photos.fileId, items.fileId), eq(photos.itemId, items.id));
export const IS_QUEUED = eq(photos.uploadState, 'queued');
const HAS_FAILED = inArray(photos.uploadState, FAILED_UPLOAD_STATES);
const CHECKLIST_ORDER = [items.order, items.id];
// Device times carry different offsets, so they do not sort as text.
const CAPTURE_ORDER = [sqlText`julianday(${photos.capturedAt})`, photos.id];

function toPhoto({ isUploadStarted, ...photo }: PhotoRow): Photo {
  return photo;
}

export async function readFileRow(sql: Sql, fileId: string): Promise<FileRow | undefined> {
  const [row] = await sql.select().from(files).where(eq(files.id, fileId));
  return row;
}

export async function readFile(sql: Sql, fileId: string): Promise<InspectionFile | null> {
  const row = await readFileRow(sql, fileId);
  if (!row) return null;
  const itemRows = await sql
    .select()
    .from(items)
    .where(eq(items.fileId, fileId))
    .orderBy(...CHECKLIST_ORDER);
  const photoRows = await sql
    .select({ photo: photos })
    .from(photos)
    .innerJoin(items, IS_PHOTO_OF_ITEM)
    .where(eq(photos.fileId, fileId))
    .orderBy(...CHECKLIST_ORDER, ...CAPTURE_ORDER);

  const photographedItemIds = new Set(photoRows.map(({ photo }) => photo.itemId));
  const content = {
    photos: photoRows.map(({ photo }) => toPhoto(photo)),
    items: itemRows.map(({ fileId, ...item }) => {
      const state = getItemState(photographedItemIds.has(item.id), item.skipReason);
      return { ...item, state, skipReason: state === 'skipped' ? item.skipReason : null };
    }),
  };
  const { sealAttempt, serverRevision, changeCount, pulledChangeCount, isBaselinePrefetched, ...fields } = row;
  return { ...fields, ...content, status: getFileStatus(getFileProgress(content), row.seal !== null, sealAttempt) };
}

/** Returns every file, newest first, without reading their items and photos. */
export async function listFiles(sql: Sql): Promise<FileListEntry[]> {
  const isPhotoOfFile = eq(photos.fileId, files.id);
  const hasNoPhoto = notExists(sql.select({ id: photos.id }).from(photos).where(IS_PHOTO_OF_ITEM));
  // Most files are sealed, and their status does not depend on their items.
  const isTodoItemOfFile = and(isNull(files.seal), eq(items.fileId, files.id), isNull(items.skipReason), hasNoPhoto);
  const rows = await sql
    .select({
      entry: {
        id: files.id,
        type: files.type,
        context: files.context,
        title: files.title,
        note: files.note,
        assetDescription: files.assetDescription,
        parties: files.parties,
        createdAt: files.createdAt,
        baselineFileId: sqlText<string | null>`${files.baseline} ->> 'fileId'`,
      },
      isSealed: sqlText`${files.seal} IS NOT NULL`.mapWith(Boolean),
      sealAttempt: files.sealAttempt,
      photoCount: sql.$count(photos, isPhotoOfFile),
      queuedPhotoCount: sql.$count(photos, and(isPhotoOfFile, IS_QUEUED)),
      failedPhotoCount: sql.$count(photos, and(isPhotoOfFile, HAS_FAILED)),
      todoItemCount: sql.$count(items, isTodoItemOfFile),
    })
    .from(files)
    .orderBy(desc(sqlText`julianday(${files.createdAt})`), files.id);

  return rows.map(({ entry, isSealed, sealAttempt, ...progress }) => ({
    ...entry,
    photoCount: progress.photoCount,
    status: getFileStatus(progress, isSealed, sealAttempt),
  }));
}

const COVER_CANDIDATE_COUNT = 40;

export async function readCoverPhotos(sql: Sql, fileId: string): Promise<Photo[]> {
  const rows = await sql
    .select({ photo: photos, item: { id: items.id, templateKey: items.templateKey } })
    .from(photos)
    .innerJoin(items, IS_PHOTO_OF_ITEM)
    .where(eq(photos.fileId, fileId))
    .orderBy(...CHECKLIST_ORDER, ...CAPTURE_ORDER)
    .limit(COVER_CANDIDATE_COUNT);
  return selectCoverPhotos(
    rows.map(({ photo }) => toPhoto(photo)),
    rows.map(({ item }) => item),
  );
}

/** Returns the paths of the recorded originals, and of the stored files that await deletion. */
export async function readReferencedPaths(sql: Sql): Promise<Set<string | null>> {
  const originals = await sql.select({ path: photos.originalPath }).from(photos).where(isNotNull(photos.originalPath));
  const obsoleteRows = await sql.select().from(obsoletePaths);
  return new Set([...originals, ...obsoleteRows].map((row) => row.path));
}

export interface UnsentCounts {
  queuedPhotoCount: number;
  failedPhotoCount: number;
  /** Files with unsent edits, plus one if the account has any. */
  changedSubjectCount: number;
}

export async function readUnsentCounts(sql: Sql): Promise<UnsentCounts> {
  const subjects = await sql.selectDistinct({ id: outbox.subjectId }).from(outbox);
  return {
    queuedPhotoCount: await sql.$count(photos, IS_QUEUED),
    failedPhotoCount: await sql.$count(photos, HAS_FAILED),
    changedSubjectCount: subjects.length,
  };
}
