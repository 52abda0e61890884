import type { DownloadRequest, FileTransfer, TransferResponse } from '@/services/types';

import { createTransfers, IDLE_TIMEOUT_MS } from './transfers';

function startDownload() {
  const link = { reportProgress: () => {}, finish: () => {} };
  const download = ({ signal, onProgress }: DownloadRequest) =>
    new Promise<TransferResponse>((resolve, reject) => {
      link.reportProgress = () => onProgress(1, null);
      link.finish = () => resolve({ status: 200, body: '' });
      signal.addEventListener('abort', () => reject(new Error('Aborted.')));
    });
  const credentials = { token: 'token', signal: new AbortController().signal, onUnauthorized: jest.fn() };
  const transfers = createTransfers('https://api.example.com', { download } as FileTransfer, credentials);
  const callerController = new AbortController();
  const result = transfers.download('/route', 'path', { signal: callerController.signal });
  return { link, result, callerController };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('never times out a slow transfer that still moves', async () => {
  const { link, result } = startDownload();

  for (let stepCount = 0; stepCount < 100; stepCount++) {
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    link.reportProgress();
  }
  link.finish();

  await expect(result).resolves.toBe(true);
});

it('aborts a transfer that has stalled', async () => {
  const { result } = startDownload();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ reason: 'offline' });
});

it('aborts a transfer that the caller cancels', async () => {
  const { result, callerController } = startDownload();

  callerController.abort();

  await expect(result).rejects.toMatchObject({ cause: new Error('Aborted.') });
});
