import type { Photo } from '@/inspection/types';
import type { DownloadRequest, FileTransfer, TransferResponse } from '@/services/types';

import { ApiError, createOfflineError, getAuthorizationHeader, type Credentials } from './client';
import type { PhotoUploadResult } from './generated/types.gen';

/** A transfer is aborted after this long without progress, however long it has run. */
export const IDLE_TIMEOUT_MS = 60_000;

interface PhotoUpload {
  photo: Photo;
  path: string;
  startOffset: number;
  onProgress?(sentByteCount: number): void;
}

export type DownloadOptions = Partial<Pick<DownloadRequest, 'onProgress' | 'signal'>>;

/** The requests with binary bodies, which axios would copy through base64. They fail like the client's. */
export interface Transfers {
  uploadPhoto(upload: PhotoUpload): Promise<PhotoUploadResult>;
  /** Returns false if the server is still preparing the resource. */
  download(route: string, path: string, options?: DownloadOptions): Promise<boolean>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function getPhotoHeaders({ sha256, itemId, capturedAt, location, sizeBytes }: Photo, startOffset: number) {
  const coordinates = [location?.lat, location?.lng, location?.accuracyM].filter((value) => typeof value === 'number');
  return {
    'Content-Type': 'image/jpeg',
    'X-Sha256': sha256,
    'X-Item-Id': itemId,
    'X-Captured-At': capturedAt,
    ...(location && { 'X-Location': coordinates.map((value) => value.toFixed(7)).join(',') }),
    ...(startOffset > 0 && { 'Content-Range': `bytes ${startOffset}-${sizeBytes - 1}/${sizeBytes}` }),
  };
}

export function createTransfers(apiUrl: string, fileTransfer: FileTransfer, credentials: Credentials): Transfers {
  async function runTransfer(
    startTransfer: (signal: AbortSignal, resetIdleTimer: () => void) => Promise<TransferResponse>,
    callerSignal?: AbortSignal,
  ): Promise<TransferResponse> {
    const controller = new AbortController();
    let idleTimer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
    function abortTransfer() {
      clearTimeout(idleTimer);
      controller.abort();
    }
    function resetIdleTimer() {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
    }
    const outerSignals = [credentials.signal, callerSignal];
    for (const signal of outerSignals) signal?.addEventListener('abort', abortTransfer);
    if (outerSignals.some((signal) => signal?.aborted)) abortTransfer();

    let response;
    try {
      response = await startTransfer(controller.signal, resetIdleTimer);
    } catch (error) {
      throw createOfflineError(error);
    } finally {
      clearTimeout(idleTimer);
      for (const signal of outerSignals) signal?.removeEventListener('abort', abortTransfer);
    }
    if (response.status === 401) credentials.onUnauthorized();
    if (response.status >= 300) throw new ApiError(response.status, parseJson(response.body));
    return response;
  }

  return {
    async uploadPhoto({ photo, path, startOffset, onProgress }) {
      const response = await runTransfer((signal, resetIdleTimer) =>
        fileTransfer.upload({
          url: `${apiUrl}/files/${photo.fileId}/photos/${photo.id}`,
          path,
          headers: { ...getAuthorizationHeader(credentials), ...getPhotoHeaders(photo, startOffset) },
          startOffset,
          signal,
          onProgress(sentByteCount) {
            resetIdleTimer();
            onProgress?.(sentByteCount);
          },
        }),
      );
      const result = parseJson(response.body) as PhotoUploadResult | null;
      if (!result?.uploadState) throw new ApiError(response.status, null);
      return result;
    },

    async download(route, path, options) {
      const response = await runTransfer(
        (signal, resetIdleTimer) =>
          fileTransfer.download({
            url: `${apiUrl}${route}`,
            path,
            headers: getAuthorizationHeader(credentials),
            signal,
            onProgress(receivedByteCount, totalByteCount) {
              resetIdleTimer();
              options?.onProgress?.(receivedByteCount, totalByteCount);
            },
          }),
        options?.signal,
      );
      return response.status === 200;
    },
  };
}
