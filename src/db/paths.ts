/** Storage paths, relative to the account's directory. */
export const ORIGINALS_DIRECTORY = 'originals';
/** Downloads that exist only to be shared. It is emptied at each launch. */
export const EXPORTS_DIRECTORY = 'exports';

export interface PhotoReference {
  fileId: string;
  id: string;
}

export interface CaptureIdentity extends PhotoReference {
  itemId: string;
  capturedAt: string;
}

export function getFileDirectory(fileId: string): string {
  return `files/${fileId}`;
}

export function getThumbnailPath(photo: PhotoReference): string {
  return `${getFileDirectory(photo.fileId)}/${photo.id}-thumbnail.jpg`;
}

export function getPreviewPath(photo: PhotoReference): string {
  return `${getFileDirectory(photo.fileId)}/${photo.id}-preview.jpg`;
}

export function getReportPath(fileId: string): string {
  return `${getFileDirectory(fileId)}/report.pdf`;
}

/** The name holds all that is needed to record the photo again if the app stops before its row is written. */
export function getOriginalPath({ fileId, itemId, id, capturedAt }: CaptureIdentity): string {
  const timestamp = capturedAt.replaceAll(':', 'c').replace('+', 'p');
  return `${ORIGINALS_DIRECTORY}/${fileId}_${itemId}_${id}_${timestamp}.jpg`;
}

export function parseOriginalName(fileName: string): CaptureIdentity | null {
  const [, fileId, itemId, id, timestamp] = /^([\w-]{36})_([\w-]{36})_([\w-]{36})_(.+)\.jpg$/.exec(fileName) ?? [];
  if (!fileId || !itemId || !id || !timestamp) return null;
  return { fileId, itemId, id, capturedAt: timestamp.replaceAll('c', ':').replace('p', '+') };
}
