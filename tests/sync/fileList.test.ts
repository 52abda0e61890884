import { listFiles } from '@/db/fileQueries';
import { insertSnapshot } from '@/db/snapshot';

import { isUpload } from '../support/faultProxy';
import { buildDraft } from '../support/snapshots';
import {
  capturePhoto,
  createFile,
  createReadyFile,
  getFile,
  startPhone,
  waitUntilIdle,
  type RunningPhone,
} from '../support/workspaces';

it('lists the newest file first, across UTC offsets', async () => {
  const { workspace } = await startPhone();
  const createdTimes = [
    '2027-01-10T12:00:00.000+09:00',
    '2027-01-10T08:00:00.000-05:00',
    '2027-01-10T10:00:00.000+01:00',
  ];
  for (const createdAt of createdTimes) {
    await workspace.database.write((sql) => insertSnapshot(sql, { ...buildDraft({ photoCount: 0 }), createdAt }));
  }

  const entries = await workspace.database.read(listFiles);

  expect(entries.map((entry) => entry.createdAt)).toEqual([createdTimes[1], createdTimes[2], createdTimes[0]]);
});

// The list counts in SQL what `readFile` counts in TypeScript.
describe('the list and the file agree on the status', () => {
  async function createFileWithTodoItems(running: RunningPhone) {
    const file = await createFile(running);
    await capturePhoto(running, file);
    return file;
  }

  async function createFileWithFault(running: RunningPhone, type: 'alteredUpload' | 'lostRequest') {
    const file = await createReadyFile(running);
    running.phone.network.failOnce(isUpload, { type });
    await capturePhoto(running, file);
    return file;
  }

  it.each([
    ['draft', 'items to do', createFileWithTodoItems],
    ['draft', 'a mismatched photo', (running: RunningPhone) => createFileWithFault(running, 'alteredUpload')],
    ['uploading', 'a queued photo', (running: RunningPhone) => createFileWithFault(running, 'lostRequest')],
    ['ready', 'every photo verified', (running: RunningPhone) => createReadyFile(running)],
  ])('%s with %s', async (expectedStatus, _description, arrangeFile) => {
    const running = await startPhone();
    const { id } = await arrangeFile(running);
    await waitUntilIdle(running);

    const [entry] = await running.workspace.database.read(listFiles);

    expect([entry?.status, (await getFile(running, id)).status]).toEqual([expectedStatus, expectedStatus]);
  });
});
