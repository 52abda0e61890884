import { isUpload } from '../support/faultProxy';
import { buildJpeg, createAccountClient, getServerFile } from '../support/testApi';
import { computeSha256 } from '../support/testPhone';
import {
  capturePhoto,
  createFile,
  createReadyFile,
  getFile,
  restartApp,
  sealFile,
  startPhone,
  syncPhone,
  waitUntilIdle,
  type RunningPhone,
} from '../support/workspaces';

async function getUploadStates(running: RunningPhone, fileId: string) {
  return (await getFile(running, fileId)).photos.map((photo) => photo.uploadState);
}

async function captureOffline(photoCount: number) {
  const running = await startPhone();
  running.phone.setOffline(true);
  const file = await createFile(running);
  for (let itemIndex = 0; itemIndex < photoCount; itemIndex++) await capturePhoto(running, file, { itemIndex });
  await waitUntilIdle(running);
  return { running, file };
}

it('verifies photos that were taken offline before a restart', async () => {
  const { running, file } = await captureOffline(3);

  running.phone.setOffline(false);
  const restarted = await restartApp(running);
  await waitUntilIdle(restarted);

  expect(await getUploadStates(restarted, file.id)).toEqual(['verified', 'verified', 'verified']);
});

it('is offline while the server does not answer', async () => {
  const { running } = await captureOffline(1);

  expect(running.workspace.syncState.getState().isOffline).toBe(true);
});

it('uploads at most 3 photos at once', async () => {
  const { running } = await captureOffline(8);
  const activeCounts: number[] = [];
  running.workspace.syncState.subscribe((state) => activeCounts.push(Object.keys(state.uploadProgress).length));

  running.phone.setOffline(false);
  await syncPhone(running);

  expect(Math.max(...activeCounts)).toBe(3);
});

it('marks as refused a photo whose original is missing, and finishes the others', async () => {
  const { running, file } = await captureOffline(2);
  await running.phone.fileStorage.delete(running.phone.fileStorage.listOriginalPaths()[0] ?? '');

  running.phone.setOffline(false);
  await syncPhone(running);

  expect((await getFile(running, file.id)).photos).toMatchObject([
    { uploadState: 'refused', refusalReason: 'original_missing' },
    { uploadState: 'verified' },
  ]);
});

it('marks as refused a photo whose original is corrupt, and finishes the others', async () => {
  const { running, file } = await captureOffline(2);
  running.phone.fileStorage.files.get(running.phone.fileStorage.listOriginalPaths()[0] ?? '')?.fill(0, 100, 200);

  running.phone.setOffline(false);
  await syncPhone(running);

  expect((await getFile(running, file.id)).photos).toMatchObject([
    { uploadState: 'refused', refusalReason: 'original_corrupt' },
    { uploadState: 'verified' },
  ]);
});

it.each([
  ['a storage failure', { type: 'errorStatus', status: 503, reason: 'service_unavailable' }],
  ['a proxy’s 404 page', { type: 'errorStatus', status: 404 }],
  ['a 200 without a verdict', { type: 'errorStatus', status: 200 }],
  ['a lost request', { type: 'lostRequest' }],
] as const)('keeps the original queued after %s', async (_name, fault) => {
  const running = await startPhone();
  const file = await createFile(running);
  running.phone.network.failOnce(isUpload, fault);

  await capturePhoto(running, file);
  await waitUntilIdle(running);

  expect(await getUploadStates(running, file.id)).toEqual(['queued']);
  expect(running.phone.fileStorage.listOriginalPaths()).toHaveLength(1);
});

it('stores a photo once when the answer to its upload is lost', async () => {
  const running = await startPhone();
  const file = await createFile(running);
  running.phone.network.failOnce(isUpload, { type: 'lostResponse' });

  await capturePhoto(running, file);
  await syncPhone(running);

  expect((await getServerFile(running.account, file.id)).photos).toHaveLength(1);
  expect(await getUploadStates(running, file.id)).toEqual(['verified']);
});

it('keeps the original when a pull lists its photo id with another hash', async () => {
  const running = await startPhone();
  const file = await createFile(running);
  running.phone.network.failOnce(isUpload, { type: 'errorStatus', status: 503 });
  await capturePhoto(running, file);
  await waitUntilIdle(running);
  const [photo] = (await getFile(running, file.id)).photos;
  const otherBytes = Buffer.from(buildJpeg());
  await createAccountClient(running.account).put(`/files/${file.id}/photos/${photo?.id}`, otherBytes, {
    headers: {
      'Content-Type': 'image/jpeg',
      'X-Sha256': computeSha256(otherBytes),
      'X-Item-Id': photo?.itemId,
      'X-Captured-At': photo?.capturedAt,
    },
  });

  running.workspace.engine.requestPull(file.id);
  await waitUntilIdle(running);

  expect(running.phone.fileStorage.listOriginalPaths()).toHaveLength(1);
});

