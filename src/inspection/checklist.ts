import type { Baseline, BaselineItem, FileFields, InspectionFile, Item, ItemFields, Photo } from './types';

// Each zone owns a block of `order` values, so that adding an item or a room renumbers nothing.
const ZONE_ORDER_STEP = 1000;
/** The zone that closes a checklist starts here, and new zones go before it. */
export const CLOSING_ZONE_ORDER = 900_000;

export interface Zone {
  name: string;
  items: Item[];
  photos: Photo[];
}

export function groupByZone({ items, photos }: Pick<InspectionFile, 'items' | 'photos'>): Zone[] {
  const zonesByName = new Map<string, Zone>();
  const zonesByItemId = new Map<string, Zone>();
  for (const item of items) {
    const zone = zonesByName.get(item.zone) ?? { name: item.zone, items: [], photos: [] };
    zone.items.push(item);
    zonesByName.set(item.zone, zone);
    zonesByItemId.set(item.id, zone);
  }
  for (const photo of photos) zonesByItemId.get(photo.itemId)?.photos.push(photo);
  return [...zonesByName.values()];
}

export function groupPhotosByItemId(photos: Photo[]): Map<string, Photo[]> {
  const photosByItemId = new Map<string, Photo[]>();
  for (const photo of photos) photosByItemId.set(photo.itemId, [...(photosByItemId.get(photo.itemId) ?? []), photo]);
  return photosByItemId;
}

/** Returns the first item to do after `currentItemId`, continuing from the start of the checklist. */
export function findNextTodoItem(items: Item[], currentItemId?: string): Item | undefined {
  const currentIndex = items.findIndex((item) => item.id === currentItemId);
  const candidates = [...items.slice(currentIndex + 1), ...items.slice(0, Math.max(currentIndex, 0))];
  return candidates.find((item) => item.state === 'todo');
}

/** Returns the `order` that puts an item at the end of `zone`, or at the start of a new zone. */
function getNextOrder(items: Pick<ItemFields, 'zone' | 'order'>[], zone: string): number {
  const zoneOrders = items.filter((item) => item.zone === zone).map((item) => item.order);
  if (zoneOrders.length > 0) return Math.max(...zoneOrders) + 1;
  const orders = items.map((item) => item.order).filter((order) => order < CLOSING_ZONE_ORDER);
  return (Math.floor(Math.max(0, ...orders) / ZONE_ORDER_STEP) + 1) * ZONE_ORDER_STEP;
}

/** What a caller gives to add an item. The id and the order are assigned. */
export type NewItem = Pick<ItemFields, 'zone' | 'label'> & Partial<Omit<ItemFields, 'id'>>;

export interface NewFile extends Omit<FileFields, 'id' | 'createdAt'> {
  items: NewItem[];
  baseline: Baseline | null;
}

export function buildItems(newItems: NewItem[], existingItems: ItemFields[], createId: () => string): ItemFields[] {
  const items = [...existingItems];
  for (const newItem of newItems) {
    items.push({
      id: createId(),
      order: getNextOrder(items, newItem.zone),
      isExtra: false,
      templateKey: null,
      skipReason: null,
      condition: null,
      note: null,
      reading: null,
      baselineItemId: null,
      ...newItem,
    });
  }
  return items.slice(existingItems.length);
}

export function getItemPhotos({ photos }: Pick<InspectionFile, 'photos'>, itemId: string): Photo[] {
  return photos.filter((photo) => photo.itemId === itemId);
}

export function findBaselineItem({ baseline }: Pick<InspectionFile, 'baseline'>, item: Item): BaselineItem | undefined {
  return baseline?.items.find(({ id }) => id === item.baselineItemId);
}
