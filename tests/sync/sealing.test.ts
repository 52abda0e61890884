import { AxiosHeaders } from 'axios';

import { readAccountValue } from '@/db/accountValues';
import { isSealConsistent } from '@/sync/sealCheck';

import type { ProxiedRequest } from '../support/faultProxy';
import { createStoreReceipt, getServerFile, grantCredits } from '../support/testApi';
import {
  capturePhoto,
  createReadyFile,
  createSealedFile,
  getFile,
  getItemId,
  sealFile,
  startPhone,
  syncPhone,
  type RunningPhone,
} from '../support/workspaces';

const isSealRequest = ({ path }: ProxiedRequest) => path.endsWith('/seal');

const LANDLORD = {
  name: 'Landlord',
  role: 'landlord',
  outcome: 'absent',
  remarks: null,
  signatureSvgPath: null,
} as const;

async function startWithCredit() {
  const running = await startPhone();
  await grantCredits(running.account, 'home');
  return { running, file: await createReadyFile(running) };
}

async function acknowledge(running: RunningPhone, fileId: string) {
  await running.workspace.edits.addAcknowledgement(await getFile(running, fileId), LANDLORD);
  return getFile(running, fileId);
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

describe('the check of a seal', () => {
  async function createSeal() {
    const running = await startPhone();
    const { seal, photos } = await createSealedFile(running);
    if (!seal) throw new Error('The file has no seal.');
    return { crypto: running.workspace.services.crypto, seal, photos };
  }

  it('fails if a photo hash differs', async () => {
    const { crypto, seal, photos } = await createSeal();
    const otherPhotos = photos.map((photo) => ({ ...photo, sha256: '0'.repeat(64) }));

    expect(await isSealConsistent(crypto, seal, otherPhotos)).toBe(false);
  });

  it('fails if the manifest is not the one that was signed', async () => {
    const { crypto, seal, photos } = await createSeal();

    expect(await isSealConsistent(crypto, { ...seal, manifest: `${seal.manifest} ` }, photos)).toBe(false);
  });
});

describe('an acknowledgement', () => {
  it('is sealed with the content that it covers', async () => {
    const running = await startPhone();
    const file = await acknowledge(running, (await createReadyFile(running)).id);

    const { seal } = await sealFile(running, file.id);

    expect(JSON.parse(seal?.manifest ?? '').acknowledgements).toMatchObject([LANDLORD]);
  });

  it('is removed from the server by a later photo', async () => {
    const running = await startPhone();
    const file = await acknowledge(running, (await createReadyFile(running)).id);

    await capturePhoto(running, file);
    await syncPhone(running);

    expect((await getServerFile(running.account, file.id)).acknowledgements).toEqual([]);
  });

  it('is removed by a later edit', async () => {
    const running = await startPhone();
    const file = await acknowledge(running, (await createReadyFile(running)).id);

    await running.workspace.edits.updateFile(file.id, { title: 'Changed' });

    expect((await getFile(running, file.id)).acknowledgements).toEqual([]);
  });

  it('survives a change of the report’s language', async () => {
    const running = await startPhone();
    const file = await acknowledge(running, (await createReadyFile(running)).id);

    await running.workspace.edits.updateFile(file.id, { language: 'fr' });

    expect((await getFile(running, file.id)).acknowledgements).toHaveLength(1);
  });

  it('blocks the seal after another phone has changed the content', async () => {
    const running = await startPhone();
    const file = await createReadyFile(running);
    const second = await startPhone(running.account);
    second.phone.setOffline(true);
    await acknowledge(running, file.id);
    await syncPhone(running);

    await second.workspace.edits.updateItems(file.id, [{ id: getItemId(file, 0), condition: 'damaged' }]);
    second.phone.setOffline(false);

    await expect(sealFile(second, file.id)).rejects.toMatchObject({ reason: 'acknowledgement_outdated' });
  });
});

describe('a purchase', () => {
  function readValue(running: RunningPhone, key: 'credits' | 'pendingPurchase') {
    return running.workspace.database.read((sql) => readAccountValue(sql, key));
  }

  it('of the 3-pack grants three credits', async () => {
    const running = await startPhone();

    await running.workspace.purchases.buy('pack3');

    expect(await readValue(running, 'credits')).toHaveLength(3);
  });

  it('that is declined is reported', async () => {
    const running = await startPhone();
    running.phone.storeResult = 'declined';

    await expect(running.workspace.purchases.buy('home')).rejects.toMatchObject({ reason: 'payment_declined' });
  });

  it('is not finished in the store before the server has granted it', async () => {
    const running = await startPhone();
    const finish = jest.spyOn(running.workspace.services.billing, 'finish');
    running.phone.network.failOnce(({ path }) => path === '/purchases', { type: 'lostRequest' });

    const outcome = await running.workspace.purchases.buy('home');

    expect(outcome).toBe('pending');
    expect(finish).not.toHaveBeenCalled();
  });

  it('stops being pending when its receipt reports a failure', async () => {
    const running = await startPhone();
    running.phone.storeResult = 'pending';
    await running.workspace.purchases.buy('home');
    // The server's `paymentResult` fault would also decline the purchases of concurrent tests.
    jest.spyOn(running.workspace.client, 'post').mockResolvedValueOnce({
      data: { product: 'home', status: 'failed' },
      error: undefined,
      status: 200,
      statusText: 'OK',
      headers: {},
      config: { headers: new AxiosHeaders() },
    });

    await running.workspace.purchases.submitReceipt(await createStoreReceipt(running.account.user.id, 'home'));

    expect(await readValue(running, 'pendingPurchase')).toBeNull();
  });

  it('stops being pending when its credit arrives', async () => {
    const running = await startPhone();
    running.phone.storeResult = 'pending';
    await running.workspace.purchases.buy('home');

    await grantCredits(running.account, 'home');
    await syncPhone(running);

    expect(await readValue(running, 'pendingPurchase')).toBeNull();
  });
});
