import { readAccountValue } from '@/db/accountValues';
import { removeAcknowledgements } from '@/db/acknowledgements';
import { recordChange, updateFileRow, type Change } from '@/db/changes';
import type { Sql } from '@/db/database';
import { readFile } from '@/db/fileQueries';
import { requeuePhoto } from '@/db/photoWrites';
import { AppError } from '@/inspection/AppError';
import { pickChangedFields } from '@/inspection/changes';
import { buildItems, type NewFile, type NewItem } from '@/inspection/checklist';
import { serializeContent } from '@/inspection/content';
import { MAX_ITEM_COUNT } from '@/inspection/limits';
import { isEditable } from '@/inspection/status';
import { getDeviceTimestamp } from '@/inspection/time';
import type {
  Acknowledgement,
  EditableFileFields,
  InspectionFile,
  ItemEdit,
  LocationDefault,
} from '@/inspection/types';

import type { Capture } from './capture';
import { computeContentHash } from './contentHash';
import type { AccountContext } from './context';
import type { SyncEngine } from './engine';

export type NewAcknowledgement = Omit<Acknowledgement, 'id' | 'photoCount' | 'recordedAt' | 'contentHash'>;

export type Edits = ReturnType<typeof createEdits>;

function assertItemLimit(itemCount: number): void {
  if (itemCount > MAX_ITEM_COUNT) {
    throw new AppError('too_many_items', `itemCount=${itemCount} exceeds ${MAX_ITEM_COUNT}.`);
  }
}

/** The user's edits. Each writes its rows and its outbox entry in one transaction, online or not. */
export function createEdits(context: AccountContext, engine: SyncEngine, capture: Capture) {
  const { database, services, userId, createId } = context;

  async function writeAndSync<T>(runTransaction: (sql: Sql) => Promise<T>): Promise<T> {
    const result = await database.write(runTransaction).catch(async (error: unknown) => {
      if (error instanceof AppError || !(await capture.isStorageLow())) throw error;
      throw new AppError('storage_full', 'The edit was not saved.', { cause: error });
    });
    engine.requestSync();
    return result;
  }

  /** `buildChange` returns null if the edit changes nothing. */
  function editFile(fileId: string, buildChange: (file: InspectionFile) => Change | null): Promise<void> {
    return writeAndSync(async (sql) => {
      const file = await readFile(sql, fileId);
      if (!file) throw new AppError('deleted', `File ${fileId} does not exist.`);
      if (!isEditable(file)) throw new AppError('file_sealed', `File ${fileId} has status=${file.status}.`);
      const change = buildChange(file);
      if (!change) return;
      await recordChange(sql, fileId, change);
      if (file.acknowledgements.length === 0) return;
      const editedFile = await readFile(sql, fileId);
      if (editedFile && serializeContent(editedFile) !== serializeContent(file)) {
        await removeAcknowledgements(sql, fileId);
      }
    });
  }

  return {
    /** Returns the new file's id. */
    async createFile({ items, baseline, ...details }: NewFile): Promise<string> {
      assertItemLimit(items.length);
      const fields = { ...details, id: createId(), createdAt: getDeviceTimestamp() };
      const change = { type: 'createFile', fields, items: buildItems(items, [], createId), baseline } as const;
      await writeAndSync((sql) => recordChange(sql, fields.id, change));
      return fields.id;
    },

    updateFile: (fileId: string, fields: Partial<EditableFileFields>) =>
      editFile(fileId, (file) => {
        const changedFields = pickChangedFields<EditableFileFields>(file, fields);
        return Object.keys(changedFields).length > 0 ? { type: 'updateFile', fields: changedFields } : null;
      }),

    async deleteFile(fileId: string): Promise<void> {
      // A photo that is recorded after the deletion would be recovered into a new file.
      await capture.waitUntilIdle();
      await writeAndSync((sql) => recordChange(sql, fileId, { type: 'deleteFile' }));
    },

    /** Returns the new items' ids. */
    async addItems(fileId: string, newItems: NewItem[]): Promise<string[]> {
      let itemIds: string[] = [];
      await editFile(fileId, (file) => {
        assertItemLimit(file.items.length + newItems.length);
        const items = buildItems(newItems, file.items, createId);
        itemIds = items.map((item) => item.id);
        return { type: 'addItems', items };
      });
      return itemIds;
    },

    /** A `skipReason` skips an item, and null makes it to do again. An item with photos cannot be skipped. */
    updateItems: (fileId: string, itemEdits: ItemEdit[]) =>
      editFile(fileId, (file) => {
        const edits = itemEdits.flatMap((edit) => {
          const item = file.items.find(({ id }) => id === edit.id);
          if (!item) return [];
          const fields = pickChangedFields<ItemEdit>(
            item,
            item.state === 'done' ? { ...edit, skipReason: null } : edit,
          );
          return Object.keys(fields).length > 0 ? [{ ...fields, id: item.id }] : [];
        });
        return edits.length > 0 ? { type: 'updateItems', edits } : null;
      }),

    removeItems: (fileId: string, itemIds: string[]) =>
      editFile(fileId, (file) => {
        if (file.photos.some((photo) => itemIds.includes(photo.itemId))) {
          throw new AppError('item_has_photos', `One of itemIds=${itemIds.join()} has photos.`);
        }
        return { type: 'removeItems', itemIds };
      }),

    deletePhoto: (fileId: string, photoId: string) =>
      editFile(fileId, (file) =>
        file.photos.some(({ id }) => id === photoId) ? { type: 'deletePhoto', photoId } : null,
      ),

    /** Queues the original of a photo that mismatched or was refused. */
    retryUpload: (photoId: string) => writeAndSync((sql) => requeuePhoto(sql, photoId)),

    /** `shownFile` is the content that the party saw. The edit is refused if the file has changed since. */
    async addAcknowledgement(shownFile: InspectionFile, details: NewAcknowledgement): Promise<void> {
      const acknowledgement = {
        ...details,
        id: createId(),
        photoCount: shownFile.photos.length,
        recordedAt: getDeviceTimestamp(),
        contentHash: await computeContentHash(services.crypto, shownFile),
      };
      await editFile(shownFile.id, (file) => {
        if (serializeContent(file) !== serializeContent(shownFile)) {
          throw new AppError('revision_changed', `File ${file.id} changed while it was being acknowledged.`);
        }
        return { type: 'addAcknowledgement', acknowledgement };
      });
    },

    deleteAcknowledgement: (fileId: string, acknowledgementId: string) =>
      editFile(fileId, () => ({ type: 'deleteAcknowledgement', acknowledgementId })),

    /** Hides a file's notice about recovered photos or a refused change. */
    dismissNotice: (fileId: string, notice: 'recovery' | 'changeRefusalReason') =>
      writeAndSync((sql) => updateFileRow(sql, fileId, { [notice]: null })),

    setLocationDefault: (locationDefault: LocationDefault) =>
      writeAndSync(async (sql) => {
        const user = await readAccountValue(sql, 'user');
        if (user) await recordChange(sql, userId, { type: 'updateAccount', user: { ...user, locationDefault } });
      }),
  };
}
