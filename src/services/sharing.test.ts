import {
  listFileUris,
  nativeFileSystem,
  readText,
  writeCacheFile,
  writeStoredFile,
} from '../../tests/support/native/fileSystem';
import { createCodedError } from '../../tests/support/native/installNativeModule';
import { nativeDocumentPicker, nativeSharing } from '../../tests/support/native/sharing';

import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteTemporaryDirectories } from './files';
import { sharing } from './sharing';
import type { ExportedFile } from './types';

const REPORT: ExportedFile = { path: 'report.pdf', fileName: 'Flat #3 100% été.pdf', mimeType: 'application/pdf' };

function preparePickedDirectory(): Directory {
  const directory = new Directory('file:///picked');
  directory.create({ intermediates: true });
  nativeFileSystem.pickDirectoryAsync.mockResolvedValue(directory);
  return directory;
}

function readFiles(uris: string[]): Record<string, string> {
  return Object.fromEntries(uris.map((uri) => [new File(uri).name, readText(uri)]));
}

beforeEach(() => {
  jest.clearAllMocks();
  writeStoredFile(REPORT.path, '%PDF');
});

describe('share', () => {
  it('offers a copy under fileName', async () => {
    await sharing.share(REPORT);

    expect(readFiles(nativeSharing.shareAsync.mock.calls.map(([uri]) => uri))).toEqual({ [REPORT.fileName]: '%PDF' });
  });

  it('escapes square brackets in the URI', async () => {
    await sharing.share({ ...REPORT, fileName: 'Flat [3B].pdf' });

    expect(nativeSharing.shareAsync.mock.lastCall?.[0]).toMatch(/\/Flat%20%5B3B%5D\.pdf$/);
  });

  it('declares the type for both platforms', async () => {
    await sharing.share(REPORT);

    expect(nativeSharing.shareAsync.mock.lastCall?.[1]).toMatchObject({
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('leaves no copy after the temporary directories are deleted', async () => {
    await sharing.share(REPORT);

    deleteTemporaryDirectories();

    expect(listFileUris(nativeFileSystem.cacheDirectory)).toEqual([]);
  });
});

describe('save', () => {
  it('copies the file to the picked directory', async () => {
    const directory = preparePickedDirectory();

    expect(await sharing.save(REPORT)).toBe(true);

    expect(readFiles(listFileUris(directory.uri))).toEqual({ [REPORT.fileName]: '%PDF' });
  });

  it('numbers the copy instead of replacing a file of the same name', async () => {
    const directory = preparePickedDirectory();
    new File(directory, 'flat.pdf').write('earlier');

    await sharing.save({ ...REPORT, fileName: 'Flat.pdf' });

    expect(readFiles(listFileUris(directory.uri))).toEqual({ 'flat.pdf': 'earlier', 'Flat (2).pdf': '%PDF' });
  });

  it('returns false if the user cancels', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    nativeFileSystem.pickDirectoryAsync.mockRejectedValue(createCodedError(code));

    expect(await sharing.save(REPORT)).toBe(false);
  });

  it('rejects if the picker fails', async () => {
    nativeFileSystem.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKING_IN_PROGRESS'));

    await expect(sharing.save(REPORT)).rejects.toMatchObject({ code: 'ERR_PICKING_IN_PROGRESS' });
  });
});

describe('pickPdf', () => {
  function preparePickedPdf(): string {
    const uri = writeCacheFile('picked.pdf', new Uint8Array([1, 2]));
    nativeDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
    return uri;
  }

  it('returns the bytes', async () => {
    preparePickedPdf();

    expect(await sharing.pickPdf()).toEqual(new Uint8Array([1, 2]));
  });

  it("deletes the picker's copy", async () => {
    const uri = preparePickedPdf();

    await sharing.pickPdf();

    expect(new File(uri).exists).toBe(false);
  });

  it('returns null if the user cancels', async () => {
    nativeDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await sharing.pickPdf()).toBeNull();
  });
});
