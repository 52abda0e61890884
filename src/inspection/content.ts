import type { InspectionFile, Photo } from './types';

interface FileContent extends Pick<InspectionFile, 'title' | 'note' | 'assetDescription' | 'parties' | 'items'> {
  photos: Pick<Photo, 'id' | 'itemId' | 'sha256'>[];
}

function sortById<T extends { id: string }>(entries: T[]): T[] {
  return [...entries].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/**
 * Serializes what a party acknowledges and what the owner agrees to seal. Stored acknowledgements hold the SHA-256
 * of this text, so changing its layout marks all of them as outdated.
 */
export function serializeContent(file: FileContent): string {
  return JSON.stringify([
    file.title,
    file.note,
    file.assetDescription,
    file.parties.map((party) => [party.name, party.role]),
    sortById(file.items).map((item) => [
      item.id,
      item.zone,
      item.label,
      item.skipReason,
      item.condition,
      item.note,
      item.reading && [item.reading.value, item.reading.unit, item.reading.serialNumber],
    ]),
    sortById(file.photos).map((photo) => [photo.itemId, photo.sha256]),
  ]);
}
