import pLimit from 'p-limit';

import type { FileDetail } from '@/api/generated/types.gen';
import { isServerReachable } from '@/api/health';
import { writeAccountValue } from '@/db/accountValues';
import type { PhotoReference } from '@/db/paths';
import { AppError, getFailureReason } from '@/inspection/AppError';

import { deleteObsoletePaths } from './cleanup';
import { createCoalescedTask } from './coalescedTask';
import type { AccountContext } from './context';
import type { Downloads } from './downloads';
import { listChangedSubjectIds, sendChanges } from './outbox';
import {
  fetchSnapshot,
  listLocallyChangedFileIds,
  listRemotelyChangedFileIds,
  pullCredits,
  pullFile,
  pullUser,
  selectNewFileIds,
  storeNewFiles,
} from './pull';
import { createRetrySchedule } from './retrySchedule';
import { listUploadablePhotos, uploadPhoto } from './upload';

const MAX_CONCURRENT_UPLOAD_COUNT = 3;
const MAX_CONCURRENT_DOWNLOAD_COUNT = 4;
const PULL_BATCH_SIZE = 20;

async function downloadConcurrently<T>(subjects: T[], download: (subject: T) => Promise<void>): Promise<void> {
  const runLimited = pLimit(MAX_CONCURRENT_DOWNLOAD_COUNT);
  await Promise.all(subjects.map((subject) => runLimited(download, subject)));
}

export interface SyncEngine {
  /** Starts whatever work is due. Work that failed keeps its backoff. */
  requestSync(): void;
  /** Also asks the server what changed: in one file, or in the whole account. */
  requestPull(fileId?: string): void;
  /** Retries everything at once and pulls. Resolves when the changes are exchanged, while uploads may go on. */
  syncNow(): Promise<void>;
  /** Resolves when nothing is in flight. */
  waitUntilIdle(): Promise<void>;
}

/**
 * Decides when to send changes, upload, pull and download. Sending and pulling alternate in one task, so a pull never
 * races a change. Uploads run beside it, so a slow photo does not hold up an edit.
 */
