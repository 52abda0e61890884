import { createHash, randomUUID } from 'node:crypto';

import { installNativeModule } from './installNativeModule';

installNativeModule('ExpoCrypto', {
  randomUUID,
  digest(algorithm: string, output: Uint8Array, data: Uint8Array) {
    output.set(createHash(algorithm.replace('-', '')).update(data).digest());
  },
});
