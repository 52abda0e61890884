import fc from 'fast-check';

import { emailSchema } from './email';

it('normalizes any valid address that has capitals and surrounding whitespace', () => {
  const padding = fc.constantFrom('', ' ', '\n', '\u00a0', '\u200b');
  fc.assert(
    fc.property(fc.emailAddress(), padding, padding, (email, prefix, suffix) => {
      fc.pre(email.length <= 254);
      expect(emailSchema.parse(prefix + email.toUpperCase() + suffix)).toBe(email);
    }),
    { seed: 1 },
  );
});

it('accepts an international address', () => {
  expect(emailSchema.parse('Zoé@Müller.de')).toBe('zoé@müller.de');
});

it.each(['', 'name', 'name@example', '@example.com', 'name@example..com', 'a@b@example.com'])(
  'rejects "%s"',
  (text) => {
    expect(emailSchema.safeParse(text).error?.issues[0]?.message).toBe('errors.invalid_email');
  },
);
