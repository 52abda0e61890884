import type { Item, Photo } from './types';

const COVER_PHOTO_COUNT = 4;

/** Picks each item's first photo. Meters come last, because they look the same in every home. */
export function selectCoverPhotos<T extends Pick<Photo, 'itemId'>>(
  photos: T[],
  items: Pick<Item, 'id' | 'templateKey'>[],
): T[] {
  const meterIds = new Set(items.filter((item) => item.templateKey?.startsWith('meter.')).map((item) => item.id));
  const firstPhotos = photos.filter((photo, index) => photo.itemId !== photos[index - 1]?.itemId);
  return [
    ...firstPhotos.filter((photo) => !meterIds.has(photo.itemId)),
    ...firstPhotos.filter((photo) => meterIds.has(photo.itemId)),
  ].slice(0, COVER_PHOTO_COUNT);
}
