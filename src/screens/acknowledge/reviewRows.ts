import { groupByZone, groupPhotosByItemId } from '@/inspection/checklist';
import type { InspectionFile, Item, Photo } from '@/inspection/types';

const PHOTOS_PER_ROW = 3;

export type ReviewRow =
  | { type: 'zone'; key: string; name: string }
  /** The item's entries, beside its first photo. */
  | { type: 'item'; key: string; item: Item; photo: Photo | undefined }
  | { type: 'photos'; key: string; item: Item; photos: Photo[]; firstNumber: number };

function buildItemRows(item: Item, photos: Photo[]): ReviewRow[] {
  const rows: ReviewRow[] = [{ type: 'item', key: item.id, item, photo: photos[0] }];
  for (let index = 1; index < photos.length; index += PHOTOS_PER_ROW) {
    const rowPhotos = photos.slice(index, index + PHOTOS_PER_ROW);
    rows.push({ type: 'photos', key: `${item.id}:${index}`, item, photos: rowPhotos, firstNumber: index + 1 });
  }
  return rows;
}

export function buildReviewRows(file: Pick<InspectionFile, 'items' | 'photos'>): ReviewRow[] {
  const photosByItemId = groupPhotosByItemId(file.photos);
  return groupByZone(file).flatMap((zone): ReviewRow[] => [
    { type: 'zone', key: `zone:${zone.name}`, name: zone.name },
    ...zone.items.flatMap((item) => buildItemRows(item, photosByItemId.get(item.id) ?? [])),
  ]);
}
