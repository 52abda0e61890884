import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import dayjs from 'dayjs';

import type { FileDetail, PurchaseCreate } from '@/api/generated/types.gen';
import { buildItems } from '@/inspection/checklist';
import { serializeContent } from '@/inspection/content';
import type { LinkedFile } from '@/inspection/followUp';
import { formatDeviceTimestamp } from '@/inspection/time';
import type { ItemFields, Product } from '@/inspection/types';
import type { NewAcknowledgement } from '@/sync/edits';

import { ROOT_DIRECTORY } from '../scripts/environment';
import type { TestAccount } from '../server/standInApi';
import type { SceneName } from '../services/camera/selectScene';

const SECONDS_PER_ITEM = 45;

/** What was recorded for an item. Without `scenes` or `skipReason`, it stays to do. */
export interface ItemRecord extends Partial<Pick<ItemFields, 'condition' | 'note' | 'reading' | 'skipReason'>> {
  scenes?: SceneName[];
}

export interface Handover {
  daysAgo: number;
  getItemRecord(item: ItemFields): ItemRecord;
  acknowledgements?: NewAcknowledgement[];
}

export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Makes files and credits through the public API, as the app does. */
export function createDemoApi({ client, user }: TestAccount) {
  const fetchFile = async (fileId: string) => (await client.get<FileDetail>(`/files/${fileId}`)).data;

  async function uploadScene(fileId: string, itemId: string, scene: SceneName, capturedAt: string): Promise<void> {
    const photoId = randomUUID();
    const jpeg = await readFile(path.join(ROOT_DIRECTORY, 'dev/scenes', `${scene}.jpg`));
    // Data after the image gives each photo its own hash.
    const bytes = Buffer.concat([jpeg, Buffer.from(photoId)]);
    await client.put(`/files/${fileId}/photos/${photoId}`, bytes, {
      headers: {
        'Content-Type': 'image/jpeg',
        'X-Sha256': computeSha256(bytes),
        'X-Item-Id': itemId,
        'X-Captured-At': capturedAt,
      },
    });
  }

  return {
    async buyProduct(product: Product): Promise<void> {
      const { data: receipt } = await client.post<PurchaseCreate>('/dev/store/purchases', { userId: user.id, product });
      await client.post('/purchases', receipt);
    },

    async recordHandover(
      { items: newItems, baseline, ...fields }: LinkedFile,
      handover: Handover,
    ): Promise<FileDetail> {
      const fileId = randomUUID();
      const startTime = dayjs().subtract(handover.daysAgo, 'day').subtract(1, 'hour');
      const getTimeAtItem = (index: number) => formatDeviceTimestamp(startTime.add(index * SECONDS_PER_ITEM, 'second'));
      const items = buildItems(newItems, [], randomUUID).map((item) => ({ ...item, ...handover.getItemRecord(item) }));

      await client.post('/files', {
        ...fields,
        id: fileId,
        createdAt: getTimeAtItem(0),
        locationEnabled: false,
        baselineFileId: baseline?.fileId,
        items: items.map(({ scenes, ...item }) => ({ ...item, state: item.skipReason ? 'skipped' : 'todo' })),
      });
      for (const [index, { id, scenes = [] }] of items.entries()) {
        for (const [sceneIndex, scene] of scenes.entries()) {
          await uploadScene(fileId, id, scene, getTimeAtItem(index + sceneIndex / scenes.length));
        }
      }

      const file = await fetchFile(fileId);
      for (const [index, acknowledgement] of (handover.acknowledgements ?? []).entries()) {
        await client.put(`/files/${fileId}/acknowledgements/${randomUUID()}`, {
          ...acknowledgement,
          photoCount: file.photos.length,
          recordedAt: getTimeAtItem(items.length + index),
          contentHash: computeSha256(serializeContent(file)),
        });
      }
      return fetchFile(fileId);
    },

    async sealFile({ id, photos, revision }: FileDetail): Promise<FileDetail> {
      await client.post(`/files/${id}/seal`, { photoIds: photos.map((photo) => photo.id), expectedRevision: revision });
      return fetchFile(id);
    },
  };
}
