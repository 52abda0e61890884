import './crypto';

import type * as FileSystem from 'expo-file-system';

import { installNativeModule } from './installNativeModule';

interface UploadOptions {
  httpMethod: string;
  headers: Record<string, string>;
  sessionType: string;
}

// expo-file-system publishes an in-memory version of its native module.
const inMemoryModule = jest.requireActual<{
  __resetMockFileSystem(): void;
  cacheDirectory: string;
  documentDirectory: string;
  availableDiskSpace: number;
}>('../../../node_modules/expo-file-system/mocks/FileSystem');

/** Stands for the network and the server. */
export const sendUpload = jest.fn<
  Promise<{ status: number; body: string }>,
  [request: UploadOptions & { url: string; text: string }]
>();

class FileSystemUploadTask extends globalThis.expo.SharedObject {
  private rejectUpload?: (error: Error) => void;

  start(url: string, file: FileSystem.File, options: UploadOptions) {
    return new Promise((resolve, reject) => {
      this.rejectUpload = reject;
      sendUpload({ url, text: file.textSync(), ...options }).then(resolve, reject);
    });
  }

  cancel() {
    this.rejectUpload?.(new Error('Upload was cancelled'));
  }

  override release() {
    this.cancel();
  }
}

export const nativeFileSystem = installNativeModule('FileSystem', {
  ...inMemoryModule,
  FileSystemUploadTask,
  pickDirectoryAsync: jest.fn<Promise<{ uri: string }>, []>(),
});

const { Directory, File, Paths } = jest.requireActual<typeof FileSystem>('expo-file-system');

beforeEach(() => {
  inMemoryModule.__resetMockFileSystem();
  nativeFileSystem.documentDirectory = inMemoryModule.documentDirectory;
  sendUpload.mockReset().mockResolvedValue({ status: 200, body: '' });
});

function writeFile(file: FileSystem.File, content: string | Uint8Array): string {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

/** Returns the file's URI. */
export function writeCacheFile(name: string, content: string | Uint8Array): string {
  return writeFile(new File(Paths.cache, name), content);
}

/** Returns the file's URI. */
export function writeStoredFile(path: string, content: string | Uint8Array): string {
  return writeFile(new File(Paths.document, path), content);
}

export function readText(uri: string): string {
  return new File(uri).textSync();
}

export function listFileUris(directoryUri: string): string[] {
  return new Directory(directoryUri)
    .list()
    .flatMap((entry) => (entry instanceof File ? entry.uri : listFileUris(entry.uri)));
}

export function clearCache(): void {
  Paths.cache.list().forEach((entry) => entry.delete());
}

/** iOS gives the app's container a new path with an update. */
export async function moveContainer(): Promise<void> {
  new Directory('file:///updated').create({ intermediates: true });
  await Paths.document.move(new Directory('file:///updated'));
  nativeFileSystem.documentDirectory = 'file:///updated/document/';
}
