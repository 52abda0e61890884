import { i18n } from '@/lang';

import { AMBIGUOUS_READING_ERROR, buildReadingEntry, createItemDetailsSchema, editReadingEntry } from './itemDetails';
import type { ReadingSpecification } from './readings';

const WATER_METER: ReadingSpecification = { kind: 'meter', units: ['m³'] };

/** Opens the form on `storedValue`, types each of `texts` in turn, and submits it. */
function submitReading(storedValue: string, texts: string[]) {
  const entry = texts.reduce(
    (previousEntry, text) => editReadingEntry(previousEntry, text, WATER_METER),
    buildReadingEntry(storedValue),
  );
  const values = { label: 'Wasserzähler', condition: null, note: '', unit: 'm³', serialNumber: '', entry };
  return createItemDetailsSchema(WATER_METER).safeParse(values);
}

beforeAll(() => i18n.changeLanguage('de'));

it('keeps a stored reading that is shown with a decimal comma', () => {
  expect(submitReading('123.456', []).data?.reading?.value).toBe('123.456');
});

it('keeps the decimal comma of a stored reading whose last digit is corrected', () => {
  expect(submitReading('123.456', ['123,45', '123,457']).data?.reading?.value).toBe('123.457');
});

it.each([
  ['replaces a stored reading', '123.456', ['', '124,456']],
  ['adds a separator to a whole number', '123456', ['123,456']],
  ['changes the separator', '123.456', ['123.456']],
])('reports an ambiguous reading if the user %s', (_, storedValue, texts) => {
  expect(submitReading(storedValue, texts).error?.issues).toMatchObject([{ message: AMBIGUOUS_READING_ERROR }]);
});
