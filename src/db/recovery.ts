import { and, eq, isNull, ne, sql as sqlText } from 'drizzle-orm';

import { buildItems, type NewItem } from '@/inspection/checklist';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import { truncateText } from '@/inspection/text';
import { getDeviceTimestamp } from '@/inspection/time';
import type { FileFields, Recovery } from '@/inspection/types';
import { i18n } from '@/lang';

import { markFileChanged, recordChange, updateFileRow } from './changes';
import type { Sql } from './database';
import { markPathsObsolete } from './deletion';
import { getThumbnailPath } from './paths';
import { files, items, photos, type FileRow } from './schema';

type CreateId = () => string;

/** Returns the id of the draft that takes the unsent photos of `recovery.sourceFileId`. */
export async function findOrCreateRecoveryFile(
  sql: Sql,
  source: FileRow | undefined,
  recovery: Recovery,
  createId: CreateId,
): Promise<string> {
  const [existingFile] = await sql
    .select({ id: files.id })
    .from(files)
    .where(and(isNull(files.seal), sqlText`${files.recovery} ->> 'sourceFileId' = ${recovery.sourceFileId}`));
  if (existingFile) return existingFile.id;

  const title = source
    ? i18n.t('templates.recovered.titleFromSource', { title: source.title })
    : i18n.t('templates.recovered.title');
  const fields: FileFields = {
    id: createId(),
    type: source?.type ?? 'home',
    context: source?.context ?? 'move_in',
    title: truncateText(title, MAX_TEXT_LENGTHS.title),
    note: source?.note ?? null,
    assetDescription: source?.assetDescription ?? null,
    parties: source?.parties ?? [],
    language: source?.language ?? 'en',
    locationEnabled: source?.locationEnabled ?? false,
    createdAt: getDeviceTimestamp(),
  };
  await recordChange(sql, fields.id, { type: 'createFile', fields, items: [], baseline: null });
  await updateFileRow(sql, fields.id, { recovery });
  return fields.id;
}

export async function addItem(sql: Sql, fileId: string, newItem: NewItem, createId: CreateId): Promise<string> {
  const existingItems = await sql.select().from(items).where(eq(items.fileId, fileId));
  const itemId = createId();
  await recordChange(sql, fileId, { type: 'addItems', items: buildItems([newItem], existingItems, () => itemId) });
  return itemId;
}

/** Moves the photos that the server does not have, with their items, out of a file that takes no more uploads. */
export async function moveUnsentPhotos(
  sql: Sql,
  source: FileRow,
  cause: Recovery['cause'],
  createId: CreateId,
): Promise<void> {
  const unsentPhotos = await sql
    .select()
    .from(photos)
    .where(and(eq(photos.fileId, source.id), ne(photos.uploadState, 'verified')));
  if (unsentPhotos.length === 0) return;

  const recovery = { cause, sourceFileId: source.id, sourceTitle: source.title };
  const fileId = await findOrCreateRecoveryFile(sql, source, recovery, createId);
  const sourceItems = await sql.select().from(items).where(eq(items.fileId, source.id)).orderBy(items.order);
  for (const { id, zone, label, isExtra, templateKey, condition, note, reading } of sourceItems) {
    const itemPhotos = unsentPhotos.filter((photo) => photo.itemId === id);
    if (itemPhotos.length === 0) continue;
    const itemId = await addItem(
      sql,
      fileId,
      { zone, label, isExtra, templateKey, condition, note, reading },
      createId,
    );
    for (const photo of itemPhotos) {
      // The server remembers the old id, so the photo needs a new one.
      await sql
        .update(photos)
        .set({
          id: createId(),
          fileId,
          itemId,
          uploadState: 'queued',
          refusalReason: null,
          isUploadStarted: false,
          hasThumbnail: false,
        })
        .where(eq(photos.id, photo.id));
    }
  }
  await markPathsObsolete(sql, unsentPhotos.map(getThumbnailPath));
  await markFileChanged(sql, fileId);
}