it('sends less than 20% again of a 4 MB upload that was cut at 90%, after a restart', async () => {
  const running = await startPhone();
  const file = await createFile(running);
  const bytes = buildJpeg(4_000_000);
  running.phone.network.failOnce(isUpload, { type: 'brokenUpload', fraction: 0.9 });
  await capturePhoto(running, file, { bytes });
  await waitUntilIdle(running);

  const restarted = await restartApp(running);
  await waitUntilIdle(restarted);

  expect(await getUploadStates(restarted, file.id)).toEqual(['verified']);
  const [, ...laterUploads] = running.phone.network.requests.filter(isUpload);
  const resentByteCount = laterUploads.reduce((sum, upload) => sum + upload.bodyByteCount, 0);
  expect(resentByteCount).toBeLessThan(bytes.length * 0.2);
});

it('shows the refusal of an upload whose connection is reset before its body is sent', async () => {
  const running = await startPhone();
  const file = await createFile(running);
  running.phone.network.chooseFault = (request) =>
    isUpload(request) && request.bodyByteCount > 100_000 ? { type: 'lostRequest' } : null;

  await capturePhoto(running, file, { bytes: buildJpeg(50 * 1024 * 1024) });
  await syncPhone(running);

  expect((await getFile(running, file.id)).photos).toMatchObject([
    { uploadState: 'refused', refusalReason: 'photo_too_large' },
  ]);
});

it('sends the deletion of a retaken photo first, so that a full file has room for the new one', async () => {
  const running = await startPhone();
  const file = await createReadyFile(running);
  const { network } = running.phone;
  network.failOnce(({ method }) => method === 'DELETE', { type: 'errorStatus', status: 503 });
  network.requests.length = 0;

  await capturePhoto(running, file, { replacedPhotoId: file.photos[0]?.id });
  await syncPhone(running);

  const methods = network.requests.map(({ method }) => method).filter((method) => method !== 'GET');
  expect(methods).toEqual(['DELETE', 'DELETE', 'PUT']);
});

it('shows the server’s reason for a photo that is not a JPEG', async () => {
  const running = await startPhone();
  const file = await createFile(running);

  await capturePhoto(running, file, { bytes: new Uint8Array(Buffer.from('\x89PNG\r\n\x1a\n'.repeat(9), 'latin1')) });
  await waitUntilIdle(running);

  expect((await getFile(running, file.id)).photos).toMatchObject([
    { uploadState: 'refused', refusalReason: 'not_jpeg' },
  ]);
});

it('uploads another file’s photos while one file cannot be created', async () => {
  const running = await startPhone();
  running.phone.network.failOnce(({ method }) => method === 'POST', { type: 'errorStatus', status: 500 });
  await capturePhoto(running, await createFile(running));

  const otherFile = await createFile(running);
  await capturePhoto(running, otherFile);
  await waitUntilIdle(running);

  expect(await getUploadStates(running, otherFile.id)).toEqual(['verified']);
});

it('seals although the system never reports that the network is back', async () => {
  const running = await startPhone();
  running.phone.network.setOffline(true);
  const file = await createReadyFile(running);

  running.phone.network.setOffline(false);

  expect((await sealFile(running, file.id)).status).toBe('sealed');
});

describe('a mismatch', () => {
  async function uploadAlteredPhoto() {
    const running = await startPhone();
    const { id } = await createFile(running);
    running.phone.network.failOnce(isUpload, { type: 'alteredUpload' });
    await capturePhoto(running, await getFile(running, id));
    await waitUntilIdle(running);
    return { running, file: await getFile(running, id) };
  }

  it('is never retried automatically', async () => {
    const { running, file } = await uploadAlteredPhoto();

    await syncPhone(running);

    expect(await getUploadStates(running, file.id)).toEqual(['mismatch']);
  });

  it('is verified when the user uploads the original again', async () => {
    const { running, file } = await uploadAlteredPhoto();

    await running.workspace.edits.retryUpload(file.photos[0]?.id ?? '');
    await waitUntilIdle(running);

    expect(await getUploadStates(running, file.id)).toEqual(['verified']);
  });
});

describe('retries', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  it('come after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const running = await startPhone();
    const attemptTimesMs: number[] = [];
    running.phone.network.chooseFault = (request) => {
      if (!isUpload(request)) return null;
      attemptTimesMs.push(Date.now());
      return { type: 'errorStatus', status: 503 };
    };
    await capturePhoto(running, await createFile(running));
    await waitUntilIdle(running);

    while (attemptTimesMs.length < 6) {
      jest.advanceTimersToNextTimer();
      await waitUntilIdle(running);
    }

    const delaysMs = attemptTimesMs.slice(1).map((timeMs, index) => timeMs - (attemptTimesMs[index] ?? 0));
    expect(delaysMs).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
  });

  it('drain the queue without any event from the system', async () => {
    const { running, file } = await captureOffline(2);

    running.phone.network.setOffline(false);
    jest.advanceTimersByTime(5_000);
    await waitUntilIdle(running);

    expect(await getUploadStates(running, file.id)).toEqual(['verified', 'verified']);
  });
});
