import {
  clearCache,
  listFileUris,
  moveContainer,
  nativeFileSystem,
  readText,
  writeCacheFile,
  writeStoredFile,
} from '../../tests/support/native/fileSystem';
import { unreleasedObjects } from '../../tests/support/native/imageManipulator';

import { fileStorage } from './fileStorage';

const PHOTO_PATH = 'accounts/1/originals/photo.jpg';
const THUMBNAIL_PATH = 'accounts/1/files/2/thumbnail.jpg';
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9]);

describe('moveFromCache', () => {
  it('keeps the bytes after the system clears the cache', async () => {
    await fileStorage.moveFromCache(writeCacheFile('shot.jpg', JPEG_BYTES), PHOTO_PATH);

    clearCache();

    expect(await fileStorage.readBytes(PHOTO_PATH)).toEqual(JPEG_BYTES);
  });

  it('leaves no copy in the cache', async () => {
    await fileStorage.moveFromCache(writeCacheFile('shot.jpg', JPEG_BYTES), PHOTO_PATH);

    expect(listFileUris(nativeFileSystem.cacheDirectory)).toEqual([]);
  });

  it('rejects if the source is missing', async () => {
    await expect(fileStorage.moveFromCache(`${nativeFileSystem.cacheDirectory}shot.jpg`, PHOTO_PATH)).rejects.toThrow();
  });
});

it('resolves a path after the container has moved', async () => {
  writeStoredFile(PHOTO_PATH, 'photo');

  await moveContainer();

  expect(readText(fileStorage.getUri(PHOTO_PATH))).toBe('photo');
});

describe('getByteCount', () => {
  it('returns the size of a stored file', async () => {
    writeStoredFile(PHOTO_PATH, 'photo');

    expect(await fileStorage.getByteCount(PHOTO_PATH)).toBe(5);
  });

  it('returns null for a missing file', async () => {
    expect(await fileStorage.getByteCount(PHOTO_PATH)).toBeNull();
  });
});

describe('createThumbnail', () => {
  const landscapePhoto = JSON.stringify({ width: 4000, height: 3000 });

  it.each([
    ...[1, 2, 3, 4].map((exifOrientation) => ({ exifOrientation, width: 480, height: 360 })),
    ...[5, 6, 7, 8].map((exifOrientation) => ({ exifOrientation, width: 360, height: 480 })),
  ])('limits the upright long side for EXIF orientation $exifOrientation', async ({ exifOrientation, ...size }) => {
    writeStoredFile(PHOTO_PATH, JSON.stringify({ width: 4000, height: 3000, exifOrientation }));

    await fileStorage.createThumbnail(PHOTO_PATH, THUMBNAIL_PATH, 480);

    expect(JSON.parse(readText(fileStorage.getUri(THUMBNAIL_PATH)))).toEqual({ ...size, format: 'jpeg' });
  });

  it('does not change the source', async () => {
    const sourceUri = writeStoredFile(PHOTO_PATH, landscapePhoto);

    await fileStorage.createThumbnail(PHOTO_PATH, THUMBNAIL_PATH, 480);

    expect(readText(sourceUri)).toBe(landscapePhoto);
  });

  it('releases the decoded images', async () => {
    writeStoredFile(PHOTO_PATH, landscapePhoto);

    await fileStorage.createThumbnail(PHOTO_PATH, THUMBNAIL_PATH, 480);

    expect(unreleasedObjects.size).toBe(0);
  });

  it('writes no file for a corrupt source', async () => {
    writeStoredFile(PHOTO_PATH, 'corrupt');

    await expect(fileStorage.createThumbnail(PHOTO_PATH, THUMBNAIL_PATH, 480)).rejects.toThrow();

    expect(await fileStorage.exists(THUMBNAIL_PATH)).toBe(false);
  });
});

describe('listFileNames', () => {
  it('returns the files and not the subdirectories', async () => {
    writeStoredFile('directory/a b.jpg', '');
    writeStoredFile('directory/nested/c.jpg', '');

    expect(await fileStorage.listFileNames('directory')).toEqual(['a b.jpg']);
  });

  it('returns no names for a missing directory', async () => {
    expect(await fileStorage.listFileNames('missing')).toEqual([]);
  });
});

describe('delete', () => {
  it.each([PHOTO_PATH, 'accounts/1'])('removes only what is at or below %s', async (path) => {
    writeStoredFile(PHOTO_PATH, '');
    const otherUri = writeStoredFile('accounts/10/photo.jpg', '');

    await fileStorage.delete(path);

    expect(listFileUris(nativeFileSystem.documentDirectory)).toEqual([otherUri]);
  });

  it('accepts a missing path', async () => {
    await expect(fileStorage.delete('missing')).resolves.toBeUndefined();
  });
});

it('reports the current free space', async () => {
  nativeFileSystem.availableDiskSpace = 49_000_000;

  expect(await fileStorage.getFreeByteCount()).toBe(49_000_000);
});
