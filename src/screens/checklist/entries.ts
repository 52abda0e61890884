import { getItemPhotos, groupByZone, type Zone } from '@/inspection/checklist';
import { hasUploadFailed } from '@/inspection/status';
import type { InspectionFile, Item, Photo } from '@/inspection/types';

/** It holds no array, so that an unchanged row compares equal and does not render again. */
export interface ItemRowData {
  item: Item;
  firstPhoto: Photo | undefined;
  photoCount: number;
  hasFailedPhoto: boolean;
  isFirstInZone: boolean;
  isLastInZone: boolean;
}

export type ChecklistEntry = { key: string } & ({ type: 'zone'; zone: Zone } | { type: 'item'; row: ItemRowData });

function buildItemEntry(zone: Zone, item: Item, index: number): ChecklistEntry {
  const photos = getItemPhotos(zone, item.id);
  const row = {
    item,
    firstPhoto: photos[0],
    photoCount: photos.length,
    hasFailedPhoto: photos.some(hasUploadFailed),
    isFirstInZone: index === 0,
    isLastInZone: index === zone.items.length - 1,
  };
  return { key: item.id, type: 'item', row };
}

export function buildEntries(file: InspectionFile): ChecklistEntry[] {
  return groupByZone(file).flatMap((zone) => [
    { key: `zone:${zone.name}`, type: 'zone', zone },
    ...zone.items.map((item, index) => buildItemEntry(zone, item, index)),
  ]);
}
