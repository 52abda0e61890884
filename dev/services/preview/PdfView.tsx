import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { handleViewerMessage } from '@/services/pdf/viewerProtocol';
import type { PdfViewProps } from '@/services/types';

import type { BlobStore } from './blobStore';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json) };</script>';

/** Shows the phone's viewer page in an iframe, with the bridge that react-native-webview would inject. */
export function createPreviewPdfView(blobStore: BlobStore, viewerHtml: string) {
  const frameHtml = viewerHtml.replace('<head>', `<head>${BRIDGE_SCRIPT}`);

  return function PdfView({ path, backgroundColor, onLoad, onError }: PdfViewProps) {
    const frameRef = useRef<HTMLIFrameElement>(null);

    const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
      const frameWindow = frameRef.current?.contentWindow;
      if (!frameWindow || source !== frameWindow) return;
      void handleViewerMessage(data, {
        getByteCount: () => blobStore.get(path).size,
        readRange: async (startOffset, endOffset) =>
          new Uint8Array(await blobStore.get(path).slice(startOffset, endOffset).arrayBuffer()),
        postMessage: (json) => frameWindow.postMessage(json),
        onLoad,
        onError,
      });
    });
    useLayoutEffect(() => {
      const listener = (event: MessageEvent<string>) => handleMessage(event);
      window.addEventListener('message', listener);
      return () => window.removeEventListener('message', listener);
    }, []);

    return (
      <View style={{ flex: 1, backgroundColor }}>
        <iframe key={path} ref={frameRef} title="PDF" srcDoc={frameHtml} style={{ flex: 1, border: 0 }} />
      </View>
    );
  };
}
