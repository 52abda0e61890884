import { eq, type SQL } from 'drizzle-orm';

import type { Sql } from './database';
import { getFileDirectory, getPreviewPath, getThumbnailPath } from './paths';
import { files, obsoletePaths, outbox, photos } from './schema';

export async function markPathsObsolete(sql: Sql, paths: (string | null)[]): Promise<void> {
  const rows = paths.filter((path) => path !== null).map((path) => ({ path }));
  if (rows.length > 0) await sql.insert(obsoletePaths).values(rows).onConflictDoNothing();
}

export async function deletePhotoRows(sql: Sql, condition: SQL): Promise<void> {
  const deletedPhotos = await sql.delete(photos).where(condition).returning();
  const paths = deletedPhotos.flatMap((photo) => [photo.originalPath, getThumbnailPath(photo), getPreviewPath(photo)]);
  await markPathsObsolete(sql, paths);
}

export async function deleteFileRows(sql: Sql, fileId: string): Promise<void> {
  const deletedPhotos = await sql.delete(photos).where(eq(photos.fileId, fileId)).returning();
  await markPathsObsolete(sql, [...deletedPhotos.map((photo) => photo.originalPath), getFileDirectory(fileId)]);
  await sql.delete(outbox).where(eq(outbox.subjectId, fileId));
  await sql.delete(files).where(eq(files.id, fileId));
}
