import { updateFileRow } from '@/db/changes';
import { photos } from '@/db/schema';
import { buildFollowUpFile } from '@/inspection/followUp';

import type { ProxiedRequest } from '../support/faultProxy';
import { getServerFile, grantCredits } from '../support/testApi';
import {
  capturePhoto,
  createFile,
  createReadyFile,
  createSealedFile,
  getFile,
  getItemId,
  LANDLORD,
  recordAbsence,
  restartApp,
  sealFile,
  startPhone,
  syncPhone,
  type RunningPhone,
} from '../support/workspaces';

const isSealRequest = ({ path }: ProxiedRequest) => path.endsWith('/seal');

async function startWithCredit() {
  const running = await startPhone();
  await grantCredits(running.account, 'home');
  return { running, file: await createReadyFile(running) };
}

async function createAcknowledgedFile(running: RunningPhone) {
  const file = await createReadyFile(running);
  await recordAbsence(running, file);
  return getFile(running, file.id);
}

it('keeps a seal that matches the phone’s hashes', async () => {
  expect(await createSealedFile(await startPhone())).toMatchObject({ status: 'sealed', isSealMismatched: false });
});

it('refuses to edit a sealed file', async () => {
  const running = await startPhone();
  const file = await createSealedFile(running);

  const edit = running.workspace.edits.updateFile(file.id, { title: 'Changed' });

  await expect(edit).rejects.toMatchObject({ reason: 'file_sealed' });
});

it('serves the report offline once it has been fetched', async () => {
  const running = await startPhone();
  const file = await createSealedFile(running);
  await running.workspace.downloads.fetchReport(file.id);

  running.phone.setOffline(true);
  const path = await running.workspace.downloads.fetchReport(file.id);

  expect(Buffer.from(await running.phone.fileStorage.readBytes(path)).toString('latin1', 0, 5)).toBe('%PDF-');
});

it('succeeds when the answer to the seal request is lost', async () => {
  const { running, file } = await startWithCredit();
  running.phone.network.failOnce(isSealRequest, { type: 'lostResponse' });

  await running.workspace.sealFile(file);

  expect((await getFile(running, file.id)).status).toBe('sealed');
});

it('marks the file as failed when the server fails', async () => {
  const { running, file } = await startWithCredit();
  running.phone.network.failOnce(isSealRequest, { type: 'errorStatus', status: 503 });

  await expect(running.workspace.sealFile(file)).rejects.toMatchObject({ reason: 'service_unavailable' });

  expect((await getFile(running, file.id)).status).toBe('failed');
});

it('unlocks at the next launch a file whose sealing was interrupted', async () => {
  const running = await startPhone();
  const file = await createReadyFile(running);
  await running.workspace.database.write((sql) => updateFileRow(sql, file.id, { sealAttempt: 'pending' }));

  const restarted = await restartApp(running);

  expect((await getFile(restarted, file.id)).status).toBe('ready');
});

it('refuses to seal offline', async () => {
  const { running, file } = await startWithCredit();

  running.phone.setOffline(true);

  await expect(running.workspace.sealFile(file)).rejects.toMatchObject({ reason: 'offline' });
});

it('refuses to seal content that the user has not seen', async () => {
  const { running, file } = await startWithCredit();
  const second = await startPhone(running.account);

  await second.workspace.edits.updateItems(file.id, [{ id: getItemId(file, 0), note: 'Added elsewhere' }]);
  await syncPhone(second);

  await expect(running.workspace.sealFile(file)).rejects.toMatchObject({ reason: 'revision_changed' });
});

it('does not flag the seal of another phone that seals other photos first', async () => {
  const { running, file } = await startWithCredit();
  const second = await startPhone(running.account);
  running.phone.network.chooseFault = async (request) => {
    if (!isSealRequest(request)) return null;
    await capturePhoto(second, file);
    await sealFile(second, file.id);
    return null;
  };

  await running.workspace.sealFile(file);

  expect(await getFile(running, file.id)).toMatchObject({ status: 'sealed', isSealMismatched: false });
});

it('stores the previews of a baseline although the server cannot render the first', async () => {
  const running = await startPhone();
  const sealedFile = await createSealedFile(running);
  const previewPath = `/files/${sealedFile.id}/photos/${sealedFile.photos[0]?.id}/preview`;
  running.phone.network.chooseFault = ({ path }) =>
    path === previewPath ? { type: 'errorStatus', status: 422, reason: 'not_jpeg' } : null;

  await createFile(running, buildFollowUpFile(sealedFile));
  await syncPhone(running);

  expect([...running.phone.fileStorage.files.keys()].filter((path) => path.endsWith('-preview.jpg'))).toHaveLength(1);
});

describe('a seal whose photo hashes differ from the phone’s', () => {
  async function startWithOtherHashes() {
    const { running, file } = await startWithCredit();
    await running.workspace.database.write((sql) => sql.update(photos).set({ sha256: '0'.repeat(64) }));
    return { running, file: await getFile(running, file.id) };
  }

  it('is flagged when it is the response to the seal request', async () => {
    const { running, file } = await startWithOtherHashes();

    await running.workspace.sealFile(file);

    expect((await getFile(running, file.id)).isSealMismatched).toBe(true);
  });

  it('is flagged when it arrives with a pull', async () => {
    const { running, file } = await startWithOtherHashes();
    running.phone.network.failOnce(isSealRequest, { type: 'lostResponse' });

    await running.workspace.sealFile(file);

    expect((await getFile(running, file.id)).isSealMismatched).toBe(true);
  });
});

describe('an acknowledgement', () => {
  it('is sealed with the content that it covers', async () => {
    const running = await startPhone();
    const file = await createAcknowledgedFile(running);

    const { seal } = await sealFile(running, file.id);

    expect(JSON.parse(seal?.manifest ?? '').acknowledgements).toMatchObject([LANDLORD]);
  });

  it('is removed from the server by a later photo', async () => {
    const running = await startPhone();
    const file = await createAcknowledgedFile(running);

    await capturePhoto(running, file);
    await syncPhone(running);

    expect((await getServerFile(running.account, file.id)).acknowledgements).toEqual([]);
  });

  it('is removed by a later edit', async () => {
    const running = await startPhone();
    const file = await createAcknowledgedFile(running);

    await running.workspace.edits.updateFile(file.id, { title: 'Changed' });

    expect((await getFile(running, file.id)).acknowledgements).toEqual([]);
  });

  it('survives a change of the report’s language', async () => {
    const running = await startPhone();
    const file = await createAcknowledgedFile(running);

    await running.workspace.edits.updateFile(file.id, { language: 'fr' });

    expect((await getFile(running, file.id)).acknowledgements).toHaveLength(1);
  });

  it('blocks the seal after another phone has changed the content', async () => {
    const running = await startPhone();
    const file = await createReadyFile(running);
    const second = await startPhone(running.account);
    second.phone.setOffline(true);
    await recordAbsence(running, file);
    await syncPhone(running);

    await second.workspace.edits.updateItems(file.id, [{ id: getItemId(file, 0), condition: 'damaged' }]);
    second.phone.setOffline(false);

    await expect(sealFile(second, file.id)).rejects.toMatchObject({ reason: 'acknowledgement_outdated' });
  });
});
