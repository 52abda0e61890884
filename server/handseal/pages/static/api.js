/** @import { Seal, SealKey } from './types.js' */

const TIMEOUT_MS = 20_000;

export class ServerUnreachableError extends Error {}

/**
 * @param {string} path
 * @returns {Promise<unknown>} The body, or null for a 404.
 */
async function fetchJson(path) {
  try {
    const response = await fetch(path, { cache: 'no-store', signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`status=${response.status}`);
    return await response.json();
  } catch (cause) {
    throw new ServerUnreachableError(`GET ${path} failed`, { cause });
  }
}

export async function fetchSealKeys() {
  const keys = await fetchJson('seal-keys');
  if (!keys) throw new ServerUnreachableError('GET seal-keys returned 404');
  return /** @type {SealKey[]} */ (keys);
}

/** @param {string} sha256 */
export async function fetchReportRecord(sha256) {
  return /** @type {{ result: string, seal: Seal | null } | null} */ (await fetchJson(`reports/${sha256}`));
}

/**
 * @param {string} path
 * @param {object} body
 * @returns {Promise<string | null>} Null on success, else the server's reason or `unreachable`.
 */
export async function postJson(path, body) {
  try {
    const response = await fetch(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return response.ok ? null : String((await response.json()).reason);
  } catch {
    return 'unreachable';
  }
}
