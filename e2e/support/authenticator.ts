import type { Page } from '@playwright/test';

export interface VirtualAuthenticator {
  skipUserVerification(): Promise<unknown>;
}

export async function addAuthenticator(page: Page): Promise<VirtualAuthenticator> {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('WebAuthn.enable');
  const { authenticatorId } = await cdpSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    skipUserVerification: () => cdpSession.send('WebAuthn.setResponseOverrideBits', { authenticatorId, isBadUV: true }),
  };
}
