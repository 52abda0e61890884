import fc from 'fast-check';

import type { InspectionFile } from '@/inspection/types';

import type { Fault } from '../support/faultProxy';
import {
  buildJpeg,
  createServerSession,
  getServerFile,
  getServerPhotoBytes,
  grantCredits,
  listServerFiles,
} from '../support/testApi';
import { addCleanUp, computeSha256, createPhone, runCleanUps } from '../support/testPhone';
import { capturePhoto, createFile, getFile, syncPhone, type RunningPhone } from '../support/workspaces';
import { Ledger, readAllFiles, SimulatedPhone } from './simulation';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 15);
const SEED = Number(process.env.SYNC_SEED ?? 20270110);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 30_000;
// The server keeps nothing of a body that is small enough to arrive in one read with its disconnection.
const PHOTO_BYTE_COUNT = 400_000;

const ITEMS = ['Walls', 'Floor', 'Ceiling'].map((label) => ({ zone: 'Living room', label }));

function selectCandidate<T>(candidates: T[], choice: number): T | undefined {
  return candidates[choice % candidates.length];
}

type FileAction = (running: RunningPhone, file: InspectionFile, choice: number, ledger: Ledger) => Promise<unknown>;

const FILE_ACTIONS = {
  async capture(running, file, choice) {
    if (file.items.length === 0) return;
    await capturePhoto(running, file, { itemIndex: choice % file.items.length, bytes: buildJpeg(PHOTO_BYTE_COUNT) });
  },
  async retake(running, file, choice, ledger) {
    const photo = selectCandidate(file.photos, choice);
    if (!photo) return;
    ledger.discardedHashes.add(photo.sha256);
    const itemIndex = file.items.findIndex((item) => item.id === photo.itemId);
    await capturePhoto(running, file, { itemIndex, replacedPhotoId: photo.id });
  },
  async deletePhoto({ workspace }, file, choice, ledger) {
    const photo = selectCandidate(file.photos, choice);
    if (!photo) return;
    ledger.discardedHashes.add(photo.sha256);
    await workspace.edits.deletePhoto(file.id, photo.id);
  },
  async deleteFile({ workspace }, file, _choice, ledger) {
    ledger.discardedFileIds.add(file.id);
    for (const photo of file.photos) ledger.discardedHashes.add(photo.sha256);
    await workspace.edits.deleteFile(file.id);
  },
  editTitle: ({ workspace }, file, choice) => workspace.edits.updateFile(file.id, { title: `Title ${choice}` }),
  addItem: ({ workspace }, file) =>
    workspace.edits.addItems(file.id, [{ zone: 'Hall', label: 'Scuff', isExtra: true }]),
  skipItem: ({ workspace }, file, choice) =>
    workspace.edits.updateItems(file.id, [
      { id: selectCandidate(file.items, choice)?.id ?? '', skipReason: 'No access' },
    ]),
  async removeItem({ workspace }, file, choice) {
    const item = selectCandidate(file.items, choice);
    if (item) await workspace.edits.removeItems(file.id, [item.id]);
  },
  async seal(running, file) {
    const skips = file.items.map(({ id }) => ({ id, skipReason: 'Not inspected' }));
    await running.workspace.edits.updateItems(file.id, skips);
    await grantCredits(running.account, 'home');
    await running.workspace.engine.waitUntilIdle();
    const currentFile = await getFile(running, file.id).catch(() => file);
    await running.workspace.sealFile(currentFile);
  },
} satisfies Record<string, FileAction>;

const faultArbitrary: fc.Arbitrary<Fault> = fc.oneof(
  fc.constantFrom<Fault>(
    { type: 'lostRequest' },
    { type: 'lostResponse' },
    { type: 'errorStatus', status: 500, reason: 'internal_error' },
    { type: 'errorStatus', status: 502 },
    { type: 'errorStatus', status: 401, reason: 'unauthorized' },
  ),
  fc.constant<Fault>({ type: 'lostResponse' }),
  fc.integer({ min: 0, max: 99 }).map((percent): Fault => ({ type: 'brokenUpload', fraction: percent / 100 })),
);

