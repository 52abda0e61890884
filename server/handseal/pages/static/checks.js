/** The three things that a reader can check: a link, a PDF and an archive. */

/** @import { Checks, Result, Seal } from './types.js' */
/** @import { ProgressListener } from './archive.js' */

import { fetchReportRecord } from './api.js';
import { checkArchive, MAX_REPORT_SIZE } from './archive.js';
import { computeSha256, decodeBase64 } from './crypto.js';
import { verifySeal } from './seal.js';

/** @type {Checks} */
const NOTHING_CHECKED = { seal: 'unchecked', report: 'unchecked', photos: 'unchecked' };
const SEAL_IDENTITY_KEYS = /** @type {const} */ (['sealId', 'manifestHash', 'serverTimestamp']);

/** @param {string} fragment */
function parseFragment(fragment) {
  const match = /^#([\w-]+)=*\.([\w-]+)=*$/.exec(fragment);
  // No base64 string has a length of 4n + 1.
  if (!match || match.slice(1).some((part) => part.length % 4 === 1)) return null;
  return { statement: decodeBase64(match[1]), signature: decodeBase64(match[2]) };
}

/**
 * @param {string} fragment
 * @returns {Promise<Result>}
 */
export async function checkLink(fragment) {
  const link = parseFragment(fragment);
  if (!link) return { verdict: 'not_a_code' };

  const verification = await verifySeal(link.statement, link.signature);
  if ('problem' in verification) {
    return {
      verdict: 'invalid_seal',
      checks: { ...NOTHING_CHECKED, seal: 'failed' },
      problems: [verification.problem],
    };
  }
  const { seal, key } = verification;
  if (key.revokedAt) return { verdict: 'revoked_key', checks: { ...NOTHING_CHECKED, seal: 'failed' }, seal };
  return { verdict: 'genuine_link', checks: { ...NOTHING_CHECKED, seal: 'passed' }, seal };
}

/**
 * @param {Blob} file
 * @returns {Promise<Result>}
 */
async function checkPdf(file) {
  const record = file.size <= MAX_REPORT_SIZE ? await fetchReportRecord(await computeSha256(file)) : null;
  if (!record?.seal) return { verdict: 'unknown_report', checks: { ...NOTHING_CHECKED, report: 'failed' } };
  if (record.result !== 'valid') {
    return { verdict: 'revoked_key', checks: { ...NOTHING_CHECKED, seal: 'failed' }, seal: record.seal };
  }
  return {
    verdict: 'valid_report',
    checks: { seal: 'passed', report: 'passed', photos: 'unchecked' },
    seal: record.seal,
  };
}

/**
 * @param {File} file
 * @param {ProgressListener} onProgress
 * @returns {Promise<Result>}
 */
async function checkFileAlone(file, onProgress) {
  // One file can be both a valid archive and a forged PDF, so it is checked as the type that the reader opens it as.
  if (file.type === 'application/pdf' || /\.pdf$/i.test(file.name)) return checkPdf(file);
  if (file.type === 'application/zip' || /\.zip$/i.test(file.name)) return checkArchive(file, onProgress);
  if ((await file.slice(0, 4).text()) === '%PDF') return checkPdf(file);
  return { verdict: 'unreadable_file' };
}

/**
 * @param {File} file
 * @param {Seal | undefined} linkedSeal The seal of the link that opened the page, to which the file must belong.
 * @param {ProgressListener} onProgress
 * @returns {Promise<Result>}
 */
export async function checkFile(file, linkedSeal, onProgress) {
  const result = await checkFileAlone(file, onProgress);
  const isValid = result.verdict === 'valid_report' || result.verdict === 'valid_archive';
  if (isValid && linkedSeal && SEAL_IDENTITY_KEYS.some((key) => linkedSeal[key] !== result.seal?.[key])) {
    return { verdict: 'other_seal', checks: { ...NOTHING_CHECKED, report: 'failed' }, seal: result.seal };
  }
  return result;
}
