import fc from 'fast-check';

import { formatLinkFragment, parseLinkFragment, parseVerificationLink } from './verificationLink';

const PROPERTY_OPTIONS = { seed: 5 };

const base64url = fc
  .uint8Array({ minLength: 1, maxLength: 400 })
  .map((bytes) => Buffer.from(bytes).toString('base64url'));
const signedStatement = fc.record({ statement: base64url, signature: base64url });

it('returns the statement and signature of any verification link', () => {
  fc.assert(
    fc.property(fc.domain(), signedStatement, (host, link) => {
      expect(parseVerificationLink(`https://${host}/verify#${formatLinkFragment(link)}`)).toEqual(link);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns only base64url characters for any fragment', () => {
  const text = fc.oneof(base64url, fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(text, text, (statement, signature) => {
      const link = parseLinkFragment(`${statement}.${signature}`);

      expect(Object.values(link ?? {}).join('')).toMatch(/^[\w-]*$/);
    }),
    PROPERTY_OPTIONS,
  );
});

it('rejects any web address without a fragment', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true }), (url) => {
      expect(parseVerificationLink(url)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['base64 padding', 'https://example.com/verify#YQ==.Yg=='],
  ['a query', 'https://example.com/verify?lang=de#YQ.Yg'],
  ['surrounding whitespace', ' https://example.com/verify#YQ.Yg\n'],
  ['a port and a base path', 'http://127.0.0.1:8000/api/verify#YQ.Yg'],
])('accepts a link with %s', (_description, text) => {
  expect(parseVerificationLink(text)).toEqual({ statement: 'YQ', signature: 'Yg' });
});

it.each([
  ['empty text', ''],
  ['another scheme', 'tel://example.com/verify#YQ.Yg'],
  ['another path', 'https://example.com/files#YQ.Yg'],
  ['a missing signature', 'https://example.com/verify#YQ'],
  ['a third part', 'https://example.com/verify#YQ.Yg.Yw'],
  ['an impossible base64 length', 'https://example.com/verify#YQ.Y'],
  ['a second line', 'https://example.com/verify#YQ.Yg\nmore'],
])('rejects %s', (_description, text) => {
  expect(parseVerificationLink(text)).toBeNull();
});
