import type { PdfViewProps } from '../types';

/** What viewer/viewer.js sends. */
type ViewerMessage =
  | { type: 'ready' }
  | { type: 'rangeRequested'; startOffset: number; endOffset: number }
  | { type: 'loaded'; pageCount: number }
  | { type: 'failed' };

type HostMessage = { type: 'open'; byteCount: number } | { type: 'range'; startOffset: number; base64: string };

export interface ViewerHost extends Pick<PdfViewProps, 'onLoad' | 'onError'> {
  getByteCount(): number;
  readRange(startOffset: number, endOffset: number): Uint8Array | Promise<Uint8Array>;
  postMessage(json: string): void;
}

// Each byte of a slice becomes a function argument, and the engine limits their number.
const SLICE_BYTE_COUNT = 8192;

function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + SLICE_BYTE_COUNT));
  }
  return btoa(binary);
}

/** The viewer page has no file or network access. It asks the host for the byte ranges of the pages that it shows. */
export async function handleViewerMessage(json: string, host: ViewerHost): Promise<void> {
  const reply = (message: HostMessage) => host.postMessage(JSON.stringify(message));
  try {
    const message: ViewerMessage = JSON.parse(json);
    switch (message.type) {
      case 'ready':
        return reply({ type: 'open', byteCount: host.getByteCount() });
      case 'rangeRequested': {
        const bytes = await host.readRange(message.startOffset, message.endOffset);
        return reply({ type: 'range', startOffset: message.startOffset, base64: encodeBase64(bytes) });
      }
      case 'loaded':
        return host.onLoad(message.pageCount);
      case 'failed':
        return host.onError();
    }
  } catch {
    host.onError();
  }
}
