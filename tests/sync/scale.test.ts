import { listFiles } from '@/db/fileQueries';
import * as snapshot from '@/db/snapshot';
import { listLocallyChangedFileIds } from '@/sync/pull';
import { listUploadablePhotos, QUEUE_PAGE_SIZE } from '@/sync/upload';
import type { Workspace } from '@/sync/workspace';

import { isUpload } from '../support/faultProxy';
import {
  capturePhoto,
  createFile,
  getFile,
  startPhone,
  syncPhone,
  waitUntilIdle,
  type RunningPhone,
} from '../support/workspaces';

/** Returns the phone's SQLite, and a spy on the statements that it runs from now on. */
function spyOnStatements({ phone }: RunningPhone) {
  const [sqlite] = phone.databases.databases.values();
  if (!sqlite) throw new Error('The phone has no database.');
  return { sqlite, statements: jest.spyOn(sqlite, 'exec').mock.calls };
}

async function explainQuery(runQuery: (workspace: Workspace) => Promise<unknown>): Promise<string> {
  const running = await startPhone();
  const { sqlite, statements } = spyOnStatements(running);
  await runQuery(running.workspace);
  const [statement, parameters] = statements[0] ?? [];
  return String(sqlite.exec(`EXPLAIN QUERY PLAN ${statement}`, parameters)[0]?.values);
}

async function queuePhotos(photoCount: number) {
  const running = await startPhone();
  const file = await createFile(running);
  await waitUntilIdle(running);
  running.phone.setOffline(true);
  for (let index = 0; index < photoCount; index++) await capturePhoto(running, file);
  await waitUntilIdle(running);
  return { running, file };
}

describe('the upload queue', () => {
  it('is read one page at a time', async () => {
    const { running } = await queuePhotos(QUEUE_PAGE_SIZE + 1);

    expect(await listUploadablePhotos(running.workspace, 0)).toHaveLength(QUEUE_PAGE_SIZE);
  });

  it('is read without sorting it', async () => {
    expect(await explainQuery((workspace) => listUploadablePhotos(workspace, 0))).not.toContain('TEMP B-TREE');
  });

  it('reaches a photo behind a full page of photos that are backing off', async () => {
    const { running, file } = await queuePhotos(QUEUE_PAGE_SIZE + 1);
    const failingPhotos = await listUploadablePhotos(running.workspace, 0);
    running.phone.network.chooseFault = (request) =>
      isUpload(request) && failingPhotos.some(({ id }) => request.path.endsWith(id))
        ? { type: 'errorStatus', status: 503 }
        : null;

    running.phone.setOffline(false);
    await syncPhone(running);

    const { photos } = await getFile(running, file.id);
    expect(photos.filter((photo) => photo.uploadState === 'verified')).toHaveLength(1);
  });
});

it('counts the queued photos of a listed file without reading those of other files', async () => {
  expect(await explainQuery(({ database }) => database.read(listFiles))).not.toContain('(upload_state=?)');
});

it('finds the changed files without reading the others', async () => {
  expect(await explainQuery(listLocallyChangedFileIds)).toContain('USING INDEX changed_files');
});

describe('the files that are new to a phone', () => {
  async function createFilesOnOtherPhone(fileCount: number) {
    const running = await startPhone();
    const otherPhone = await startPhone(running.account);
    for (let index = 0; index < fileCount; index++) await createFile(otherPhone);
    await waitUntilIdle(otherPhone);
    return running;
  }

  it('are stored in one transaction', async () => {
    const running = await createFilesOnOtherPhone(3);
    const { statements } = spyOnStatements(running);

    await syncPhone(running);

    const transactions = statements
      .map(([statement]) => statement)
      .join('\n')
      .split(/^commit$/m);
    expect(transactions.filter((transaction) => transaction.includes('insert into "files"'))).toHaveLength(1);
  });

  it('are pulled one by one if their transaction fails', async () => {
    const running = await createFilesOnOtherPhone(2);
    const insertSnapshot = jest.spyOn(snapshot, 'insertSnapshot').mockRejectedValueOnce(new Error('disk I/O error'));

    await syncPhone(running);
    insertSnapshot.mockRestore();

    expect(await running.workspace.database.read(listFiles)).toHaveLength(2);
  });

  it('do not include one whose deletion is unsent', async () => {
    const running = await createFilesOnOtherPhone(1);
    await syncPhone(running);
    const [file] = await running.workspace.database.read(listFiles);
    running.phone.network.chooseFault = ({ method }) =>
      method === 'DELETE' ? { type: 'errorStatus', status: 503 } : null;

    await running.workspace.edits.deleteFile(file?.id ?? '');
    await syncPhone(running);

    expect(await running.workspace.database.read(listFiles)).toEqual([]);
  });
});
