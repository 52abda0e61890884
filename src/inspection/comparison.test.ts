import { compareItems, selectDifferences, hasReadingDecreased } from './comparison';
import type { BaselineItem, Item, Reading } from './types';

const ENTRIES = { zone: 'Hall', label: 'Walls', state: 'done', skipReason: null, condition: null, note: null } as const;

function buildBefore(fields: Partial<BaselineItem> = {}): BaselineItem {
  return { ...ENTRIES, id: 'before', reading: null, photos: [], ...fields };
}

function buildAfter(fields: Partial<Item> = {}): Item {
  const defaults = {
    id: 'after',
    order: 0,
    isExtra: false,
    templateKey: null,
    reading: null,
    baselineItemId: 'before',
  };
  return { ...ENTRIES, ...defaults, ...fields };
}

function comparePair(before: Partial<BaselineItem>, after: Partial<Item>) {
  return compareItems({ items: [buildBefore(before)] }, [buildAfter(after)])[0];
}

function buildReading(value: string | null, fields: Partial<Reading> = {}): { reading: Reading } {
  return { reading: { value, unit: 'kWh', serialNumber: null, ...fields } };
}

it.each([
  ['good', 'damaged', true],
  ['damaged', 'good', true],
  [null, 'worn', true],
  ['worn', 'worn', false],
  [null, 'good', false],
  ['damaged', null, false],
] as const)('compares condition %s with %s as isDifferent=%s', (before, after, isDifferent) => {
  expect(comparePair({ condition: before }, { condition: after })?.isDifferent).toBe(isDifferent);
});

it.each([
  ['4821.6', '6930.4', '2108.8'],
  ['3', '2', '-1'],
  ['0', '12', '12'],
  ['12.0', '12', null],
  ['12', null, null],
])('subtracts reading %s from %s as %s', (before, after, readingDifference) => {
  expect(comparePair(buildReading(before), buildReading(after))).toMatchObject({
    readingDifference,
    isDifferent: readingDifference !== null,
  });
});

it('does not subtract readings in different units', () => {
  expect(comparePair(buildReading('900'), buildReading('2', { unit: 'MWh' }))?.readingDifference).toBeNull();
});

it('reports a replaced meter instead of a difference', () => {
  const comparison = comparePair(buildReading('900', { serialNumber: 'A' }), buildReading('2', { serialNumber: 'B' }));

  expect(comparison).toMatchObject({ isMeterReplaced: true, isDifferent: true, readingDifference: null });
});

it('marks new extra damage as different', () => {
  expect(comparePair({}, { baselineItemId: null, isExtra: true })).toMatchObject({ before: null, isDifferent: true });
});

it('does not mark copied extra damage as different', () => {
  expect(comparePair({}, { isExtra: true })?.isDifferent).toBe(false);
});

it('lists an item that only the baseline has last', () => {
  const comparisons = compareItems({ items: [buildBefore({ id: 'removed' }), buildBefore()] }, [buildAfter()]);

  expect(comparisons.map(({ subject }) => subject.id)).toEqual(['after', 'removed']);
});

it('lists a change of condition before a reading', () => {
  const comparisons = compareItems({ items: [buildBefore(buildReading('1'))] }, [
    buildAfter({ id: 'meter', ...buildReading('2') }),
    buildAfter({ id: 'scuff', baselineItemId: null, condition: 'damaged' }),
  ]);

  expect(selectDifferences(comparisons).map(({ subject }) => subject.id)).toEqual(['scuff', 'meter']);
});

describe('hasReadingDecreased', () => {
  it.each([
    ['dashboard.odometer', '49', true],
    ['dashboard.odometer', '50', false],
    ['meter.water', '49.9', true],
    ['meter.water', '51', false],
    ['dashboard.fuel', '49', false],
  ])('for %s from 50 to %s is %s', (templateKey, value, expected) => {
    const reading = { value: '50', unit: '', serialNumber: null };

    expect(hasReadingDecreased({ reading }, { templateKey, reading: { ...reading, value } })).toBe(expected);
  });
});
