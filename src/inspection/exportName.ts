const FALLBACK_STEM = 'Handseal';
// File systems allow 255 bytes. The rest is for the extension and a copy number.
const MAX_STEM_BYTE_COUNT = 200;
// Reserved by a file system or in a URI, or invisible: a direction override can disguise the extension.
const UNSAFE_CHARACTERS = /[<>:"/\\|?*#%\p{Cc}\p{Cs}\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;
const EDGE_CHARACTERS = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = [...text].slice(0, maxByteCount);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Turns a title in any script into a file name that every recipient's system accepts. */
export function buildExportFileName(title: string, extension: 'pdf' | 'zip' | 'jpg'): string {
  const safeTitle = title.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = truncateToByteCount(safeTitle, MAX_STEM_BYTE_COUNT).replace(EDGE_CHARACTERS, '') || FALLBACK_STEM;
  return `${WINDOWS_DEVICE_NAME.test(stem) ? `${FALLBACK_STEM} ` : ''}${stem}.${extension}`;
}
