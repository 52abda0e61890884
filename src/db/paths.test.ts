import fc from 'fast-check';

import { getOriginalPath, parseOriginalName } from './paths';

const capturedAtArbitrary = fc
  .tuple(fc.date({ min: new Date(0), max: new Date('2100'), noInvalidDate: true }), fc.constantFrom('+01:00', '-03:30'))
  .map(([date, offset]) => date.toISOString().replace('Z', offset));

const identityArbitrary = fc.record({
  id: fc.uuid(),
  fileId: fc.uuid(),
  itemId: fc.uuid(),
  capturedAt: capturedAtArbitrary,
});

it('recovers a photo’s identity from the name of its original', () => {
  const property = fc.property(identityArbitrary, (identity) => {
    const [, fileName = ''] = getOriginalPath(identity).split('/');

    expect(parseOriginalName(fileName)).toEqual(identity);
  });
  fc.assert(property, { seed: 1 });
});

it('names an original without characters that a file URI escapes', () => {
  fc.assert(
    fc.property(
      identityArbitrary,
      (identity) => void expect(getOriginalPath(identity)).toMatch(/^originals\/[\w.-]+$/),
    ),
    { seed: 1 },
  );
});

it('ignores a file that is not an original', () => {
  expect(parseOriginalName('.DS_Store')).toBeNull();
});
