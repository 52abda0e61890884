/** @import { Result } from './types.js' */
/** @import { ProgressListener } from './archive.js' */

import { ServerUnreachableError } from './api.js';
import { checkFile, checkLink } from './checks.js';
import { createContents, releasePhotos } from './contents-view.js';
import { getElement } from './dom.js';
import { createDetails, createProgress, createVerdict } from './result-view.js';

const fileInput = /** @type {HTMLInputElement} */ (getElement('file'));

/** @type {AbortController | undefined} */
let currentCheck;

/**
 * @param {File | undefined} file
 * @param {ProgressListener} onProgress
 * @returns {Promise<Result>}
 */
async function getResult(file, onProgress) {
  // Browsers provide WebCrypto only over HTTPS and on localhost.
  if (!isSecureContext) return { verdict: 'insecure' };
  try {
    const linkResult = await checkLink(location.hash);
    return file ? await checkFile(file, linkResult.seal, onProgress) : linkResult;
  } catch (error) {
    console.warn(error);
    return { verdict: error instanceof ServerUnreachableError ? 'unreachable' : 'unreadable_file' };
  }
}

/** @param {File} [file] Without a file, the link is checked. */
async function runCheck(file) {
  currentCheck?.abort();
  const { signal } = (currentCheck = new AbortController());
  for (const id of ['verdict', 'details', 'contents']) getElement(id).replaceChildren();
  releasePhotos();

  const hasInput = Boolean(file || location.hash);
  getElement('introduction').hidden = getElement('methods').hidden = hasInput;
  if (!hasInput) return;

  const progress = createProgress();
  getElement('verdict').append(progress.element);
  scrollTo(0, 0);
  const result = await getResult(file, (checkedCount, photoCount) => {
    signal.throwIfAborted();
    progress.updateProgress(checkedCount, photoCount);
  });
  if (signal.aborted) return;

  getElement('verdict').replaceChildren(createVerdict(result, file?.name, () => runCheck(file)));
  getElement('details').append(createDetails(result));
  if (result.contents) getElement('contents').append(createContents(result.contents));
}

function openLink() {
  for (const link of document.querySelectorAll('a')) if (link.hreflang) link.hash = location.hash;
  runCheck();
}

fileInput.addEventListener('change', () => {
  const file = fileInput.files?.[0];
  // Otherwise choosing the same file again would fire no event.
  fileInput.value = '';
  if (file) runCheck(file);
});

addEventListener('dragover', (event) => {
  event.preventDefault();
  getElement('picker').classList.add('dragging');
});
addEventListener('dragleave', () => getElement('picker').classList.remove('dragging'));
addEventListener('drop', (event) => {
  event.preventDefault();
  getElement('picker').classList.remove('dragging');
  const file = event.dataTransfer?.files[0];
  if (file) runCheck(file);
});

addEventListener('hashchange', openLink);
openLink();
