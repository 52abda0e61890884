import { groupByZone } from '@/inspection/checklist';
import { formatReading } from '@/inspection/readings';
import type { Condition, InspectionFile, Item, Photo } from '@/inspection/types';

export interface Tile {
  photo: Photo;
  label: string;
  condition: Condition | null;
  reading: string | null;
}

export type GridRow =
  | { type: 'zone'; key: string; name: string; photoCount: number; skippedCount: number }
  | { type: 'photos'; key: string; tiles: Tile[] };

function buildTile(photo: Photo, item: Item | undefined): Tile {
  return {
    photo,
    label: item?.label ?? '',
    condition: item?.condition ?? null,
    reading: formatReading(item?.reading ?? null),
  };
}

/** Flattens the zones that have photos into headings and rows of tiles, so that one list virtualizes all of them. */
export function buildGridRows(file: Pick<InspectionFile, 'items' | 'photos'>, columnCount: number): GridRow[] {
  const itemsById = new Map(file.items.map((item) => [item.id, item]));
  return groupByZone(file).flatMap(({ name, items, photos }) => {
    if (photos.length === 0) return [];
    const skippedCount = items.filter((item) => item.state === 'skipped').length;
    const rows: GridRow[] = [{ type: 'zone', key: `zone:${name}`, name, photoCount: photos.length, skippedCount }];
    const tiles = photos.map((photo) => buildTile(photo, itemsById.get(photo.itemId)));
    for (let index = 0; index < tiles.length; index += columnCount) {
      rows.push({ type: 'photos', key: `${index}:${name}`, tiles: tiles.slice(index, index + columnCount) });
    }
    return rows;
  });
}
