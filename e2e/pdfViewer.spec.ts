import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { handleViewerMessage } from '@/services/pdf/viewerProtocol';

const VIEWER_PATH = path.join(__dirname, '../assets/generated/pdf-viewer.html');
const VIEWER_URL = 'https://pdf-viewer.invalid/';
const PAGE_COUNT = 60;

/** Prints pages of incompressible images, 20 MB in all. */
async function createLargePdf(page: Page): Promise<Buffer> {
  await page.evaluate((pageCount) => {
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      const canvas = Object.assign(document.createElement('canvas'), { width: 340, height: 340 });
      const pixels = Uint8ClampedArray.from({ length: 340 * 340 * 4 }, (_, index) =>
        index % 4 === 3 ? 255 : Math.random() * 256,
      );
      canvas.getContext('2d')?.putImageData(new ImageData(pixels, 340), 0, 0);
      const heading = Object.assign(document.createElement('h1'), { textContent: `Page ${pageNumber}` });
      heading.style.breakBefore = 'page';
      document.body.append(heading, canvas);
    }
  }, PAGE_COUNT);
  return page.pdf({ format: 'A4' });
}

/** Hosts the viewer page as Android's WebView does, with no network. */
async function openViewer(page: Page, pdf: Buffer) {
  const viewer = { outcome: null as number | 'failed' | null, readByteCount: 0 };
  await page.exposeFunction('postToHost', (json: string) =>
    handleViewerMessage(json, {
      getByteCount: () => pdf.length,
      readRange(startOffset, endOffset) {
        viewer.readByteCount += endOffset - startOffset;
        return pdf.subarray(startOffset, endOffset);
      },
      postMessage(reply) {
        // The page can close while it still requests ranges.
        page
          .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), reply)
          .catch(() => undefined);
      },
      onLoad: (pageCount) => (viewer.outcome = pageCount),
      onError: () => (viewer.outcome = 'failed'),
    }),
  );
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (json) => postToHost(json) }');
  await page.route(VIEWER_URL, (route) => route.fulfill({ contentType: 'text/html', body: readFileSync(VIEWER_PATH) }));
  await page.context().setOffline(true);
  await page.goto(VIEWER_URL);
  await expect.poll(() => viewer.outcome, { timeout: 90_000 }).not.toBeNull();
  return viewer;
}

async function getPageWidth(page: Page): Promise<number> {
  return page
    .locator('.page')
    .first()
    .evaluate((element) => element.clientWidth);
}

test.use({ isMobile: true });
// One worker prints the PDF once.
test.describe.configure({ mode: 'default' });

let largePdf: Buffer;

test.beforeAll(async ({ browser }) => {
  const page = await browser.newPage();
  largePdf = await createLargePdf(page);
  await page.close();
  expect(largePdf.length).toBeGreaterThan(20_000_000);
});

test('opens a 20 MB PDF after reading less than half of it', async ({ page }) => {
  const viewer = await openViewer(page, largePdf);

  expect(viewer.outcome).toBe(PAGE_COUNT);
  expect(viewer.readByteCount).toBeLessThan(largePdf.length / 2);
});

test('renders a page only when it scrolls into view', async ({ page }) => {
  await openViewer(page, largePdf);
  const lastPage = page.locator('.page').last();
  await expect(lastPage.locator('canvas')).toHaveCount(0);

  await lastPage.scrollIntoViewIfNeeded();

  await expect(lastPage.getByText(`Page ${PAGE_COUNT}`)).toBeAttached();
});

test('zooms in on a pinch', async ({ page }) => {
  await openViewer(page, largePdf);
  const fittedWidth = await getPageWidth(page);
  const cdpSession = await page.context().newCDPSession(page);
  const spreadFingers = (type: 'touchStart' | 'touchMove', offset: number) =>
    cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { id: 0, x: 195 - offset, y: 400 },
        { id: 1, x: 195 + offset, y: 400 },
      ],
    });

  await spreadFingers('touchStart', 30);
  for (const offset of [60, 90, 120, 150]) await spreadFingers('touchMove', offset);

  await expect.poll(() => getPageWidth(page)).toBeGreaterThan(fittedWidth * 2);
});

test('returns to the fitted width on the second double tap', async ({ page }) => {
  await openViewer(page, largePdf);
  const fittedWidth = await getPageWidth(page);
  await page.mouse.dblclick(195, 400);
  await expect.poll(() => getPageWidth(page)).toBeGreaterThan(fittedWidth * 2);

  await page.mouse.dblclick(195, 400);

  await expect.poll(() => getPageWidth(page)).toBe(fittedWidth);
});

for (const [name, content] of Object.entries({ 'an empty file': '', 'a file that is not a PDF': 'text' })) {
  test(`reports ${name}`, async ({ page }) => {
    const viewer = await openViewer(page, Buffer.from(content));

    expect(viewer.outcome).toBe('failed');
  });
}
