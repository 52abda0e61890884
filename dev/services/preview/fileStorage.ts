import type { FileStorage } from '@/services/types';

import { getSwitch } from '../switches';
import type { BlobStore } from './blobStore';

const DEFAULT_FREE_BYTE_COUNT = 32_000_000_000;

async function renderThumbnail(source: Blob, maxSide: number): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const scale = maxSide / Math.max(bitmap.width, bitmap.height);
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
}

export function createPreviewFileStorage(blobStore: BlobStore): FileStorage {
  const listDescendants = (directoryPath: string) =>
    blobStore.listPaths().filter((path) => path.startsWith(`${directoryPath}/`));

  return {
    async moveFromCache(cacheUri, path) {
      await blobStore.put(path, await (await fetch(cacheUri)).blob());
      URL.revokeObjectURL(cacheUri);
    },
    createThumbnail: async (sourcePath, path, maxSide) =>
      blobStore.put(path, await renderThumbnail(blobStore.get(sourcePath), maxSide)),
    readBytes: async (path) => new Uint8Array(await blobStore.get(path).arrayBuffer()),
    exists: async (path) => blobStore.listPaths().includes(path),
    getByteCount: async (path) => (blobStore.listPaths().includes(path) ? blobStore.get(path).size : null),
    listFileNames: async (directoryPath) =>
      listDescendants(directoryPath)
        .map((path) => path.slice(directoryPath.length + 1))
        .filter((name) => !name.includes('/')),
    async delete(path) {
      await Promise.all([path, ...listDescendants(path)].map(blobStore.delete));
    },
    getUri: blobStore.getUri,
    getFreeByteCount: async () => getSwitch('freeByteCount') ?? DEFAULT_FREE_BYTE_COUNT,
  };
}
