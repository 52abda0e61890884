import fc from 'fast-check';

import { formatReading, getReadingSpecification, parseReading, subtractReadings } from './readings';

const PROPERTY_OPTIONS = { seed: 4821, numRuns: 500 };
const SERVER_VALUE_PATTERN = /^-?[0-9]+(\.[0-9]+)?$/;

describe('parseReading', () => {
  it.each([
    ['4821,6', '4821.6'],
    ['4821.6', '4821.6'],
    ['04 821,6', '4821.6'],
    ['4\u202f821,6', '4821.6'],
    ['1.234,5', '1234.5'],
    ['1,234.5', '1234.5'],
    ["1'234", '1234'],
    ['1.234.567', '1234567'],
    ['1,23,456', '123456'],
    ['4821.600', '4821.600'],
    ['0,123', '0.123'],
    [',5', '0.5'],
    ['12.', '12'],
    ['000', '0'],
    ['٤٨٢١٫٦', '4821.6'],
    ['४८२१.६', '4821.6'],
    ['４８２１．６', '4821.6'],
  ])('parses %s as %s', (text, value) => {
    expect(parseReading(text)).toEqual({ status: 'valid', value });
  });

  it.each(['4.821', '4,821'])('returns both meanings of %s', (text) => {
    expect(parseReading(text)).toEqual({ status: 'ambiguous', values: ['4.821', '4821'] });
  });

  it.each(['abc', '-5', '1e3', '.', '1,2,3', '4821 6', '1.234.5', '12 kWh', '1,234 567'])('rejects %s', (text) => {
    expect(parseReading(text)).toEqual({ status: 'invalid' });
  });

  it('treats white space as no reading', () => {
    expect(parseReading('  ')).toEqual({ status: 'empty' });
  });

  it.each([
    ['dashboard.fuel', '101'],
    ['handover.keys', '2.5'],
  ])('rejects a value that %s cannot have: %s', (templateKey, text) => {
    expect(parseReading(text, getReadingSpecification(templateKey) ?? undefined)).toEqual({ status: 'invalid' });
  });

  it('parses a number to the same value in every notation', () => {
    const separators = fc.constantFrom(['', '.'], ['', ','], [' ', ','], ['.', ','], [',', '.'], ["'", '.']);
    const property = fc.property(fc.nat(), fc.stringMatching(/^\d{1,2}$/), separators, (integer, fraction, pair) => {
      const [groupSeparator, decimalSeparator] = pair;
      const text = integer.toLocaleString('en').replaceAll(',', groupSeparator) + decimalSeparator + fraction;
      expect(parseReading(text)).toEqual({ status: 'valid', value: `${integer}.${fraction}` });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns only values that the server accepts', () => {
    const property = fc.property(fc.string({ unit: fc.constantFrom(..."0019٣.,' -x") }), (text) => {
      const reading = parseReading(text);
      fc.pre(reading.status === 'valid');
      expect(reading).toMatchObject({ value: expect.stringMatching(SERVER_VALUE_PATTERN) });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatReading', () => {
  it.each([
    [{ value: '312.740', unit: 'm³' }, '312.740 m³'],
    [{ value: '3', unit: '' }, '3'],
    [{ value: null, unit: 'kWh' }, null],
  ])('formats %j as %s', (reading, expectedText) => {
    expect(formatReading(reading)).toBe(expectedText);
  });
});

describe('subtractReadings', () => {
  it.each([
    ['0.3', '0.1', '0.2'],
    ['7310', '4821.6', '2488.4'],
    ['1.05', '1.1', '-0.05'],
    ['2', '3', '-1'],
    ['9007199254740993', '1', '9007199254740992'],
  ])('computes %s − %s = %s exactly', (minuend, subtrahend, expectedDifference) => {
    expect(subtractReadings(minuend, subtrahend)).toBe(expectedDifference);
  });
});
