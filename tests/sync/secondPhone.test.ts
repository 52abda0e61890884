import { readAccountValue } from '@/db/accountValues';
import { listFiles } from '@/db/fileQueries';
import { subscribeToLiveEvents } from '@/sync/liveEvents';
import { pullFile } from '@/sync/pull';

import { buildJpeg, getServerFile, grantCredits, listServerFiles } from '../support/testApi';
import { addCleanUp, computeSha256, createPhone } from '../support/testPhone';
import { TestWebSocket } from '../support/webSocket';
import {
  capturePhoto,
  createFile,
  createReadyFile,
  createSealedFile,
  getFile,
  getItemId,
  getWorkspace,
  launchSession,
  sealFile,
  startPhone,
  syncPhone,
  waitUntilIdle,
  type RunningPhone,
} from '../support/workspaces';

globalThis.WebSocket = TestWebSocket;

async function startTwoPhones() {
  const first = await startPhone();
  const file = await createReadyFile(first);
  return { first, second: await startPhone(first.account), file };
}

async function reconnectPhone(running: RunningPhone) {
  running.phone.setOffline(false);
  await syncPhone(running);
}

it('gets the files, thumbnails and seals on a new phone', async () => {
  const first = await startPhone();
  const file = await createSealedFile(first);

  const second = await startPhone(first.account);

  expect(await getFile(second, file.id)).toEqual(file);
});

describe('a first pull whose file request fails', () => {
  async function startWithFailedPull(): Promise<RunningPhone> {
    const first = await startPhone();
    const file = await createReadyFile(first);
    const phone = await createPhone(first.account);
    phone.network.failOnce(({ path }) => path === `/files/${file.id}`, { type: 'errorStatus', status: 503 });
    const session = await launchSession(phone);
    const second = { phone, account: first.account, session, workspace: getWorkspace(session) };
    await waitUntilIdle(second);
    return second;
  }

  function readHasPulledFiles({ workspace }: RunningPhone) {
    return workspace.database.read((sql) => readAccountValue(sql, 'hasPulledFiles'));
  }

  it('does not count as complete', async () => {
    expect(await readHasPulledFiles(await startWithFailedPull())).toBeNull();
  });

  it('is complete after its retry', async () => {
    const second = await startWithFailedPull();

    await syncPhone(second);

    expect(await readHasPulledFiles(second)).toBe(true);
  });
});

it('keeps both phones’ edits to different items', async () => {
  const { first, second, file } = await startTwoPhones();
  second.phone.setOffline(true);

  await second.workspace.edits.updateItems(file.id, [{ id: getItemId(file, 1), note: 'Second' }]);
  await first.workspace.edits.updateItems(file.id, [{ id: getItemId(file, 0), note: 'First' }]);
  await syncPhone(first);
  await reconnectPhone(second);

  expect((await getFile(second, file.id)).items.slice(0, 2)).toMatchObject([{ note: 'First' }, { note: 'Second' }]);
});

it('does not overwrite an unsent edit with a pull', async () => {
  const { first, second, file } = await startTwoPhones();
  await first.workspace.edits.updateFile(file.id, { note: 'From the first phone' });
  await syncPhone(first);
  second.phone.network.chooseFault = ({ method }) => (method === 'PATCH' ? { type: 'errorStatus', status: 503 } : null);

  await second.workspace.edits.updateFile(file.id, { title: 'Unsent title' });
  await syncPhone(second);

  expect((await getFile(second, file.id)).title).toBe('Unsent title');
});

it('keeps a photo that is verified while an older snapshot is in flight', async () => {
  const running = await startPhone();
  const file = await createReadyFile(running);
  const { response: interceptors } = running.workspace.client.instance.interceptors;
  const interceptorId = interceptors.use(async (snapshotResponse) => {
    interceptors.eject(interceptorId);
    await capturePhoto(running, file);
    await waitUntilIdle(running);
    return snapshotResponse;
  });

  await pullFile(running.workspace, file.id);

  expect((await getFile(running, file.id)).photos).toHaveLength(3);
});

it('removes a photo that the other phone deleted', async () => {
  const { first, second, file } = await startTwoPhones();

  await first.workspace.edits.deletePhoto(file.id, file.photos[0]?.id ?? '');
  await syncPhone(first);
  await syncPhone(second);

  expect((await getFile(second, file.id)).photos).toHaveLength(1);
});

