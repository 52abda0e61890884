import fc from 'fast-check';

import { detailsSchema, newFileSchema, suggestRole } from './details';

it('keeps exactly the parties that have a name, whatever is typed', () => {
  const names = fc.array(fc.oneof(fc.constantFrom('', ' ', '\n'), fc.string({ unit: 'grapheme-composite' })));

  fc.assert(
    fc.property(names, (typedNames) => {
      const parties = typedNames.map((name) => ({ name, role: 'witness' }));

      const details = detailsSchema.parse({ assetDescription: '', note: '', language: 'en', parties });

      expect(details.parties.map(({ name }) => name)).toEqual(typedNames.map((name) => name.trim()).filter(Boolean));
    }),
    { seed: 1 },
  );
});

it('suggests the first role that no party has', () => {
  expect(suggestRole('vehicle', [{ role: 'renter' }])).toBe('lender');
});

it.each([
  [80, 200, true],
  [81, 200, false],
  [80, 201, false],
])('gives a new file with titleLength=%d and noteLength=%d success=%s', (titleLength, noteLength, expected) => {
  const fields = { title: 'a'.repeat(titleLength), note: 'a'.repeat(noteLength) };

  expect(newFileSchema.safeParse(fields).success).toBe(expected);
});
