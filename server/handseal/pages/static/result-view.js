/** @import { Checks, Problem, Result, Seal, Verdict } from './types.js' */

import { createCardSection, createElement, createFactRow, createHashRow, createIcon, createParagraph } from './dom.js';
import { formatTimestamp, translate } from './localization.js';

/** @type {Record<Verdict, { tone: string, icon: string }>} Only a checked PDF or archive gets the green check. */
const APPEARANCE_BY_VERDICT = {
  valid_report: { tone: 'success', icon: 'check' },
  valid_archive: { tone: 'success', icon: 'check' },
  genuine_link: { tone: 'neutral', icon: 'code' },
  invalid_seal: { tone: 'error', icon: 'cross' },
  invalid_archive: { tone: 'error', icon: 'cross' },
  not_a_code: { tone: 'error', icon: 'cross' },
  unknown_report: { tone: 'error', icon: 'cross' },
  other_seal: { tone: 'error', icon: 'cross' },
  revoked_key: { tone: 'warning', icon: 'alert' },
  unreadable_file: { tone: 'warning', icon: 'alert' },
  unreachable: { tone: 'warning', icon: 'alert' },
  insecure: { tone: 'warning', icon: 'alert' },
};

const ICON_BY_CHECK_STATE = { passed: 'check', failed: 'cross', unchecked: 'minus' };

/** @param {Problem[]} problems */
function createProblemList(problems) {
  const items = problems.map(({ reason, name }) => createElement('li', {}, translate(`problem.${reason}`, { name })));
  return createElement(
    'ul',
    { class: 'problems', tabindex: '0', 'aria-label': translate('verify.problems') },
    ...items,
  );
}

/**
 * @param {Result} result
 * @param {string | undefined} fileName
 * @param {() => void} onRetry
 */
export function createVerdict({ verdict, problems = [] }, fileName, onRetry) {
  const { tone, icon } = APPEARANCE_BY_VERDICT[verdict];
  const retryButton = createElement('button', { class: 'button secondary-button' }, translate('verify.retry'));
  retryButton.addEventListener('click', onRetry);
  return createElement(
    'div',
    { class: tone, 'data-tone': tone },
    createElement('div', { class: 'verdict-icon' }, createIcon(icon)),
    createElement('h1', {}, translate(`verdict.${verdict}`)),
    createParagraph('', translate(`verdict.${verdict}_detail`)),
    createParagraph('file-name', fileName),
    problems.length > 0 && createProblemList(problems),
    verdict === 'unreachable' && retryButton,
  );
}

export function createProgress() {
  const bar = createElement('progress', { 'aria-label': translate('verify.checking') });
  const caption = createElement('p', { 'aria-hidden': 'true' });
  return {
    element: createElement(
      'div',
      { class: 'checking' },
      createElement('h1', {}, translate('verify.checking')),
      bar,
      caption,
    ),
    /** @type {import('./archive.js').ProgressListener} */
    updateProgress: (checkedCount, photoCount) => {
      bar.setAttribute('value', String(checkedCount / photoCount));
      caption.textContent = translate('photo.position', { number: checkedCount + 1, total: photoCount });
    },
  };
}

/** @param {Checks} checks */
function createChecksSection(checks) {
  const rows = Object.entries(checks).map(([subject, state]) =>
    createElement(
      'li',
      { class: `row check ${state}` },
      createIcon(ICON_BY_CHECK_STATE[state]),
      createParagraph('check-subject', translate(`check.${subject}`)),
      createParagraph('check-state', translate(`check.${state}`)),
    ),
  );
  return createCardSection(translate('check.title'), ...rows);
}

/** @param {Seal} seal */
function createSealSection(seal) {
  const signatureDetails = createElement(
    'details',
    {},
    createElement('summary', { class: 'row' }, translate('verify.signature_details')),
    createElement(
      'ul',
      {},
      createFactRow(translate('verify.algorithm'), translate('cover.algorithm')),
      createHashRow(translate('verify.key_id'), seal.keyId),
      createHashRow(translate('verify.signature'), seal.signature),
    ),
  );
  return createCardSection(
    translate('verify.seal'),
    createFactRow(translate('verify.timestamp'), formatTimestamp(seal.serverTimestamp)),
    createFactRow(translate('verify.contents'), translate('verify.photo_count', { count: seal.photoCount })),
    createHashRow(translate('verify.file_hash'), seal.manifestHash),
    createFactRow(translate('disclosure.seal_id'), seal.sealId),
    createElement('li', {}, signatureDetails),
  );
}

/** @param {Result} result */
export function createDetails({ checks, seal }) {
  return createElement('div', {}, checks && createChecksSection(checks), seal && createSealSection(seal));
}