export function createSyncEngine(context: AccountContext, downloads: Downloads): SyncEngine {
  const { syncState, activeCaptures, signal } = context;
  const activeUploads = new Map<string, { fileId: string; completion: Promise<void> }>();
  const staleFileIds = new Set<string>();
  let isAccountPullDue = true;
  let isProbeDue = false;
  /** Whether the server's file list has been read, and its stale files may not all have been pulled yet. */
  let isAccountPullIncomplete = false;

  const retries = createRetrySchedule(requestSync);
  const exchangeTask = createCoalescedTask(exchangeChanges, reportUnexpectedError);
  const uploadTask = createCoalescedTask(startUploads, reportUnexpectedError);
  const downloadTask = createCoalescedTask(downloadImages, reportUnexpectedError);
  const cleanupTask = createCoalescedTask(() => deleteObsoletePaths(context), reportUnexpectedError);
  const tasks = [exchangeTask, uploadTask, downloadTask, cleanupTask];
  signal.addEventListener('abort', retries.reset);

  function reportUnexpectedError(error: unknown): void {
    if (!signal.aborted && !(error instanceof AppError)) context.services.crashReporter.reportError(error);
  }

  function requestSync(): void {
    if (!signal.aborted) for (const task of tasks) void task.request();
  }

  function canRun(key: string): boolean {
    return !signal.aborted && !syncState.getState().isOffline && !retries.isDeferred(key);
  }

  /** Runs `work` unless it is backing off, and schedules its retry if it fails. */
  async function runWithBackoff(key: string, work: () => Promise<void>): Promise<void> {
    if (!canRun(key)) return;
    try {
      await work();
      retries.recordSuccess(key);
    } catch (error) {
      if (signal.aborted) return;
      retries.recordFailure(key);
      reportUnexpectedError(error);
      if (getFailureReason(error) === 'offline') {
        isProbeDue = true;
        void exchangeTask.request();
      }
    }
  }

  /** Only this request decides that the phone is offline, so that one request that always breaks blocks no other. */
  async function probeServer(): Promise<void> {
    const wasOffline = syncState.getState().isOffline;
    if (signal.aborted || !(isProbeDue || wasOffline) || retries.isDeferred('probe')) return;
    isProbeDue = false;
    const isReachable = await isServerReachable(context.client);
    if (signal.aborted) return;
    syncState.setState({ isOffline: !isReachable });
    if (!isReachable) return retries.recordFailure('probe');
    if (wasOffline) {
      retries.reset();
      isAccountPullDue = true;
    }
  }

  async function pullAccount(): Promise<void> {
    isAccountPullDue = false;
    try {
      await Promise.all([pullCredits(context), pullUser(context)]);
      for (const fileId of await listRemotelyChangedFileIds(context)) staleFileIds.add(fileId);
    } catch (error) {
      isAccountPullDue = true;
      throw error;
    }
    isAccountPullIncomplete = true;
  }

  function isUploading(fileId: string): boolean {
    return [...activeUploads.values()].some((upload) => upload.fileId === fileId);
  }

  async function attemptFilePull(fileId: string, pull: () => Promise<void>): Promise<void> {
    if (isProbeDue) return;
    await runWithBackoff(`pull:${fileId}`, async () => {
      staleFileIds.delete(fileId);
      await pull().catch((error: unknown) => {
        staleFileIds.add(fileId);
        throw error;
      });
    });
  }

  async function pullStaleFile(fileId: string): Promise<void> {
    // A file is pulled once, after its last upload, and not after each.
    if (isUploading(fileId)) return;
    await attemptFilePull(fileId, () => pullFile(context, fileId));
    syncState.setState({ staleFileCount: staleFileIds.size });
  }

  /** Pulls the new files among `fileIds` with one commit. If that fails, they stay stale and are pulled one by one. */
  async function pullNewFiles(fileIds: string[]): Promise<void> {
    const snapshots: FileDetail[] = [];
    const newFileIds = await context.database.read((sql) => selectNewFileIds(sql, fileIds));
    await downloadConcurrently(newFileIds, (fileId) =>
      attemptFilePull(fileId, async () => {
        const snapshot = await fetchSnapshot(context, fileId);
        if (snapshot) snapshots.push(snapshot);
      }),
    );
    try {
      if (snapshots.length > 0) await storeNewFiles(context, snapshots);
    } catch (error) {
      for (const { id } of snapshots) staleFileIds.add(id);
      throw error;
    }
    if (newFileIds.length > 0) syncState.setState({ staleFileCount: staleFileIds.size });
  }

  async function pullStaleFiles(): Promise<void> {
    const fileIds = [...staleFileIds];
    for (let index = 0; index < fileIds.length; index += PULL_BATCH_SIZE) {
      await runWithBackoff('newFiles', () => pullNewFiles(fileIds.slice(index, index + PULL_BATCH_SIZE)));
    }
    await downloadConcurrently([...staleFileIds], pullStaleFile);
    if (!isAccountPullIncomplete || staleFileIds.size > 0) return;
    await runWithBackoff('completeAccountPull', async () => {
      await context.database.write((sql) => writeAccountValue(sql, 'hasPulledFiles', true));
      isAccountPullIncomplete = false;
    });
  }

  async function exchangeChanges(): Promise<void> {
    await probeServer();
    for (const subjectId of await listChangedSubjectIds(context)) {
      if (isProbeDue) return;
      await runWithBackoff(`changes:${subjectId}`, () => sendChanges(context, subjectId));
      await uploadTask.request();
    }
    await uploadTask.request();
    if (isAccountPullDue) await runWithBackoff('pull', pullAccount);
    for (const fileId of await listLocallyChangedFileIds(context)) staleFileIds.add(fileId);
    await pullStaleFiles();
    void downloadTask.request();
    void cleanupTask.request();

    // A pull can move unsent photos to a new file.
    const subjectIds = await listChangedSubjectIds(context);
    if (subjectIds.some((subjectId) => canRun(`changes:${subjectId}`))) void exchangeTask.request();
  }

  function canTransfer(): boolean {
    return !signal.aborted && !isProbeDue && !syncState.getState().isOffline;
  }

  function canStartUpload(): boolean {
    return canTransfer() && activeUploads.size < MAX_CONCURRENT_UPLOAD_COUNT;
  }

  async function runUpload({ id, fileId }: PhotoReference): Promise<void> {
    await runWithBackoff(`upload:${id}`, () => uploadPhoto(context, id));
    activeUploads.delete(id);
    if (!signal.aborted) void cleanupTask.request();
    await uploadTask.request();
    if (!isUploading(fileId)) requestSync();
  }

  async function startUploads(): Promise<void> {
    let position = 0;
    while (canStartUpload()) {
      const page = await listUploadablePhotos(context, position);
      if (page.length === 0) return;
      for (const photo of page) {
        position = photo.position;
        const isBusy = activeUploads.has(photo.id) || activeCaptures.has(photo.id);
        if (isBusy || !canStartUpload() || !canRun(`upload:${photo.id}`)) continue;
        activeUploads.set(photo.id, { fileId: photo.fileId, completion: runUpload(photo) });
      }
    }
  }

  async function downloadImages(): Promise<void> {
    if (!canTransfer()) return;
    for (const { id, baseline } of await downloads.listFilesToPrefetch()) {
      if (baseline) await runWithBackoff(`baseline:${id}`, () => downloads.prefetchBaseline(id, baseline));
    }
    await downloadConcurrently(await downloads.listPhotosWithoutThumbnail(), async (photo) => {
      if (!isProbeDue) await runWithBackoff(`thumbnail:${photo.id}`, () => downloads.storeThumbnail(photo));
    });
  }

  return {
    requestSync,
    requestPull(fileId) {
      if (fileId) staleFileIds.add(fileId);
      else isAccountPullDue = true;
      // The server announces each upload, and the file's last upload requests the sync.
      if (!fileId || !isUploading(fileId)) requestSync();
    },
    async syncNow() {
      retries.reset();
      isAccountPullDue = true;
      requestSync();
      await exchangeTask.waitUntilIdle();
    },
    async waitUntilIdle() {
      while (activeUploads.size > 0 || tasks.some((task) => task.isRunning())) {
        const uploadCompletions = [...activeUploads.values()].map((upload) => upload.completion);
        await Promise.all([...uploadCompletions, ...tasks.map((task) => task.waitUntilIdle())]);
      }
    },
  };
}
