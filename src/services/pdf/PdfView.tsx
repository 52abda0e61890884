import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import viewerAsset from '@assets/generated/pdf-viewer.html';

import { getStoredFile, readByteRange } from '../files';
import type { PdfViewProps } from '../types';
import { handleViewerMessage } from './viewerProtocol';

// A worker needs a page with an origin. This one is never requested, and the reserved domain cannot resolve.
const VIEWER_URL = 'https://pdf-viewer.invalid/';

async function loadViewerHtml(): Promise<string> {
  const { localUri } = await Asset.fromModule(viewerAsset).downloadAsync();
  if (!localUri) throw new Error('The PDF viewer asset has no local URI.');
  return new File(localUri).text();
}

export function PdfView({ path, backgroundColor, onLoad, onError }: PdfViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [html, setHtml] = useState<string | null>(null);

  const handleLoadError = useEffectEvent(onError);
  useEffect(() => {
    loadViewerHtml().then(setHtml, () => handleLoadError());
  }, []);

  function handleMessage({ nativeEvent }: WebViewMessageEvent) {
    const file = getStoredFile(path);
    void handleViewerMessage(nativeEvent.data, {
      getByteCount: () => file.size,
      readRange: (startOffset, endOffset) => readByteRange(file, startOffset, endOffset),
      postMessage: (json) => webViewRef.current?.postMessage(json),
      onLoad,
      onError,
    });
  }

  return (
    <View style={{ flex: 1, backgroundColor }}>
      {html && (
        <WebView
          key={path}
          ref={webViewRef}
          testID="pdf-viewer"
          source={{ html, baseUrl: VIEWER_URL }}
          style={{ backgroundColor: 'transparent' }}
          // The page zooms and scrolls its own container, so that pdf.js renders only what is visible.
          bounces={false}
          setBuiltInZoomControls={false}
          // Android's font scale would misalign the text layer.
          textZoom={100}
          onMessage={handleMessage}
          onError={onError}
          onRenderProcessGone={onError}
          // iOS ends the content process of a suspended app when it needs memory.
          onContentProcessDidTerminate={onError}
        />
      )}
    </View>
  );
}
