/** @typedef {Uint8Array<ArrayBuffer>} Bytes */

const DER_SEQUENCE = 0x30;
const DER_INTEGER = 0x02;
const SCALAR_LENGTH = 32;

/** @param {Blob} blob */
export async function readBytes(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** @param {Blob} blob */
export async function computeSha256(blob) {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** @param {string} text Base64 or base64url, with or without padding. */
export function decodeBase64(text) {
  return Uint8Array.from(atob(text.replaceAll('-', '+').replaceAll('_', '/')), (character) => character.charCodeAt(0));
}

/** @param {Bytes} bytes */
export function encodeBase64(bytes) {
  return btoa(String.fromCharCode(...bytes));
}

/**
 * WebCrypto takes an ECDSA signature as r and s, each padded to 32 bytes.
 * @param {Bytes} der
 * @returns {Bytes | null} Null if der is not a sequence of two positive integers of that size.
 */
function convertDerSignature(der) {
  if (der[0] !== DER_SEQUENCE || der[1] !== der.length - 2) return null;
  const signature = new Uint8Array(2 * SCALAR_LENGTH);
  let offset = 2;
  for (const scalarEnd of [SCALAR_LENGTH, 2 * SCALAR_LENGTH]) {
    const [tag, length, firstByte] = der.subarray(offset);
    if (tag !== DER_INTEGER || firstByte >= 0x80) return null;
    const scalar = der.subarray(offset + (firstByte === 0 ? 3 : 2), offset + 2 + length);
    if (scalar.length > SCALAR_LENGTH) return null;
    signature.set(scalar, scalarEnd - scalar.length);
    offset += 2 + length;
  }
  return offset === der.length ? signature : null;
}

/**
 * @param {string} publicKeyPem
 * @param {Bytes} message
 * @param {Bytes} derSignature
 */
export async function verifySignature(publicKeyPem, message, derSignature) {
  const signature = convertDerSignature(derSignature);
  if (!signature) return false;
  const keyBytes = decodeBase64(publicKeyPem.replace(/-----[A-Z ]+-----|\s/g, ''));
  const key = await crypto.subtle.importKey('spki', keyBytes, { name: 'ECDSA', namedCurve: 'P-256' }, false, [
    'verify',
  ]);
  return crypto.subtle.verify({ name: 'ECDSA', hash: 'SHA-256' }, key, signature, message);
}
