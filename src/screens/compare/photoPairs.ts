import { groupPhotosByItemId } from '@/inspection/checklist';
import type { ItemComparison } from '@/inspection/comparison';
import type { Photo } from '@/inspection/types';

/** One pair of photos. An item with several photos takes several rows, so that the list can virtualize them. */
export interface PhotoPair {
  key: string;
  comparison: ItemComparison;
  index: number;
  isLast: boolean;
  beforePhoto: Photo | undefined;
  afterPhoto: Photo | undefined;
}

/** `photos` holds both files' photos in the order of capture. Those of a deleted earlier file are missing. */
export function buildPhotoPairs(comparisons: ItemComparison[], photos: Photo[]): PhotoPair[] {
  const photosByItemId = groupPhotosByItemId(photos);
  const getPhotos = (item: { id: string } | null) => (item && photosByItemId.get(item.id)) ?? [];

  return comparisons.flatMap((comparison) => {
    const beforePhotos = getPhotos(comparison.before);
    const afterPhotos = getPhotos(comparison.after);
    const pairCount = Math.max(1, beforePhotos.length, afterPhotos.length);
    return Array.from({ length: pairCount }, (_, index) => ({
      key: `${comparison.subject.id}:${index}`,
      comparison,
      index,
      isLast: index === pairCount - 1,
      beforePhoto: beforePhotos[index],
      afterPhoto: afterPhotos[index],
    }));
  });
}
