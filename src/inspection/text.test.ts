import fc from 'fast-check';

import { cleanText, createOptionalTextSchema, createRequiredTextSchema } from './text';

it('trims a required text', () => {
  expect(createRequiredTextSchema(80).parse('  Flat 3B \n')).toBe('Flat 3B');
});

it('refuses a required text of spaces', () => {
  expect(createRequiredTextSchema(80).safeParse('   ').error?.issues).toMatchObject([
    { message: 'errors.textRequired' },
  ]);
});

it('counts an emoji as one character, as the server does', () => {
  expect(createRequiredTextSchema(2).parse('🏠🚗')).toBe('🏠🚗');
});

it('turns a blank optional text into null', () => {
  expect(createOptionalTextSchema(80).parse(' ')).toBeNull();
});

it('leaves only text that UTF-8 can encode, whatever was typed', () => {
  const codeUnitArbitrary = fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit));
  const property = fc.property(fc.string({ unit: codeUnitArbitrary }), (text) => {
    const cleanedText = cleanText(text);

    expect(Buffer.from(cleanedText).toString()).toBe(cleanedText);
  });
  fc.assert(property, { seed: 1 });
});
