const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = path.join(__dirname, '../assets/generated/pdf-viewer.html');
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' blob:; worker-src blob:; style-src 'unsafe-inline'; img-src blob: data:; font-src blob: data:";

function readSource(specifier) {
  const source = fs.readFileSync(require.resolve(specifier), 'utf8');
  if (/<\/(script|style)|<!--/i.test(source)) throw new Error(`${specifier} cannot be inlined in HTML.`);
  return source;
}

/** Writes the page that `PdfView` shows: pdf.js and src/services/pdf/viewer, inlined into one asset. */
function buildPdfViewer() {
  // The style sheet refers to icons of features that the viewer does not have.
  const libraryCss = readSource('pdfjs-dist/legacy/web/pdf_viewer.css').replace(/url\(["']?images\/[^)]*\)/g, 'none');
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${libraryCss}${readSource('../src/services/pdf/viewer/viewer.css')}</style>
</head>
<body>
<div id="container" tabindex="0"><div class="pdfViewer"></div></div>
<script>window.onerror = () => window.ReactNativeWebView.postMessage('{"type":"failed"}');</script>
<script id="worker" type="text/plain">${readSource('pdfjs-dist/legacy/build/pdf.worker.min.mjs')}</script>
<script type="module">${readSource('pdfjs-dist/legacy/build/pdf.min.mjs')}</script>
<script type="module">${readSource('pdfjs-dist/legacy/web/pdf_viewer.mjs')}</script>
<script type="module">${readSource('../src/services/pdf/viewer/viewer.js')}</script>
</body>
</html>
`;
  // A rewrite would make a running Metro reload the app.
  if (fs.existsSync(OUTPUT_PATH) && fs.readFileSync(OUTPUT_PATH, 'utf8') === html) return;
  fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  fs.writeFileSync(OUTPUT_PATH, html);
}

module.exports = { buildPdfViewer };
