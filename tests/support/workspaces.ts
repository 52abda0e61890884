import { readFile } from '@/db/fileQueries';
import { getOriginalPath, type CaptureIdentity } from '@/db/paths';
import type { NewFile } from '@/inspection/checklist';
import { buildChecklist } from '@/inspection/templates';
import type { InspectionFile } from '@/inspection/types';
import type { Services, StoredSession } from '@/services/types';
import { createSession, type Session } from '@/sync/session';
import type { Workspace } from '@/sync/workspace';

import { createAccountClient, createServerSession, grantCredits } from './testApi';
import { addCleanUp, createPhone, type TestPhone } from './testPhone';

export interface RunningPhone {
  phone: TestPhone;
  account: StoredSession;
  session: Session;
  workspace: Workspace;
}

export function getWorkspace(session: Session): Workspace {
  const { workspace, status } = session.state.getState();
  if (!workspace) throw new Error(`The session has status=${status} and no workspace.`);
  return workspace;
}

/** Starts the app's data layer, without screens, on what `phone` has stored. */
export async function launchSession(phone: TestPhone, services = phone.createServices()): Promise<Session> {
  const session = createSession(services as Services);
  addCleanUp(async () => session.state.getState().workspace?.close());
  await session.restore();
  return session;
}

/** Starts a new phone that is signed in to `account`, or to a new account, and waits for its first sync. */
export async function startPhone(account?: StoredSession): Promise<RunningPhone> {
  account ??= await createServerSession();
  const phone = await createPhone(account);
  const session = await launchSession(phone);
  const workspace = getWorkspace(session);
  await workspace.engine.waitUntilIdle();
  return { phone, account, session, workspace };
}

export async function restartApp(running: RunningPhone): Promise<RunningPhone> {
  await running.workspace.close();
  const session = await launchSession(running.phone);
  return { ...running, session, workspace: getWorkspace(session) };
}

/** Waits for the work that is under way, without retrying anything. */
export async function waitUntilIdle({ workspace }: RunningPhone): Promise<void> {
  await workspace.capture.waitUntilIdle();
  await workspace.engine.waitUntilIdle();
}

/** Retries everything once, as a return of the network does, and waits for the result. */
export async function syncPhone(running: RunningPhone): Promise<void> {
  await waitUntilIdle(running);
  await running.workspace.engine.syncNow();
  await waitUntilIdle(running);
}

export async function getFile({ workspace }: RunningPhone, fileId: string): Promise<InspectionFile> {
  const file = await workspace.database.read((sql) => readFile(sql, fileId));
  if (!file) throw new Error(`File ${fileId} is not on the phone.`);
  return file;
}

export function getItemId(file: InspectionFile, itemIndex: number): string {
  const item = file.items[itemIndex];
  if (!item) throw new Error(`File ${file.id} has no item at itemIndex=${itemIndex}.`);
  return item.id;
}

export async function createFile(running: RunningPhone, fields: Partial<NewFile> = {}): Promise<InspectionFile> {
  const type = fields.type ?? 'home';
  const fileId = await running.workspace.edits.createFile({
    type,
    context: type === 'home' ? 'move_in' : 'pick_up',
    title: 'Flat 3B move-in',
    note: null,
    assetDescription: null,
    parties: [],
    language: 'en',
    locationEnabled: false,
    items: buildChecklist(type),
    baseline: null,
    ...fields,
  });
  return getFile(running, fileId);
}

interface PhotoOptions {
  itemIndex?: number;
  bytes?: Uint8Array<ArrayBuffer>;
  replacedPhotoId?: string;
}

export function capturePhoto(
  { phone, workspace }: RunningPhone,
  file: InspectionFile,
  { itemIndex = 0, bytes, replacedPhotoId }: PhotoOptions = {},
): Promise<void> {
  const takePhoto = () => phone.takePhoto(bytes);
  return workspace.capture.capturePhoto({ file, itemId: getItemId(file, itemIndex), replacedPhotoId, takePhoto });
}

/** Stores an original without its row, as an app that is killed during a capture does. */
export async function saveUnrecordedOriginal(
  { phone, workspace }: RunningPhone,
  target: Pick<CaptureIdentity, 'fileId' | 'itemId'>,
): Promise<CaptureIdentity> {
  const identity = { ...target, id: workspace.createId(), capturedAt: '2027-01-10T10:12:44.000+01:00' };
  await phone.fileStorage.moveFromCache(await phone.takePhoto(), workspace.resolvePath(getOriginalPath(identity)));
  return identity;
}

/** Creates a synced file whose first two items have a photo each, and whose other items are skipped. */
export async function createReadyFile(running: RunningPhone, fields: Partial<NewFile> = {}): Promise<InspectionFile> {
  const file = await createFile(running, fields);
  await capturePhoto(running, file, { itemIndex: 0 });
  await capturePhoto(running, file, { itemIndex: 1 });
  const skips = file.items.slice(2).map(({ id }) => ({ id, skipReason: 'Not inspected' }));
  await running.workspace.edits.updateItems(file.id, skips);
  await syncPhone(running);
  return getFile(running, file.id);
}

/** Buys a credit and seals the file as it is now. */
export async function sealFile(running: RunningPhone, fileId: string): Promise<InspectionFile> {
  await syncPhone(running);
  const file = await getFile(running, fileId);
  await grantCredits(running.account, file.type);
  await running.workspace.sealFile(file);
  await waitUntilIdle(running);
  return getFile(running, fileId);
}

export const LANDLORD = { name: 'Example Lettings', role: 'landlord' } as const;

export async function recordAbsence({ workspace }: RunningPhone, file: InspectionFile): Promise<void> {
  const absence = { ...LANDLORD, outcome: 'absent', remarks: null, signatureSvgPath: null } as const;
  await workspace.edits.addAcknowledgement(file, absence);
}

/** Creates a ready file with an acknowledgement, and then edits the file on the server, as another phone would. */
export async function createFileWithOutdatedAcknowledgement(running: RunningPhone): Promise<InspectionFile> {
  const file = await createReadyFile(running, { parties: [LANDLORD] });
  await recordAbsence(running, file);
  await syncPhone(running);
  await createAccountClient(running.account).patch(`/files/${file.id}`, { note: 'Lease 014' });
  return file;
}

export async function createSealedFile(running: RunningPhone, fields: Partial<NewFile> = {}): Promise<InspectionFile> {
  return sealFile(running, (await createReadyFile(running, fields)).id);
}
