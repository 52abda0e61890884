import { nativePasskeys } from '../../tests/support/native/passkeys';

import type { PasskeyCreationOptions, PasskeyRequestOptions } from '@/inspection/types';

import { passkeys } from './passkeys';

const REQUEST_OPTIONS: PasskeyRequestOptions = {
  rpId: 'api.example.com',
  challenge: 'challenge',
  timeout: 300_000,
  userVerification: 'required',
};
const CREATION_OPTIONS: PasskeyCreationOptions = {
  rp: { id: 'api.example.com', name: 'Handseal' },
  user: { id: 'user', name: 'tenant@example.com', displayName: 'tenant@example.com' },
  challenge: 'challenge',
  pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
  timeout: 300_000,
  excludeCredentials: [],
  authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
  attestation: 'none',
};
const ASSERTION_RESPONSE = { clientDataJSON: 'client', authenticatorData: 'data', signature: 'signature' };

function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

it('is unsupported if the system says so', () => {
  nativePasskeys.isSupported.mockReturnValueOnce(false);

  expect(passkeys.isSupported()).toBe(false);
});

it("passes the server's creation options unchanged", async () => {
  nativePasskeys.create.mockResolvedValueOnce({ id: 'id', response: {} });

  await passkeys.createCredential(CREATION_OPTIONS);

  expect(nativePasskeys.create).toHaveBeenLastCalledWith(CREATION_OPTIONS);
});

it("passes the server's request options unchanged", async () => {
  nativePasskeys.get.mockResolvedValueOnce({ id: 'id', response: { userHandle: 'user' } });

  await passkeys.getAssertion(REQUEST_OPTIONS);

  expect(nativePasskeys.get).toHaveBeenLastCalledWith(REQUEST_OPTIONS);
});

it("converts the system's new credential to the server's attestation", async () => {
  const response = { clientDataJSON: 'client', attestationObject: 'object' };
  nativePasskeys.create.mockResolvedValueOnce({ id: 'id', response });

  const attestation = await passkeys.createCredential(CREATION_OPTIONS);

  expect(attestation).toEqual({ credentialId: 'id', clientDataJson: 'client', attestationObject: 'object' });
});

it("converts the system's signature to the server's assertion", async () => {
  nativePasskeys.get.mockResolvedValueOnce({ id: 'id', response: { ...ASSERTION_RESPONSE, userHandle: 'user' } });

  const assertion = await passkeys.getAssertion(REQUEST_OPTIONS);

  expect(assertion).toEqual({
    credentialId: 'id',
    clientDataJson: 'client',
    authenticatorData: 'data',
    signature: 'signature',
    userHandle: 'user',
  });
});

it('rejects an assertion without userHandle', async () => {
  nativePasskeys.get.mockResolvedValueOnce({ id: 'id', response: ASSERTION_RESPONSE });

  await expect(passkeys.getAssertion(REQUEST_OPTIONS)).rejects.toMatchObject({ reason: 'passkey_failed' });
});

it.each([
  ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction'],
  ['Passkey Get', 'UserCancelled'],
  ['Passkey Get', 'DomError: NotAllowedError - The user canceled the request.'],
])('returns null for the cancellation %s: %s', async (code, message) => {
  nativePasskeys.get.mockRejectedValueOnce(createNativeError(code, message));

  expect(await passkeys.getAssertion(REQUEST_OPTIONS)).toBeNull();
});

it('reports that the phone has no passkey', async () => {
  nativePasskeys.get.mockRejectedValueOnce(createNativeError('Passkey Get', 'NoCredentials'));

  await expect(passkeys.getAssertion(REQUEST_OPTIONS)).rejects.toMatchObject({ reason: 'passkey_missing' });
});

it.each([
  ['passkey_exists', 'Passkey Create', 'DomError: InvalidStateError - An excluded credential exists.'],
  ['passkey_unavailable', 'ERR_BIOMETRIC', 'Biometrics must be enabled'],
  ['passkey_failed', 'ERR_NOT_CONFIGURED', 'Your Apple app site association is not properly configured.'],
])('rejects with %s for %s: %s', async (reason, code, message) => {
  nativePasskeys.create.mockRejectedValueOnce(createNativeError(code, message));

  await expect(passkeys.createCredential(CREATION_OPTIONS)).rejects.toMatchObject({ reason });
});