const ACTION_WEIGHTS = {
  capture: 12,
  retake: 2,
  deletePhoto: 2,
  deleteFile: 1,
  editTitle: 1,
  addItem: 1,
  skipItem: 1,
  removeItem: 1,
  seal: 2,
  createFile: 1,
  sync: 5,
  pause: 2,
  toggleNetwork: 2,
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as keyof typeof ACTION_WEIGHTS),
      weight,
    })),
  ),
  choice: fc.nat(1000),
  faults: fc.oneof(fc.constant([]), fc.constant([]), fc.array(faultArbitrary, { maxLength: 2 })),
  crashAwaitCount: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, { arbitrary: fc.nat(150), weight: 1 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

async function runStep(simulated: SimulatedPhone, ledger: Ledger, step: Step): Promise<void> {
  const { action, choice } = step;
  simulated.pendingFaults.push(...step.faults);
  await simulated.runAction(async (running) => {
    if (step.crashAwaitCount !== null) simulated.crashSwitch.crashAfter(step.crashAwaitCount);
    if (action === 'sync') return syncPhone(running);
    if (action === 'pause') return new Promise((resolve) => setTimeout(resolve, choice % 40));
    if (action === 'toggleNetwork') return running.phone.network.setOffline(choice % 2 === 0);
    const editableFiles = (await readAllFiles(running.session)).filter((file) => !file.seal);
    const file = selectCandidate(editableFiles, Math.floor(choice / 10));
    if (action === 'createFile' || !file) return createFile(running, { items: ITEMS });
    return FILE_ACTIONS[action](running, file, choice, ledger);
  });
}

async function runSequence(steps: Step[]) {
  const account = await createServerSession();
  const ledger = new Ledger();
  const phones = [
    new SimulatedPhone(await createPhone(account), account, ledger),
    new SimulatedPhone(await createPhone(account), account, ledger),
  ] as const;
  addCleanUp(async () => phones.forEach((phone) => phone.kill()));
  await phones[0].runAction((running) => createFile(running, { items: ITEMS }).then(() => syncPhone(running)));
  await phones[1].runAction(syncPhone);

  for (const step of steps) await runStep(step.phoneIndex === 0 ? phones[0] : phones[1], ledger, step);
  // The last drain of the first phone pulls what the second sent.
  for (const phone of [phones[0], phones[1], phones[0], phones[1]]) await phone.drain();

  const serverFiles = await Promise.all((await listServerFiles(account)).map(({ id }) => getServerFile(account, id)));
  const serverPhotos = serverFiles.flatMap((file) => file.photos.map((photo) => ({ ...photo, fileId: file.id })));
  const serverBytes = await Promise.all(serverPhotos.map(({ fileId, id }) => getServerPhotoBytes(account, fileId, id)));
  return { ledger, phones, serverFiles, serverHashes: serverBytes.map(computeSha256) };
}

function summarizeFiles(files: { id: string; title: string; items: object[]; photos: { id: string }[] }[]) {
  const summaries = files.map(({ id, title, items, photos }) => [
    id,
    { title, items: new Set(items), photoIds: photos.map((photo) => photo.id).sort() },
  ]);
  return Object.fromEntries(summaries) as object;
}

it(
  'loses no photo through random edits, faults and crashes on two phones',
  async () => {
    const coverage = { keptPhotos: 0, seals: 0, recoveryFiles: 0, resumedUploads: 0, crashes: 0, expiredSessions: 0 };
    const property = fc
      .asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }), async (steps) => {
        const { ledger, phones, serverFiles, serverHashes } = await runSequence(steps);

        expect(ledger.prematurelyDeletedHashes).toEqual([]);
        expect(serverHashes).toEqual(expect.arrayContaining(ledger.listKeptHashes()));
        expect(new Set(serverHashes).size).toBe(serverHashes.length);
        for (const simulated of phones) {
          const files = await simulated.readFiles();
          expect(summarizeFiles(files)).toEqual(summarizeFiles(serverFiles));
          expect(simulated.phone.fileStorage.listOriginalPaths()).toEqual([]);
          expect(simulated.phone.reportedErrors).toEqual([]);
          coverage.recoveryFiles += files.filter((file) => file.recovery).length;
          coverage.resumedUploads += simulated.countResumedUploads();
          coverage.crashes += simulated.crashCount;
          coverage.expiredSessions += simulated.expiredSessionCount;
        }
        coverage.keptPhotos += ledger.listKeptHashes().length;
        coverage.seals += serverFiles.filter((file) => file.seal).length;
      })
      .afterEach(runCleanUps);

    // Requests interleave differently in each run, so shrinking would follow a failure unreliably.
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, endOnFailure: true });

    process.stdout.write(`${SEQUENCE_COUNT} sequences with seed=${SEED} reached ${JSON.stringify(coverage)}\n`);
    const unreachedCases = Object.entries(coverage).filter(([, count]) => count === 0);
    expect(unreachedCases).toEqual([]);
    expect(coverage.keptPhotos).toBeGreaterThan(SEQUENCE_COUNT);
  },
  TIMEOUT_MS,
);
