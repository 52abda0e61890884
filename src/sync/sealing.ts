import { eq } from 'drizzle-orm';

import { isRefusal } from '@/api/client';
import * as api from '@/api/generated/sdk.gen';
import { markFileChanged, updateFileRow } from '@/db/changes';
import { readFile, readFileRow } from '@/db/fileQueries';
import { files } from '@/db/schema';
import { AppError, getFailureReason } from '@/inspection/AppError';
import { serializeContent } from '@/inspection/content';
import { isSealable, type SealAttempt } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';

import type { Capture } from './capture';
import { findOutdatedAcknowledgements } from './contentHash';
import type { AccountContext } from './context';
import type { Downloads } from './downloads';
import type { SyncEngine } from './engine';
import { isSealConsistent } from './sealCheck';

function serializeSealedContent(file: InspectionFile): string {
  const acknowledgementIds = file.acknowledgements.map(({ id }) => id).sort();
  return serializeContent(file) + acknowledgementIds.join();
}

export function createSealing(context: AccountContext, engine: SyncEngine, capture: Capture, downloads: Downloads) {
  const { client, database, services, syncState } = context;

  /** Freezes the file on this phone and returns the revision to seal, or null if it is sealed already. */
  function beginSeal(shownFile: InspectionFile): Promise<number | null> {
    return database.write(async (sql) => {
      const row = await readFileRow(sql, shownFile.id);
      const file = await readFile(sql, shownFile.id);
      if (!row || !file) throw new AppError('deleted', `File ${shownFile.id} does not exist.`);
      if (file.seal) return null;
      if (syncState.getState().isOffline) throw new AppError('offline', 'Sealing needs a connection.');
      if (row.serverRevision === null || row.changeCount !== row.pulledChangeCount) {
        throw new AppError('changes_unsent', `File ${file.id} has changes that the server has not confirmed.`);
      }
      if (!isSealable(file) || serializeSealedContent(file) !== serializeSealedContent(shownFile)) {
        throw new AppError('revision_changed', `File ${file.id} differs from what the user saw.`);
      }
      if ((await findOutdatedAcknowledgements(services.crypto, file)).length > 0) {
        throw new AppError('acknowledgement_outdated', `File ${file.id} changed after it was acknowledged.`);
      }
      await updateFileRow(sql, file.id, { sealAttempt: 'pending' });
      return row.serverRevision;
    });
  }

  async function requestSeal({ id: fileId, photos }: InspectionFile, expectedRevision: number): Promise<void> {
    const body = { photoIds: photos.map((photo) => photo.id), expectedRevision };
    const { data: seal } = await api.sealFile({ client, path: { fileId }, body });
    const isSealMismatched = !(await isSealConsistent(services.crypto, seal, photos));
    await database.write(async (sql) => {
      await updateFileRow(sql, fileId, { seal, isSealMismatched, sealAttempt: null });
      await markFileChanged(sql, fileId);
    });
  }

  /** The file may be sealed all the same: by this request, if its answer was lost, or by another phone. */
  async function resolveFailedRequest(fileId: string, error: unknown): Promise<void> {
    const setSealAttempt = (sealAttempt: SealAttempt | null) =>
      database.write((sql) => updateFileRow(sql, fileId, { sealAttempt }));

    // The pull takes a seal that it finds during a pending attempt for this phone's own.
    if (isRefusal(error)) await setSealAttempt(null);
    await engine.syncNow();
    const isSealed = Boolean((await database.read((sql) => readFileRow(sql, fileId)))?.seal);
    const hasFailed = !isSealed && ['service_unavailable', 'internal_error'].includes(getFailureReason(error));
    await setSealAttempt(hasFailed ? 'failed' : null);
    if (!isSealed) throw error;
  }

  return {
    /** Seals exactly the content of `shownFile`, or rejects and spends no credit. */
    async sealFile(shownFile: InspectionFile): Promise<void> {
      await capture.waitUntilIdle();
      await engine.syncNow();
      const expectedRevision = await beginSeal(shownFile);
      if (expectedRevision === null) return;
      await requestSeal(shownFile, expectedRevision).catch((error: unknown) =>
        resolveFailedRequest(shownFile.id, error),
      );
      engine.requestPull();
      // This keeps the report for offline use. The viewer fetches it again, and shows the error, if it fails here.
      downloads.fetchReport(shownFile.id).catch(() => undefined);
    },

    /** Unfreezes the files that were sealing when the app stopped. The next pull shows whether they were sealed. */
    async resetInterruptedSeals(): Promise<void> {
      await database.write((sql) =>
        sql.update(files).set({ sealAttempt: null }).where(eq(files.sealAttempt, 'pending')),
      );
    },
  };
}
