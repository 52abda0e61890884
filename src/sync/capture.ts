import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';

import { recordChange } from '@/db/changes';
import { readFileRow, readReferencedPaths } from '@/db/fileQueries';
import {
  getOriginalPath,
  getThumbnailPath,
  ORIGINALS_DIRECTORY,
  parseOriginalName,
  type CaptureIdentity,
  type PhotoReference,
} from '@/db/paths';
import { insertPhoto, markThumbnailStored } from '@/db/photoWrites';
import { photos } from '@/db/schema';
import { AppError } from '@/inspection/AppError';
import { MAX_PHOTO_COUNT, MIN_FREE_BYTE_COUNT } from '@/inspection/limits';
import { getDeviceTimestamp } from '@/inspection/time';
import type { InspectionFile, Location } from '@/inspection/types';

import type { AccountContext } from './context';
import type { SyncEngine } from './engine';

const LOCATION_TIMEOUT_MS = 5_000;
const THUMBNAIL_SIDE_PX = 480;

export interface CaptureRequest {
  file: Pick<InspectionFile, 'id' | 'locationEnabled' | 'photos'>;
  itemId: string;
  /** The photo that this one retakes. It is deleted only once the new one is recorded. */
  replacedPhotoId?: string;
  /** Fires the camera and returns the JPEG's cache URI. The shutter is free again as soon as it settles. */
  takePhoto(): Promise<string>;
}

export type Capture = ReturnType<typeof createCapture>;

export function createCapture(context: AccountContext, engine: SyncEngine) {
  const { database, services, activeCaptures, resolvePath, createId } = context;
  const { fileStorage, crashReporter } = services;
  // One photo at a time is in memory, however fast the user shoots.
  const runSerially = pLimit(1);
  const runRecoveryExclusively = pLimit(1);
  const completions = new Set<Promise<void>>();

  async function isStorageLow(): Promise<boolean> {
    return (await fileStorage.getFreeByteCount()) < MIN_FREE_BYTE_COUNT;
  }

  async function getLocation(): Promise<Location | null> {
    let timer;
    const timeout = new Promise<null>((resolve) => (timer = setTimeout(resolve, LOCATION_TIMEOUT_MS, null)));
    const location = await Promise.race([services.location.getFix().catch(() => null), timeout]);
    clearTimeout(timer);
    return location;
  }

  async function recordOriginal(identity: CaptureIdentity, replacedPhotoId?: string): Promise<PhotoReference> {
    const originalPath = getOriginalPath(identity);
    const bytes = await fileStorage.readBytes(resolvePath(originalPath));
    if (bytes.length === 0) {
      await fileStorage.delete(resolvePath(originalPath));
      throw new AppError('camera_failed', 'The camera returned an empty file.');
    }
    const sha256 = await services.crypto.computeSha256(bytes);
    return database.write(async (sql) => {
      const photo = await insertPhoto(sql, { ...identity, originalPath, sha256, sizeBytes: bytes.length }, createId);
      if (replacedPhotoId && photo.fileId === identity.fileId) {
        await recordChange(sql, photo.fileId, { type: 'deletePhoto', photoId: replacedPhotoId });
      }
      return photo;
    });
  }

  /** If this fails, screens show the original until the server's thumbnail arrives. */
  async function storeThumbnail(identity: CaptureIdentity, photo: PhotoReference): Promise<void> {
    const originalPath = resolvePath(getOriginalPath(identity));
    await fileStorage.createThumbnail(originalPath, resolvePath(getThumbnailPath(photo)), THUMBNAIL_SIDE_PX);
    await database.write((sql) => markThumbnailStored(sql, photo));
  }

  async function storeLocation(photo: PhotoReference, pendingLocation: Promise<Location | null> | null): Promise<void> {
    const location = await pendingLocation;
    if (!location) return;
    await database.write(async (sql) => {
      const file = await readFileRow(sql, photo.fileId);
      if (file?.locationEnabled) await sql.update(photos).set({ location }).where(eq(photos.id, photo.id));
    });
  }

  /** Records the photo, then keeps it from the upload queue until its thumbnail and location are settled. */
  function processPhoto(
    identity: CaptureIdentity,
    record: () => Promise<PhotoReference>,
    pendingLocation: Promise<Location | null> | null,
  ): Promise<PhotoReference> {
    activeCaptures.set(identity.id, identity.fileId);
    const recording = record();
    const completion = recording
      .then((photo) =>
        Promise.allSettled([runSerially(() => storeThumbnail(identity, photo)), storeLocation(photo, pendingLocation)]),
      )
      // The caller gets a failed recording through the returned promise.
      .catch(() => undefined)
      .then(() => {
        activeCaptures.delete(identity.id);
        completions.delete(completion);
        engine.requestSync();
      });
    completions.add(completion);
    return recording;
  }

  async function listUnrecordedOriginals(): Promise<CaptureIdentity[]> {
    const settledOriginals = (await fileStorage.listFileNames(resolvePath(ORIGINALS_DIRECTORY)))
      .flatMap((fileName) => parseOriginalName(fileName) ?? [])
      .filter((identity) => !activeCaptures.has(identity.id));
    const referencedPaths = await database.read(readReferencedPaths);
    const unrecordedOriginals = [];
    for (const identity of settledOriginals) {
      const path = getOriginalPath(identity);
      // Cleanup deletes the file before its row, so a file that exists after the query is not obsolete.
      if (!referencedPaths.has(path) && (await fileStorage.exists(resolvePath(path)))) {
        unrecordedOriginals.push(identity);
      }
    }
    return unrecordedOriginals;
  }

  async function recoverOriginal(identity: CaptureIdentity): Promise<void> {
    try {
      await processPhoto(identity, () => runSerially(() => recordOriginal(identity)), null);
    } catch (error) {
      if (!(error instanceof AppError)) crashReporter.reportError(error);
    }
  }

  return {
    isStorageLow,
    listUnrecordedOriginals,

    /** Takes a photo, and resolves once it is stored, hashed and queued. */
    async capturePhoto({ file, itemId, replacedPhotoId, takePhoto }: CaptureRequest): Promise<void> {
      if (file.photos.length >= MAX_PHOTO_COUNT && !replacedPhotoId) {
        throw new AppError('too_many_photos', `File ${file.id} already has ${MAX_PHOTO_COUNT} photos.`);
      }
      const identity = { id: createId(), fileId: file.id, itemId, capturedAt: getDeviceTimestamp() };
      async function takeAndRecordPhoto(): Promise<PhotoReference> {
        await fileStorage.moveFromCache(await takePhoto(), resolvePath(getOriginalPath(identity)));
        return runSerially(() => recordOriginal(identity, replacedPhotoId));
      }
      try {
        await processPhoto(identity, takeAndRecordPhoto, file.locationEnabled ? getLocation() : null);
      } catch (error) {
        if (error instanceof AppError) throw error;
        const reason = (await isStorageLow()) ? 'storage_full' : 'camera_failed';
        throw new AppError(reason, `Photo ${identity.id} was not recorded.`, { cause: error });
      }
    },

    /** Records every original that was saved without its row, because the app stopped or the disk was full. */
    recoverOriginals: (): Promise<void> =>
      runRecoveryExclusively(async () => {
        for (const identity of await listUnrecordedOriginals()) await recoverOriginal(identity);
      }),

    async waitUntilIdle(): Promise<void> {
      while (completions.size > 0) await Promise.all(completions);
    },
  };
}
