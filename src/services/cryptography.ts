import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Cryptography } from './types';

export const cryptography: Cryptography = {
  async computeSha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  createUuid: () => randomUUID(),
};
