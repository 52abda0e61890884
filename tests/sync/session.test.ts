import { setTimeout } from 'node:timers/promises';

import { listFiles } from '@/db/fileQueries';
import { EXPORTS_DIRECTORY } from '@/db/paths';
import type { Services } from '@/services/types';
import { registerBackgroundSync } from '@/sync/backgroundSync';
import { getSession } from '@/sync/session';

import { isUpload } from '../support/faultProxy';
import { createEmail, getServerFile, getSignInCode, listServerFiles, revokeServerSession } from '../support/testApi';
import { addCleanUp } from '../support/testPhone';
import {
  capturePhoto,
  createFile,
  createReadyFile,
  getFile,
  getItemId,
  getWorkspace,
  launchSession,
  saveUnrecordedOriginal,
  startPhone,
  syncPhone,
  waitUntilIdle,
  type RunningPhone,
} from '../support/workspaces';

async function signIn(running: RunningPhone, email: string): Promise<RunningPhone> {
  await running.session.requestCode(email, 'en');
  await running.session.signInWithCode(email, await getSignInCode(email));
  const account = running.phone.storedSession ?? running.account;
  const signedIn = { ...running, account, workspace: getWorkspace(running.session) };
  await waitUntilIdle(signedIn);
  return signedIn;
}

/** Leaves one queued photo on a phone that is online again but has not noticed. */
async function queuePhoto() {
  const running = await startPhone();
  running.phone.network.setOffline(true);
  const file = await createFile(running);
  await capturePhoto(running, file);
  await waitUntilIdle(running);
  running.phone.network.setOffline(false);
  return { running, file };
}

async function expireSession(running: RunningPhone) {
  await revokeServerSession(running.account);
  await syncPhone(running);
}

it('expires the session on a 401', async () => {
  const running = await startPhone();

  await expireSession(running);

  expect(running.session.state.getState().status).toBe('expired');
});

it('still records photos after the session has expired', async () => {
  const running = await startPhone();
  const file = await createFile(running);
  await expireSession(running);

  await capturePhoto(running, file);

  expect((await getFile(running, file.id)).photos).toMatchObject([{ uploadState: 'queued' }]);
});

it('uploads the queue after the sign-in that follows a 401', async () => {
  const { running, file } = await queuePhoto();
  await expireSession(running);

  const signedIn = await signIn(running, running.account.user.email);

  expect((await getServerFile(signedIn.account, file.id)).photos).toHaveLength(1);
});

it('neither shows nor uploads one account’s files under another', async () => {
  const { running } = await queuePhoto();
  await running.session.signOut(running.workspace);

  const other = await signIn(running, createEmail());

  expect(await other.workspace.database.read(listFiles)).toEqual([]);
  expect(await listServerFiles(other.account)).toEqual([]);
});

it('keeps unsent photos through a sign-out', async () => {
  const { running, file } = await queuePhoto();
  await running.session.signOut(running.workspace);

  const signedIn = await signIn(running, running.account.user.email);

  expect((await getServerFile(signedIn.account, file.id)).photos).toHaveLength(1);
});

it('keeps a mismatched photo through a sign-out', async () => {
  const running = await startPhone();
  const file = await createFile(running);
  running.phone.network.failOnce(isUpload, { type: 'alteredUpload' });
  await capturePhoto(running, file);
  await waitUntilIdle(running);

  await running.session.signOut(running.workspace);

  expect(running.phone.fileStorage.listOriginalPaths()).toHaveLength(1);
});

it('keeps through a sign-out a photo that a full disk left unrecorded', async () => {
  const running = await startPhone();
  const file = await createReadyFile(running);
  running.phone.databases.isDiskFull = true;
  await capturePhoto(running, file).catch(() => undefined);

  await running.session.signOut(running.workspace);

  expect(running.phone.fileStorage.listOriginalPaths()).toHaveLength(1);
});

it('opens the account when its exports have filled the disk', async () => {
  const { phone, workspace } = await startPhone();
  const archivePath = workspace.resolvePath(`${EXPORTS_DIRECTORY}/archive.zip`);
  phone.fileStorage.files.set(archivePath, new Uint8Array(1));
  await workspace.close();
  Object.defineProperty(phone.databases, 'isDiskFull', { get: () => phone.fileStorage.files.has(archivePath) });

  const session = await launchSession(phone);

  expect(session.state.getState().status).toBe('signedIn');
});

it('closes the database of an account that fails to open', async () => {
  const { phone, workspace } = await startPhone();
  await workspace.close();
  phone.databases.isDiskFull = true;

  await launchSession(phone);

  expect(phone.databases.openConnectionCount).toBe(0);
});

it.each(['signOut', 'deleteAccount'] as const)('%s erases a synced account from the phone', async (method) => {
  const running = await startPhone();
  await createReadyFile(running);

  await running.session[method](running.workspace);

  const { storedSession, databases, fileStorage } = running.phone;
  expect([storedSession, databases.databases.size, fileStorage.files.size]).toEqual([null, 0, 0]);
});

it('stays signed in, with its queue, when the keychain is locked at launch', async () => {
  const { running, file } = await queuePhoto();
  await running.workspace.close();
  running.phone.isKeychainLocked = true;
  const session = await launchSession(running.phone);

  running.phone.isKeychainLocked = false;
  await session.restore();
  await getWorkspace(session).engine.waitUntilIdle();

  expect((await getServerFile(running.account, file.id)).photos).toHaveLength(1);
});

describe('the background task of a closed app', () => {
  async function runBackgroundTask({ phone, workspace }: RunningPhone) {
    await workspace.close();
    const services = phone.createServices() as Services;
    addCleanUp(() => getWorkspace(getSession(services)).close());
    registerBackgroundSync(services);
    await phone.runBackgroundTask?.();
  }

  it('drains the queue', async () => {
    const { running, file } = await queuePhoto();

    await runBackgroundTask(running);

    expect((await getServerFile(running.account, file.id)).photos).toHaveLength(1);
  });

  it('uploads a recovered photo whose thumbnail is slow', async () => {
    const running = await startPhone();
    const file = await createFile(running);
    await saveUnrecordedOriginal(running, { fileId: file.id, itemId: getItemId(file, 0) });
    jest.spyOn(running.phone.fileStorage, 'createThumbnail').mockImplementation(() => setTimeout(2_000));

    await runBackgroundTask(running);

    expect((await getServerFile(running.account, file.id)).photos).toHaveLength(1);
  });
});
