import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createTemporaryDirectory, deleteIfExists, getStoredFile } from './files';
import type { ExportedFile, Sharing } from './types';

const UNIFORM_TYPE_IDENTIFIERS: Record<ExportedFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
};

// The codes of iOS and of Android.
const PICKER_CANCELLED_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function createNamedCopy(path: string, fileName: string): Promise<File> {
  // `File` leaves square brackets in a path segment unescaped, and Android then rejects the URI.
  const copy = new File(`${createTemporaryDirectory().uri}/${encodeURIComponent(fileName)}`);
  await getStoredFile(path).copy(copy);
  return copy;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && PICKER_CANCELLED_CODES.includes(error.code)) return null;
    throw error;
  }
}

function findUnusedFileName(directory: Directory, fileName: string): string {
  // Shared storage can compare names without case.
  const usedNames = new Set(directory.list().map((entry) => entry.name.toLowerCase()));
  const extensionIndex = fileName.lastIndexOf('.');
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate.toLowerCase()); copyNumber++) {
    candidate = `${fileName.slice(0, extensionIndex)} (${copyNumber})${fileName.slice(extensionIndex)}`;
  }
  return candidate;
}

export const sharing: Sharing = {
  async share({ path, fileName, mimeType }) {
    // The copy stays until the next launch: on Android, the recipient can read it after `shareAsync` resolves.
    const copy = await createNamedCopy(path, fileName);
    await shareAsync(copy.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: fileName });
  },
  async save({ path, fileName }) {
    const directory = await pickDirectory();
    if (!directory) return false;
    // A file in an Android document tree has no URI before it exists, so it takes its name from the source.
    const copy = await createNamedCopy(path, findUnusedFileName(directory, fileName));
    try {
      await copy.copy(directory);
      return true;
    } finally {
      deleteIfExists(copy.parentDirectory);
    }
  },
  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    try {
      return await copy.bytes();
    } finally {
      deleteIfExists(copy);
    }
  },
};