it('restores an item that the other phone removed, when its photo arrives', async () => {
  const { first, second, file } = await startTwoPhones();
  second.phone.setOffline(true);
  await capturePhoto(second, file, { itemIndex: 5 });

  await first.workspace.edits.removeItems(file.id, [getItemId(file, 5)]);
  await syncPhone(first);
  await reconnectPhone(second);

  expect((await getServerFile(first.account, file.id)).items[5]).toMatchObject({
    id: getItemId(file, 5),
    state: 'done',
  });
});

it('reports an edit that was refused because the other phone sealed the file', async () => {
  const { first, second, file } = await startTwoPhones();
  second.phone.setOffline(true);
  await second.workspace.edits.updateFile(file.id, { title: 'Too late' });

  await sealFile(first, file.id);
  await reconnectPhone(second);

  expect(await getFile(second, file.id)).toMatchObject({ title: file.title, changeRefusalReason: 'file_sealed' });
});

it('removes a file that the other phone deleted, with its thumbnails', async () => {
  const { first, second, file } = await startTwoPhones();

  await first.workspace.edits.deleteFile(file.id);
  await syncPhone(first);
  await syncPhone(second);

  expect(await second.workspace.database.read(listFiles)).toEqual([]);
  expect(second.phone.fileStorage.files.size).toBe(0);
});

describe.each([
  ['sealed', (running: RunningPhone, fileId: string) => sealFile(running, fileId)],
  ['deleted', (running: RunningPhone, fileId: string) => running.workspace.edits.deleteFile(fileId)],
])('when the other phone has %s the file', (cause, changeFile) => {
  async function captureBeforeRemoteChange() {
    const { first, second, file } = await startTwoPhones();
    const bytes = buildJpeg();
    second.phone.setOffline(true);
    await capturePhoto(second, file, { itemIndex: 4, bytes });
    await changeFile(first, file.id);
    await syncPhone(first);
    await reconnectPhone(second);
    const newFileId = (await listServerFiles(first.account)).find(({ id }) => id !== file.id)?.id ?? '';
    return { second, file, newFileId, bytes };
  }

  it('uploads the unsent photos to a new file, under their item', async () => {
    const { second, file, newFileId, bytes } = await captureBeforeRemoteChange();

    expect(await getServerFile(second.account, newFileId)).toMatchObject({
      items: [{ label: file.items[4]?.label }],
      photos: [{ sha256: computeSha256(bytes) }],
    });
  });

  it('marks the new file with the cause', async () => {
    const { second, file, newFileId } = await captureBeforeRemoteChange();

    expect((await getFile(second, newFileId)).recovery).toEqual({
      cause,
      sourceFileId: file.id,
      sourceTitle: file.title,
    });
  });
});

describe('live events', () => {
  async function startLiveEvents(running: RunningPhone) {
    const syncNow = jest.spyOn(running.workspace.engine, 'syncNow');
    const unsubscribe = subscribeToLiveEvents(running.workspace);
    addCleanUp(async () => unsubscribe());
    await waitUntil(async () => syncNow.mock.calls.length > 0);
    await running.workspace.engine.waitUntilIdle();
  }

  async function waitUntil(isMet: () => Promise<boolean>) {
    while (!(await isMet())) await new Promise((resolve) => setTimeout(resolve, 20));
  }

  it('bring a file that the other phone creates', async () => {
    const first = await startPhone();
    const second = await startPhone(first.account);
    await startLiveEvents(second);

    const file = await createFile(first);
    await waitUntil(async () => (await second.workspace.database.read(listFiles)).length > 0);

    expect((await getFile(second, file.id)).title).toBe(file.title);
  });

  it('bring a credit that the server grants', async () => {
    const running = await startPhone();
    const readCredits = () => running.workspace.database.read((sql) => readAccountValue(sql, 'credits'));
    await startLiveEvents(running);

    await grantCredits(running.account, 'home');
    await waitUntil(async () => Boolean((await readCredits())?.length));

    expect(await readCredits()).toMatchObject([{ kind: 'home', state: 'available' }]);
  });
});
