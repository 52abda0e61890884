import { and, desc, eq, isNotNull, isNull, sql as sqlText } from 'drizzle-orm';

import { isRefusal } from '@/api/client';
import type { DownloadOptions } from '@/api/transfers';
import { updateFileRow } from '@/db/changes';
import { EXPORTS_DIRECTORY, getPreviewPath, getReportPath, getThumbnailPath, type PhotoReference } from '@/db/paths';
import { markThumbnailStored } from '@/db/photoWrites';
import { files, photos } from '@/db/schema';
import { AppError } from '@/inspection/AppError';
import type { Baseline, Photo } from '@/inspection/types';

import type { AccountContext } from './context';

const RENDER_POLL_INTERVAL_MS = 1_000;
const MAX_RENDER_POLL_COUNT = 180;

export type Downloads = ReturnType<typeof createDownloads>;

function getPhotoRoute(photo: PhotoReference): string {
  return `/files/${photo.fileId}/photos/${photo.id}`;
}

/** Fetches what the server holds into local storage. The `fetch` functions return a path of `FileStorage`. */
export function createDownloads({ database, transfers, services, resolvePath }: AccountContext) {
  const activeDownloads = new Map<string, Promise<string>>();

  async function downloadIfMissing(route: string, path: string, options?: DownloadOptions): Promise<string> {
    if (await services.fileStorage.exists(path)) return path;
    for (let pollCount = 0; pollCount < MAX_RENDER_POLL_COUNT; pollCount++) {
      if (await transfers.download(route, path, options)) return path;
      await new Promise((resolve) => setTimeout(resolve, RENDER_POLL_INTERVAL_MS));
    }
    throw new AppError('service_unavailable', `${route} was not ready after ${MAX_RENDER_POLL_COUNT} requests.`);
  }

  function fetchOnce(route: string, accountPath: string): Promise<string> {
    const download =
      activeDownloads.get(accountPath) ??
      downloadIfMissing(route, resolvePath(accountPath)).finally(() => activeDownloads.delete(accountPath));
    activeDownloads.set(accountPath, download);
    return download;
  }

  const fetchPreview = (photo: PhotoReference) => fetchOnce(`${getPhotoRoute(photo)}/preview`, getPreviewPath(photo));

  return {
    fetchPreview,
    fetchReport: (fileId: string) => fetchOnce(`/files/${fileId}/pdf`, getReportPath(fileId)),
    fetchArchive: (fileId: string, options: DownloadOptions) =>
      downloadIfMissing(`/files/${fileId}/archive`, resolvePath(`${EXPORTS_DIRECTORY}/${fileId}.zip`), options),
    fetchOriginal: async (photo: Photo) =>
      photo.originalPath
        ? resolvePath(photo.originalPath)
        : fetchOnce(getPhotoRoute(photo), `${EXPORTS_DIRECTORY}/${photo.id}.jpg`),

    /** Newest first. */
    listPhotosWithoutThumbnail: (): Promise<PhotoReference[]> =>
      database.read((sql) =>
        sql
          .select({ id: photos.id, fileId: photos.fileId })
          .from(photos)
          .where(and(eq(photos.uploadState, 'verified'), eq(photos.hasThumbnail, false)))
          .orderBy(desc(sqlText`julianday(${photos.capturedAt})`)),
      ),
    async storeThumbnail(photo: PhotoReference): Promise<void> {
      await fetchOnce(`${getPhotoRoute(photo)}/thumbnail`, getThumbnailPath(photo));
      await database.write((sql) => markThumbnailStored(sql, photo));
    },

    listFilesToPrefetch: () =>
      database.read((sql) =>
        sql
          .select({ id: files.id, baseline: files.baseline })
          .from(files)
          .where(and(isNotNull(files.baseline), isNull(files.seal), eq(files.isBaselinePrefetched, false))),
      ),
    /** Stores the earlier file's previews, so that Capture and Compare can show them offline. */
    async prefetchBaseline(fileId: string, baseline: Baseline): Promise<void> {
      for (const { id } of baseline.items.flatMap((item) => item.photos)) {
        try {
          await fetchPreview({ fileId: baseline.fileId, id });
        } catch (error) {
          if (!isRefusal(error)) throw error;
          // `not_found` means that the whole baseline is deleted. Any other refusal concerns one photo.
          if (error.reason === 'not_found') break;
        }
      }
      await database.write((sql) => updateFileRow(sql, fileId, { isBaselinePrefetched: true }));
    },
  };
}
