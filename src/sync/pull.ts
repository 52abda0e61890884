import { and, eq, inArray, ne, notInArray } from 'drizzle-orm';

import { isRefusal } from '@/api/client';
import * as api from '@/api/generated/sdk.gen';
import type { FileDetail } from '@/api/generated/types.gen';
import { writeAccountValue, writeCredits } from '@/db/accountValues';
import { updateFileRow } from '@/db/changes';
import type { Sql } from '@/db/database';
import { readFileRow } from '@/db/fileQueries';
import { files, outbox, photos, type FileRow } from '@/db/schema';
import { applyRemoteDeletion, applySnapshot, insertSnapshot } from '@/db/snapshot';

import type { AccountContext } from './context';
import { isSealConsistent } from './sealCheck';

async function hasUnsentChanges(sql: Sql, subjectId: string): Promise<boolean> {
  return (await sql.$count(outbox, eq(outbox.subjectId, subjectId))) > 0;
}

/** Returns null if the server does not have the file. */
export async function fetchSnapshot({ client }: AccountContext, fileId: string): Promise<FileDetail | null> {
  try {
    return (await api.getFile({ client, path: { fileId } })).data;
  } catch (error) {
    if (isRefusal(error) && error.reason === 'not_found') return null;
    throw error;
  }
}

/** Compares a seal that is new to this phone with the hashes that it recorded, before the snapshot replaces them. */
async function isNewSealMismatched(
  context: AccountContext,
  sql: Sql,
  snapshot: FileDetail,
  file: FileRow | undefined,
): Promise<boolean> {
  if (!snapshot.seal || file?.seal) return false;
  const localPhotos = file ? await sql.select().from(photos).where(eq(photos.fileId, file.id)) : [];
  const localPhotosById = new Map(localPhotos.map((photo) => [photo.id, photo]));
  // Another phone may have added and deleted photos before it sealed, so only this phone's own seal must match fully.
  const expectedPhotos =
    file?.sealAttempt === 'pending'
      ? localPhotos.filter((photo) => photo.uploadState === 'verified')
      : snapshot.photos.map((photo) => localPhotosById.get(photo.id) ?? photo);
  return !(await isSealConsistent(context.services.crypto, snapshot.seal, expectedPhotos));
}

/** `file` is the local row, if there is one. */
async function storeSnapshot(context: AccountContext, sql: Sql, snapshot: FileDetail, file?: FileRow): Promise<void> {
  const isSealMismatched = await isNewSealMismatched(context, sql, snapshot, file);
  if (file) await applySnapshot(sql, snapshot, context.createId);
  else await insertSnapshot(sql, snapshot);
  if (isSealMismatched) await updateFileRow(sql, snapshot.id, { isSealMismatched });
}

/**
 * Replaces the local copy of a file with the server's. It does nothing if the file has unsent changes, or changed
 * locally during the request; the file then stays due for a pull.
 */
export async function pullFile(context: AccountContext, fileId: string): Promise<void> {
  const { database, activeCaptures, createId } = context;
  const fileBeforeRequest = await database.read((sql) => readFileRow(sql, fileId));
  const snapshot = await fetchSnapshot(context, fileId);

  await database.write(async (sql) => {
    const file = await readFileRow(sql, fileId);
    const isCapturing = [...activeCaptures.values()].includes(fileId);
    if (isCapturing || file?.changeCount !== fileBeforeRequest?.changeCount) return;
    if (await hasUnsentChanges(sql, fileId)) return;
    if (!snapshot) return applyRemoteDeletion(sql, fileId, createId);
    await storeSnapshot(context, sql, snapshot, file);
  });
}

/** Returns those of `fileIds` that are not on this phone, and whose deletion is not waiting in the outbox. */
export async function selectNewFileIds(sql: Sql, fileIds: string[]): Promise<string[]> {
  const knownRows = await sql
    .select({ id: files.id })
    .from(files)
    .where(inArray(files.id, fileIds))
    .union(sql.select({ id: outbox.subjectId }).from(outbox).where(inArray(outbox.subjectId, fileIds)));
  return fileIds.filter((fileId) => !knownRows.some((row) => row.id === fileId));
}

/** Adds, in one transaction, the files that are still new to this phone. */
export function storeNewFiles(context: AccountContext, snapshots: FileDetail[]): Promise<void> {
  const fileIds = snapshots.map((snapshot) => snapshot.id);
  return context.database.write(async (sql) => {
    const newFileIds = await selectNewFileIds(sql, fileIds);
    for (const snapshot of snapshots) {
      if (newFileIds.includes(snapshot.id)) await storeSnapshot(context, sql, snapshot);
    }
  });
}

/** Returns the files that were changed on this phone since their last pull, and whose changes are all sent. */
export async function listLocallyChangedFileIds({ database }: AccountContext): Promise<string[]> {
  const rows = await database.read((sql) => {
    const unsentIds = sql.select({ id: outbox.subjectId }).from(outbox);
    return sql
      .select({ id: files.id })
      .from(files)
      .where(and(ne(files.changeCount, files.pulledChangeCount), notInArray(files.id, unsentIds)));
  });
  return rows.map((row) => row.id);
}

/** Returns the files that the server has at another revision, or no longer lists, newest first. */
export async function listRemotelyChangedFileIds({ client, database }: AccountContext): Promise<string[]> {
  const serverRevisions = new Map<string, number>();
  let cursor: string | null = null;
  do {
    const query: { cursor?: string } = cursor ? { cursor } : {};
    const { data: page } = await api.listFiles({ client, query });
    for (const file of page.files) serverRevisions.set(file.id, file.revision);
    cursor = page.nextCursor;
  } while (cursor);

  const rows = await database.read((sql) => sql.select({ id: files.id, revision: files.serverRevision }).from(files));
  const localRevisions = new Map(rows.map((row) => [row.id, row.revision]));
  const fileIds = new Set([...serverRevisions.keys(), ...localRevisions.keys()]);
  return [...fileIds].filter((fileId) => serverRevisions.get(fileId) !== (localRevisions.get(fileId) ?? undefined));
}

export async function pullCredits({ client, database }: AccountContext): Promise<void> {
  const { data: credits } = await api.listCredits({ client });
  await database.write((sql) => writeCredits(sql, credits));
}

export async function pullUser({ client, database, userId }: AccountContext): Promise<void> {
  const { data: user } = await api.getAccount({ client });
  await database.write(async (sql) => {
    if (!(await hasUnsentChanges(sql, userId))) await writeAccountValue(sql, 'user', user);
  });
}
