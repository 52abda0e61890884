import type { Passkeys } from '@/services/types';

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('Passkeys are not supported.'));
}

export const unsupportedPasskeys: Passkeys = {
  isSupported: () => false,
  createCredential: rejectRequest,
  getAssertion: rejectRequest,
};
