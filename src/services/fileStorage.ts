import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { deleteIfExists, getStoredFile, moveToStorage } from './files';
import type { FileStorage } from './types';

const THUMBNAIL_QUALITY = 0.7;

/** Returns the URI of the thumbnail in the cache directory. */
async function renderThumbnail(sourceUri: string, maxSide: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded photo takes about 50 MB of native memory, so it is released without waiting for a collection.
  try {
    const uprightImage = await context.renderAsync();
    const isLandscape = uprightImage.width > uprightImage.height;

    const thumbnail = await context.resize(isLandscape ? { width: maxSide } : { height: maxSide }).renderAsync();
    const { uri } = await thumbnail.saveAsync({ format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY });
    uprightImage.release();
    thumbnail.release();
    return uri;
  } finally {
    context.release();
  }
}

export const fileStorage: FileStorage = {
  moveFromCache: moveToStorage,
  async createThumbnail(sourcePath, path, maxSide) {
    await moveToStorage(await renderThumbnail(getStoredFile(sourcePath).uri, maxSide), path);
  },
  readBytes: async (path) => getStoredFile(path).bytes(),
  exists: async (path) => getStoredFile(path).exists,
  async getByteCount(path) {
    const file = getStoredFile(path);
    return file.exists ? file.size : null;
  },
  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
  async delete(path) {
    const directory = new Directory(Paths.document, path);
    deleteIfExists(directory.exists ? directory : getStoredFile(path));
  },
  getUri: (path) => getStoredFile(path).uri,
  getFreeByteCount: async () => Paths.availableDiskSpace,
};
