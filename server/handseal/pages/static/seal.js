/** @import { Problem, Seal, SealKey } from './types.js' */
/** @import { Bytes } from './crypto.js' */

import { fetchSealKeys } from './api.js';
import { encodeBase64, verifySignature } from './crypto.js';

/**
 * @param {Bytes} bytes
 * @returns {Omit<Seal, 'signature'> | null} Null if bytes is not a seal statement. A signed report.json is not one.
 */
function parseStatement(bytes) {
  try {
    const statement = JSON.parse(new TextDecoder().decode(bytes));
    return statement.version === 1 && statement.sealId && statement.keyId ? statement : null;
  } catch {
    return null;
  }
}

/**
 * Check a seal statement against the published keys, never against a key that came with it.
 * @param {Bytes} statementBytes
 * @param {Bytes} signature
 * @returns {Promise<{ seal: Seal, key: SealKey } | { problem: Problem }>}
 */
export async function verifySeal(statementBytes, signature) {
  const statement = parseStatement(statementBytes);
  if (!statement) return { problem: { reason: 'seal_changed' } };
  const key = (await fetchSealKeys()).find(({ keyId }) => keyId === statement.keyId);
  if (!key) return { problem: { reason: 'unknown_key' } };
  if (!(await verifySignature(key.publicKeyPem, statementBytes, signature))) {
    return { problem: { reason: 'seal_changed' } };
  }
  return { seal: { ...statement, signature: encodeBase64(signature) }, key };
}
