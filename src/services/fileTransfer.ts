import { fetch } from 'expo/fetch';
import { File, FileMode } from 'expo-file-system';
import { AppState } from 'react-native';

import { createTemporaryDirectory, deleteIfExists, getStoredFile, moveToStorage, readByteRange } from './files';
import type { DownloadRequest, FileTransfer, TransferResponse, UploadRequest } from './types';

async function sendFile(file: File, { url, headers, signal, onProgress }: UploadRequest): Promise<TransferResponse> {
  const task = file.createUploadTask(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    // An iOS background session continues after the user leaves the app, but defers a task that starts after that.
    sessionType: AppState.currentState === 'background' ? 'foreground' : 'background',
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
  try {
    const { status, body } = await task.uploadAsync();
    return { status, body };
  } finally {
    task.release();
  }
}

async function upload(request: UploadRequest): Promise<TransferResponse> {
  const file = getStoredFile(request.path);
  // An iOS background session raises an Objective-C exception for a missing file.
  if (!file.exists) throw new Error(`The file to upload does not exist: ${request.path}`);
  if (request.startOffset === 0) return sendFile(file, request);

  // An upload task can send only a whole file.
  const directory = createTemporaryDirectory();
  try {
    const remainder = new File(directory, 'remainder');
    remainder.create();
    // A damaged original can be shorter than `startOffset`. The server then refuses the empty body.
    remainder.write(readByteRange(file, Math.min(request.startOffset, file.size), file.size));
    return await sendFile(remainder, request);
  } finally {
    deleteIfExists(directory);
  }
}

async function writeStream(
  stream: ReadableStream<Uint8Array>,
  file: File,
  onProgress: (writtenByteCount: number) => void,
): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  const reader = stream.getReader();
  let writtenByteCount = 0;
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      handle.writeBytes(chunk.value);
      writtenByteCount += chunk.value.byteLength;
      onProgress(writtenByteCount);
    }
  } catch (error) {
    // Ends the request after a failed write. A stream that has failed itself rejects the call.
    await reader.cancel().catch(() => undefined);
    throw error;
  } finally {
    handle.close();
  }
}

// The download functions of expo-file-system hide the status, so they would store the body of a 202 as the file.
async function download({ url, path, headers, signal, onProgress }: DownloadRequest): Promise<TransferResponse> {
  const response = await fetch(url, { headers, signal });
  if (response.status !== 200 || !response.body) return { status: response.status, body: await response.text() };

  const totalByteCount = Number(response.headers.get('Content-Length')) || null;
  const directory = createTemporaryDirectory();
  try {
    const file = new File(directory, 'download');
    await writeStream(response.body, file, (receivedByteCount) => onProgress(receivedByteCount, totalByteCount));
    await moveToStorage(file.uri, path);
    return { status: response.status, body: '' };
  } finally {
    deleteIfExists(directory);
  }
}

export const fileTransfer: FileTransfer = { upload, download };
