import fc from 'fast-check';

import { buildExportFileName } from './exportName';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const anyTitle = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fc.string({ unit: fc.constantFrom(...'./\\: \n\u202Ea') }),
);

it.each([
  ['Flat 3B move-in', 'Flat 3B move-in.pdf'],
  ['État des lieux: 3/4', 'État des lieux 3 4.pdf'],
  ['入居時の記録', '入居時の記録.pdf'],
  ['../../notes', 'notes.pdf'],
  ['???', 'Handseal.pdf'],
  ['CON', 'Handseal CON.pdf'],
])('turns the title %j into %j', (title, expectedName) => {
  expect(buildExportFileName(title, 'pdf')).toBe(expectedName);
});

it('truncates a long title between characters', () => {
  expect(buildExportFileName('🏠'.repeat(80), 'zip')).toBe(`${'🏠'.repeat(50)}.zip`);
});

it('returns at most 255 bytes for any title', () => {
  fc.assert(
    fc.property(anyTitle, (title) => {
      expect(Buffer.byteLength(buildExportFileName(title, 'pdf'))).toBeLessThanOrEqual(255);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns a visible name without reserved characters for any title', () => {
  fc.assert(
    fc.property(anyTitle, (title) => {
      expect(buildExportFileName(title, 'pdf')).toMatch(/^(?![. ])[^<>:"/\\|?*\p{Cc}\u202E]+\.pdf$/u);
    }),
    PROPERTY_OPTIONS,
  );
});
