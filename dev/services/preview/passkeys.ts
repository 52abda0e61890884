import { AppError } from '@/inspection/AppError';
import type { Passkeys } from '@/services/types';

function handleFailure(error: DOMException): null {
  // A browser reports a cancellation and a missing passkey alike.
  if (error.name === 'NotAllowedError') return null;
  throw new AppError(error.name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_failed', error.message);
}

/** The browser's own WebAuthn, which works at `localhost` and not at an IP address. */
export const previewPasskeys: Passkeys = {
  isSupported: () =>
    location.hostname === 'localhost' && 'parseCreationOptionsFromJSON' in Object(window.PublicKeyCredential),

  async createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    const credential = await navigator.credentials.create({ publicKey }).catch(handleFailure);
    if (!(credential instanceof PublicKeyCredential)) return null;
    const { clientDataJSON, attestationObject } = (credential.toJSON() as RegistrationResponseJSON).response;
    return { credentialId: credential.id, clientDataJson: clientDataJSON, attestationObject };
  },

  async getAssertion(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    const credential = await navigator.credentials.get({ publicKey }).catch(handleFailure);
    if (!(credential instanceof PublicKeyCredential)) return null;
    const { response } = credential.toJSON() as AuthenticationResponseJSON;
    const { clientDataJSON, authenticatorData, signature, userHandle = '' } = response;
    return { credentialId: credential.id, clientDataJson: clientDataJSON, authenticatorData, signature, userHandle };
  },
};
