import { createHash, randomUUID } from 'node:crypto';

import type { Seal } from '@/inspection/types';
import type { Cryptography } from '@/services/types';

import { isSealConsistent } from './sealCheck';

const computeSha256 = (content: Uint8Array | string) => createHash('sha256').update(content).digest('hex');
const crypto: Cryptography = { computeSha256: async (bytes) => computeSha256(bytes), createUuid: randomUUID };

const FIRST_PHOTO = { id: 'photo-1', sha256: 'a'.repeat(64) };
const SECOND_PHOTO = { id: 'photo-2', sha256: 'b'.repeat(64) };
const PHOTOS = [FIRST_PHOTO, SECOND_PHOTO];
const OTHER_HASH = '0'.repeat(64);

const manifest = JSON.stringify({ photos: PHOTOS });
const manifestHash = computeSha256(manifest);
const SEAL = { manifest, manifestHash, statement: JSON.stringify({ manifestHash }) } as Seal;

it('accepts a seal that lists the expected photos in another order', async () => {
  expect(await isSealConsistent(crypto, SEAL, [SECOND_PHOTO, FIRST_PHOTO])).toBe(true);
});

it.each([
  ['an altered manifest', { manifest: `${manifest} ` }],
  ['another manifestHash', { manifestHash: OTHER_HASH }],
  ['a statement for another manifest', { statement: JSON.stringify({ manifestHash: OTHER_HASH }) }],
])('rejects a seal with %s', async (_description, fields) => {
  expect(await isSealConsistent(crypto, { ...SEAL, ...fields }, PHOTOS)).toBe(false);
});

it.each([
  ['has another hash for a photo', [FIRST_PHOTO, { ...SECOND_PHOTO, sha256: OTHER_HASH }]],
  ['lacks a photo', [...PHOTOS, { id: 'photo-3', sha256: OTHER_HASH }]],
  ['has an extra photo', [FIRST_PHOTO]],
])('rejects a manifest that %s', async (_description, expectedPhotos) => {
  expect(await isSealConsistent(crypto, SEAL, expectedPhotos)).toBe(false);
});
