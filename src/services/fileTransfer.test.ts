import { cancelStreaming, sendRequest } from '../../tests/support/native/fetch';
import {
  listFileUris,
  nativeFileSystem,
  readText,
  sendUpload,
  writeStoredFile,
} from '../../tests/support/native/fileSystem';

import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { getStoredFile } from './files';
import { fileTransfer } from './fileTransfer';
import type { DownloadRequest, UploadRequest } from './types';

const URL = 'https://api.example.com/resource';
const PATH = 'accounts/1/file';
const HEADERS = { Authorization: 'Bearer token' };

function buildRequest() {
  return { url: URL, path: PATH, headers: HEADERS, signal: new AbortController().signal, onProgress: jest.fn() };
}

const upload = (request?: Partial<UploadRequest>) =>
  fileTransfer.upload({ ...buildRequest(), startOffset: 0, ...request });
const download = (request?: Partial<DownloadRequest>) => fileTransfer.download({ ...buildRequest(), ...request });

afterEach(() => jest.restoreAllMocks());

describe('upload', () => {
  beforeEach(() => {
    AppState.currentState = 'active';
    writeStoredFile(PATH, '0123456789');
  });

  it('sends the whole file with PUT and the headers', async () => {
    await upload();

    expect(sendUpload.mock.lastCall?.[0]).toMatchObject({
      url: URL,
      httpMethod: 'PUT',
      headers: HEADERS,
      text: '0123456789',
    });
  });

  it('sends only the bytes from startOffset', async () => {
    await upload({ startOffset: 7 });

    expect(sendUpload.mock.lastCall?.[0].text).toBe('789');
  });

  it('counts progress from startOffset', async () => {
    const onProgress = jest.fn();

    await upload({ startOffset: 7, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(3);
  });

  it('resolves with an error status and its body', async () => {
    sendUpload.mockResolvedValue({ status: 503, body: 'unavailable' });

    expect(await upload()).toEqual({ status: 503, body: 'unavailable' });
  });

  it('keeps only the original after a resumed upload breaks off', async () => {
    sendUpload.mockRejectedValue(new Error('The network connection was lost.'));

    await expect(upload({ startOffset: 7 })).rejects.toThrow('connection was lost');

    expect(listFileUris(nativeFileSystem.cacheDirectory)).toEqual([]);
    expect(readText(getStoredFile(PATH).uri)).toBe('0123456789');
  });

  it('rejects when it is aborted', async () => {
    sendUpload.mockReturnValue(new Promise(() => undefined));
    const controller = new AbortController();
    const response = upload({ signal: controller.signal });

    controller.abort();

    await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('rejects a missing file before it reaches the native task', async () => {
    await expect(upload({ path: 'missing' })).rejects.toThrow('The file to upload does not exist');
  });

  it.each([
    ['active', 'background'],
    ['background', 'foreground'],
  ] as const)('in app state %s uses a %s session', async (appState, sessionType) => {
    AppState.currentState = appState;

    await upload();

    expect(sendUpload.mock.lastCall?.[0].sessionType).toBe(sessionType);
  });
});

describe('download', () => {
  it('stores every chunk of a 200 response', async () => {
    sendRequest.mockResolvedValue({ status: 200, chunks: ['%PDF', '-1.7'] });

    expect(await download()).toEqual({ status: 200, body: '' });

    expect(readText(getStoredFile(PATH).uri)).toBe('%PDF-1.7');
  });

  it('sends the headers', async () => {
    sendRequest.mockResolvedValue({ status: 200, chunks: [] });

    await download();

    expect(sendRequest).toHaveBeenCalledWith(URL, [['Authorization', 'Bearer token']]);
  });

  it.each<[[string, string][], number | null]>([
    [[['content-length', '5']], 5],
    [[], null],
  ])('with headers %j reports progress towards %s', async (headers, totalByteCount) => {
    sendRequest.mockResolvedValue({ status: 200, headers, chunks: ['ab', 'cde'] });
    const onProgress = jest.fn();

    await download({ onProgress });

    expect(onProgress.mock.calls).toEqual([
      [2, totalByteCount],
      [5, totalByteCount],
    ]);
  });

  it.each([202, 404, 503])('returns the body of a %i response and stores nothing', async (status) => {
    sendRequest.mockResolvedValue({ status, chunks: ['{}'] });

    expect(await download()).toEqual({ status, body: '{}' });

    expect(getStoredFile(PATH).exists).toBe(false);
  });

  it('leaves no partial file when the connection is lost', async () => {
    sendRequest.mockResolvedValue({ status: 200, chunks: ['%PDF'], ending: 'disconnect' });

    await expect(download()).rejects.toThrow('connection was lost');

    expect(getStoredFile(PATH).exists).toBe(false);
    expect(listFileUris(nativeFileSystem.cacheDirectory)).toEqual([]);
  });

  it('rejects when a stalled response is aborted', async () => {
    sendRequest.mockResolvedValue({ status: 200, chunks: ['%PDF'], ending: 'stall' });
    const controller = new AbortController();

    const response = download({ signal: controller.signal, onProgress: () => controller.abort() });

    await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('ends the request when the disk is full', async () => {
    sendRequest.mockResolvedValue({ status: 200, chunks: ['%PDF'], ending: 'stall' });
    const writeBytes = () => {
      throw new Error('No space left on device');
    };
    jest
      .spyOn(File.prototype, 'open')
      .mockReturnValue({ writeBytes, readBytes: jest.fn(), close: jest.fn(), offset: 0, size: 0 });

    await expect(download()).rejects.toThrow('No space left');

    expect(cancelStreaming).toHaveBeenCalled();
  });
});
