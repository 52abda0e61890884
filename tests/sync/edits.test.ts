import { listFiles } from '@/db/fileQueries';
import { MAX_ITEM_COUNT } from '@/inspection/limits';

import { getServerFile } from '../support/testApi';
import { capturePhoto, createFile, getItemId, startPhone, syncPhone, waitUntilIdle } from '../support/workspaces';

it('sends a refused creation again, so that its photos reach the server', async () => {
  const running = await startPhone();
  const refusal = { type: 'errorStatus', status: 422, reason: 'invalid_request' } as const;
  running.phone.network.failOnce(({ method }) => method === 'POST', refusal);
  const file = await createFile(running);
  await capturePhoto(running, file);

  await syncPhone(running);

  expect((await getServerFile(running.account, file.id)).photos).toHaveLength(1);
});

it('deletes with its file a photo that is still being recorded', async () => {
  const running = await startPhone();
  const file = await createFile(running);

  await Promise.all([capturePhoto(running, file), running.workspace.edits.deleteFile(file.id)]);
  await waitUntilIdle(running);

  expect(await running.workspace.database.read(listFiles)).toEqual([]);
});

it('refuses to remove an item that has photos', async () => {
  const running = await startPhone();
  const file = await createFile(running);
  await capturePhoto(running, file, { itemIndex: 0 });

  const removal = running.workspace.edits.removeItems(file.id, [getItemId(file, 0)]);

  await expect(removal).rejects.toMatchObject({ reason: 'item_has_photos' });
});

it('refuses items beyond the limit of a file', async () => {
  const running = await startPhone();
  const file = await createFile(running);
  const newItems = Array.from({ length: MAX_ITEM_COUNT - file.items.length + 1 }, () => ({
    zone: 'Hall',
    label: 'Wall',
  }));

  const addition = running.workspace.edits.addItems(file.id, newItems);

  await expect(addition).rejects.toMatchObject({ reason: 'too_many_items' });
});
