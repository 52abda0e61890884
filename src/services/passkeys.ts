import { create, get, isSupported } from 'react-native-passkeys';

import { AppError } from '@/inspection/AppError';
import type { FailureReason } from '@/inspection/types';

import type { Passkeys } from './types';

// The library names a failure in the error's code on iOS, and in its message on Android.
const CANCELLATION_PATTERN = /ERR_USER_CANCELLED|UserCancelled|NotAllowedError/;
const FAILURE_PATTERNS: [RegExp, FailureReason][] = [
  [/InvalidStateError/, 'passkey_exists'],
  [/NoCredentials/, 'passkey_missing'],
  [/ERR_BIOMETRIC|NoCreateOption/, 'passkey_unavailable'],
];

/** Returns null if the user cancelled, and throws otherwise. */
function handleFailure(error: unknown): null {
  const { code, message } = Object(error) as { code?: string; message?: string };
  const description = `${code} ${message}`;
  if (CANCELLATION_PATTERN.test(description)) return null;
  const reason = FAILURE_PATTERNS.find(([pattern]) => pattern.test(description))?.[1] ?? 'passkey_failed';
  throw new AppError(reason, `The passkey request failed with code=${code}.`, { cause: error });
}

export const passkeys: Passkeys = {
  isSupported,

  async createCredential(options) {
    const credential = await create(options).catch(handleFailure);
    if (!credential) return null;
    const { clientDataJSON, attestationObject } = credential.response;
    return { credentialId: credential.id, clientDataJson: clientDataJSON, attestationObject };
  },

  async getAssertion(options) {
    const credential = await get(options).catch(handleFailure);
    if (!credential) return null;
    const { clientDataJSON, authenticatorData, signature, userHandle } = credential.response;
    if (!userHandle) throw new AppError('passkey_failed', 'The assertion has no userHandle.');
    return { credentialId: credential.id, clientDataJson: clientDataJSON, authenticatorData, signature, userHandle };
  },
};
