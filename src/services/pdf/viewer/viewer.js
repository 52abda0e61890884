// Runs in the WebView, after pdf.js has defined its two globals. ../viewerProtocol.ts is the other end.
const { AnnotationEditorType, AnnotationMode, GlobalWorkerOptions, PDFDataRangeTransport, TouchManager, getDocument } =
  globalThis.pdfjsLib;
const { EventBus, PDFViewer } = globalThis.pdfjsViewer;

const RANGE_BYTE_COUNT = 64 * 1024;
const MAX_CANVAS_PIXEL_COUNT = 2 ** 22;
const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;
const REDRAW_DELAY_MS = 300;

const container = document.getElementById('container');
const eventBus = new EventBus();
const viewer = new PDFViewer({
  container,
  eventBus,
  removePageBorders: true,
  maxCanvasPixels: MAX_CANVAS_PIXEL_COUNT,
  annotationMode: AnnotationMode.DISABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
  enableAutoLinking: false,
});
let rangeTransport;
let fitScale;

function postToHost(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

class HostRangeTransport extends PDFDataRangeTransport {
  requestDataRange(startOffset, endOffset) {
    postToHost({ type: 'rangeRequested', startOffset, endOffset });
  }
}

async function openDocument(byteCount) {
  if (!byteCount) throw new Error('The PDF is empty or missing.');
  const workerSource = document.getElementById('worker').textContent;
  const workerUrl = URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' }));
  GlobalWorkerOptions.workerPort = new Worker(workerUrl, { type: 'module' });

  rangeTransport = new HostRangeTransport(byteCount, null);
  const loadingTask = getDocument({
    range: rangeTransport,
    rangeChunkSize: RANGE_BYTE_COUNT,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useWasm: false,
  });
  viewer.setDocument(await loadingTask.promise);
}

function fitToWidth() {
  if (!viewer.pagesCount) return;
  viewer.currentScaleValue = 'page-width';
  fitScale = viewer.currentScale;
}

function zoomTo(scale, origin) {
  // `updateScale` rounds to two decimals, so it cannot reach the fitted scale.
  if (scale <= fitScale) {
    viewer.currentScale = fitScale;
    return;
  }
  const scaleFactor = Math.min(scale, fitScale * MAX_ZOOM) / viewer.currentScale;
  viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
}

function enableZoomGestures() {
  // TouchManager reports screen coordinates, and the WebView does not start at the top of the screen.
  let screenOffset;
  // The viewer rounds its scale, which would swallow the small steps of a slow pinch.
  let pinchScale;
  container.addEventListener('touchstart', ({ touches: [touch] }) => {
    screenOffset = { x: touch.screenX - touch.clientX, y: touch.screenY - touch.clientY };
  });
  new TouchManager({
    container,
    signal: new AbortController().signal,
    onPinchStart: () => (pinchScale = viewer.currentScale),
    onPinching([screenX, screenY], previousDistance, distance) {
      pinchScale *= distance / previousDistance;
      zoomTo(pinchScale, [screenX - screenOffset.x, screenY - screenOffset.y]);
    },
  });
  container.addEventListener('dblclick', ({ clientX, clientY }) => {
    zoomTo(viewer.currentScale > fitScale ? fitScale : fitScale * DOUBLE_TAP_ZOOM, [clientX, clientY]);
  });
}

function handleHostMessage({ data }) {
  const message = JSON.parse(data);
  if (message.type === 'open') {
    openDocument(message.byteCount).catch(() => postToHost({ type: 'failed' }));
  } else {
    const bytes = Uint8Array.from(atob(message.base64), (character) => character.charCodeAt(0));
    rangeTransport.onDataRange(message.startOffset, bytes);
  }
}

eventBus.on('pagesinit', () => {
  fitToWidth();
  enableZoomGestures();
});
eventBus.on(
  'pagerendered',
  ({ error }) => postToHost(error ? { type: 'failed' } : { type: 'loaded', pageCount: viewer.pagesCount }),
  { once: true },
);
window.addEventListener('resize', fitToWidth);
// iOS dispatches the message on the window, and Android on the document; the capture phase sees both.
window.addEventListener('message', handleHostMessage, { capture: true });
postToHost({ type: 'ready' });
