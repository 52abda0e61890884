import { nativeAsset } from '../../../tests/support/native/asset';
import { writeCacheFile, writeStoredFile } from '../../../tests/support/native/fileSystem';
import { mockPostMessage } from '../../../tests/support/native/webView';

import { act, render, screen } from '@testing-library/react-native';

import { PdfView } from './PdfView';

const PATH = 'report.pdf';
const onLoad = jest.fn();
const onError = jest.fn();

async function renderViewer() {
  render(<PdfView path={PATH} backgroundColor="white" onLoad={onLoad} onError={onError} />);
  return screen.findByTestId('pdf-viewer');
}

/** Returns the host's reply, if any. */
async function sendFromPage(message: object) {
  const webView = await renderViewer();
  await act(() => webView.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  return JSON.parse(mockPostMessage.mock.lastCall?.[1] ?? 'null');
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeAsset.downloadAsync.mockResolvedValue(writeCacheFile('viewer.html', '<html>viewer</html>'));
});

it('shows the bundled viewer page inside the app', async () => {
  const webView = await renderViewer();

  expect(webView.props.newSource).toMatchObject({ html: '<html>viewer</html>' });
});

it("tells a ready page the file's size", async () => {
  writeStoredFile(PATH, '%PDF-1.7');

  expect(await sendFromPage({ type: 'ready' })).toEqual({ type: 'open', byteCount: 8 });
});

it('answers a range request with exactly those bytes', async () => {
  const bytes = Uint8Array.from({ length: 300_000 }, (_, index) => index % 251);
  writeStoredFile(PATH, bytes);

  const reply = await sendFromPage({ type: 'rangeRequested', startOffset: 1000, endOffset: 200_001 });

  expect(reply).toEqual({
    type: 'range',
    startOffset: 1000,
    base64: Buffer.from(bytes.subarray(1000, 200_001)).toString('base64'),
  });
});

it('reports the page count', async () => {
  await sendFromPage({ type: 'loaded', pageCount: 12 });

  expect(onLoad).toHaveBeenCalledWith(12);
});

it('reports a PDF that the page cannot read', async () => {
  await sendFromPage({ type: 'failed' });

  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports a missing file', async () => {
  await sendFromPage({ type: 'rangeRequested', startOffset: 0, endOffset: 8 });

  expect(onError).toHaveBeenCalledTimes(1);
});
