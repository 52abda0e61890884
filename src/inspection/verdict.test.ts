import type { PublicSeal } from '@/api/generated/types.gen';

import { evaluateLink, evaluateReport } from './verdict';

const seal: PublicSeal = {
  sealId: '7K2M-94QD-X1B8',
  manifestHash: 'a'.repeat(64),
  photoCount: 18,
  serverTimestamp: '2027-01-08T16:20:33.000Z',
  keyId: 'b'.repeat(32),
  algorithm: 'SHA-256 + server signature',
  signature: 'YQ==',
};

it('never evaluates a link alone as a valid report', () => {
  expect(evaluateLink({ result: 'valid', seal }).verdict).toBe('genuineLink');
});

it('does not confirm a link whose key is revoked', () => {
  expect(evaluateLink({ result: 'revoked_key', seal }).verdict).toBe('revokedKey');
});

it('does not confirm a report whose key is revoked', () => {
  expect(evaluateReport({ result: 'revoked_key', seal }, null).verdict).toBe('revokedKey');
});

it('does not confirm a report whose stored seal is invalid', () => {
  expect(evaluateReport({ result: 'invalid', seal: null }, null).verdict).toBe('unknownReport');
});

it('returns the report’s own seal when it differs from the linked seal', () => {
  const linkedSeal = { ...seal, sealId: '0000-0000-0000' };

  expect(evaluateReport({ result: 'valid', seal }, linkedSeal)).toEqual({ verdict: 'otherSeal', seal });
});
