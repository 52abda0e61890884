import '../../tests/support/native/crypto';

import { cryptography } from './cryptography';

it('hashes binary content as sha256sum does', async () => {
  const everyByte = Uint8Array.from({ length: 256 }, (_, index) => index);

  expect(await cryptography.computeSha256(everyByte)).toBe(
    '40aff2e9d2d8922e47afd4648e6967497158785fbd1da870e7110266bf944880',
  );
});

it('hashes only the bytes of a view, and pads each to two digits', async () => {
  const view = new TextEncoder().encode('_abc_').subarray(1, 4);

  expect(await cryptography.computeSha256(view)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('creates a different UUID each time', () => {
  expect(cryptography.createUuid()).not.toBe(cryptography.createUuid());
});
