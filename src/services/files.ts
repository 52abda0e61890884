import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';

export function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

/** The cache and the documents are on one volume, so the move is an atomic rename. */
export async function moveToStorage(cacheUri: string, path: string): Promise<void> {
  const destination = getStoredFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(cacheUri).move(destination, { overwrite: true });
}

export function readByteRange(file: File, startOffset: number, endOffset: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = startOffset;
    return handle.readBytes(endOffset - startOffset);
  } finally {
    handle.close();
  }
}

/** Creates an empty directory in the cache, which `deleteTemporaryDirectories` removes at the latest. */
export function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

export function deleteTemporaryDirectories(): void {
  deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
