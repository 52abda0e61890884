import { listFiles, readFile, readUnsentCounts } from '@/db/fileQueries';
import { AppError } from '@/inspection/AppError';
import type { InspectionFile } from '@/inspection/types';
import type { Services, StoredSession } from '@/services/types';
import { createSession, type Session } from '@/sync/session';

import { CrashSwitch } from '../support/crashSwitch';
import { isUpload, type Fault, type ProxiedRequest } from '../support/faultProxy';
import { computeSha256, type TestPhone } from '../support/testPhone';
import { getWorkspace, syncPhone, waitUntilIdle, type RunningPhone } from '../support/workspaces';

/** A retry's first request holds one byte, which cannot be cut. */
function isPhotoBody(request: ProxiedRequest): boolean {
  return isUpload(request) && request.bodyByteCount > 1;
}

/** What the user and the server did, by photo hash. It is kept apart from the code under test. */
export class Ledger {
  /** Photos that reached the app's storage. */
  readonly savedHashes = new Set<string>();
  /** Photos that the user asked to delete, whether or not the request completed. */
  readonly discardedHashes = new Set<string>();
  readonly discardedFileIds = new Set<string>();
  readonly verifiedFileIdsByHash = new Map<string, string>();
  readonly prematurelyDeletedHashes: string[] = [];

  /** Deleting a file also discards what another phone had uploaded to it. */
  listKeptHashes(): string[] {
    return [...this.savedHashes].filter(
      (hash) =>
        !this.discardedHashes.has(hash) && !this.discardedFileIds.has(this.verifiedFileIdsByHash.get(hash) ?? ''),
    );
  }
}

/** A phone whose app can crash, lose its session and meet network faults at any point. */
export class SimulatedPhone {
  readonly pendingFaults: Fault[] = [];
  crashSwitch = new CrashSwitch();
  crashCount = 0;
  expiredSessionCount = 0;
  private session: Session | null = null;

  constructor(
    readonly phone: TestPhone,
    readonly account: StoredSession,
    ledger: Ledger,
  ) {
    const { fileStorage, network } = phone;
    network.chooseFault = (request) => {
      const index = this.pendingFaults.findIndex((fault) => fault.type !== 'brokenUpload' || isPhotoBody(request));
      return index < 0 ? null : (this.pendingFaults.splice(index, 1)[0] ?? null);
    };
    network.onResponse = (request, body) => {
      if (!isUpload(request) || !body.includes('"verified"')) return;
      ledger.verifiedFileIdsByHash.set(String(request.headers['x-sha256']), request.path.split('/')[2] ?? '');
    };

    const moveFromCache = fileStorage.moveFromCache.bind(fileStorage);
    fileStorage.moveFromCache = async (cacheUri, path) => {
      await moveFromCache(cacheUri, path);
      ledger.savedHashes.add(computeSha256(await fileStorage.readBytes(path)));
    };
    const deletePath = fileStorage.delete.bind(fileStorage);
    fileStorage.delete = async (deletedPath) => {
      for (const path of fileStorage.listOriginalPaths().filter((path) => path.startsWith(deletedPath))) {
        const hash = computeSha256(await fileStorage.readBytes(path));
        const isReleased = ledger.verifiedFileIdsByHash.has(hash) || ledger.discardedHashes.has(hash);
        if (!isReleased) ledger.prematurelyDeletedHashes.push(hash);
      }
      await deletePath(deletedPath);
    };
  }

  countResumedUploads(): number {
    return this.phone.network.requests.filter((request) => isPhotoBody(request) && request.headers['content-range'])
      .length;
  }

  kill(): void {
    this.crashSwitch.crashNow();
    // This aborts the dead run's requests and timers. It never resolves.
    void this.session?.state.getState().workspace?.close();
  }

  /** Runs a user's action, after relaunching the app and signing in again if needed. A crash cuts it short. */
  async runAction(action: (running: RunningPhone) => Promise<unknown>): Promise<void> {
    const status = this.session?.state.getState().status;
    if (this.crashSwitch.hasCrashed) this.crashCount++;
    if (status === 'expired') this.expiredSessionCount++;
    if (this.crashSwitch.hasCrashed || status !== 'signedIn') this.relaunch();
    const { session, phone, account } = this;
    const completion = session
      ?.restore()
      .then(() => action({ phone, account, session, workspace: getWorkspace(session) }));
    await Promise.race([completion, this.crashSwitch.crash]).catch((error: unknown) => {
      // The app may refuse an action, such as an edit of a sealed file.
      if (!(error instanceof AppError)) throw error;
    });
  }

  /** Removes every fault, then syncs until nothing is unsent. A running app has to get there without a restart. */
  async drain(): Promise<void> {
    this.pendingFaults.length = 0;
    this.phone.network.setOffline(false);
    this.crashSwitch.crashAfter(Infinity);
    // A 401 that is still in flight would end the session during the drain.
    await this.runAction(waitUntilIdle);
    await this.runAction(async (running) => {
      for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
        await syncPhone(running);
        const counts = await running.workspace.database.read(readUnsentCounts);
        if (Object.values(counts).every((count) => count === 0)) return;
      }
      throw new Error('The phone still has unsent data after 5 syncs without faults.');
    });
  }

  async readFiles(): Promise<InspectionFile[]> {
    return this.session ? readAllFiles(this.session) : [];
  }

  private relaunch(): void {
    this.kill();
    this.phone.storedSession = this.account;
    this.crashSwitch = new CrashSwitch();
    this.session = createSession(this.crashSwitch.wrapServices(this.phone.createServices()) as Services);
  }
}

export function readAllFiles(session: Session): Promise<InspectionFile[]> {
  return getWorkspace(session).database.read(async (sql) => {
    const files = [];
    for (const { id } of await listFiles(sql)) files.push(await readFile(sql, id));
    return files.filter((file) => file !== null);
  });
}
