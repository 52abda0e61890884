import fc from 'fast-check';

import { i18n } from '@/lang';

import { buildFollowUpFile, buildLaterFindingFile, isLaterFinding, type SealedFile } from './followUp';
import type { Item } from './types';

const METER: Item = {
  id: 'meter',
  zone: 'Meters',
  label: 'Electricity meter',
  order: 1000,
  state: 'skipped',
  skipReason: 'No access',
  isExtra: false,
  templateKey: 'meter.electricity',
  condition: 'worn',
  note: 'Cracked cover',
  reading: { value: '4821.6', unit: 'kWh', serialNumber: '2041 7738' },
  baselineItemId: null,
};

function buildSealedFile(fields: Partial<SealedFile> = {}): SealedFile {
  return {
    id: 'file',
    type: 'home',
    context: 'move_in',
    title: 'Flat 3B move-in',
    note: 'Lease 014',
    assetDescription: '12 Example Street',
    parties: [{ name: 'Sam', role: 'tenant' }],
    language: 'fr',
    locationEnabled: true,
    createdAt: '2026-01-12T10:00:00.000+01:00',
    items: [METER],
    photos: [],
    seal: { id: '7K2M-94QD-X1B8', manifestHash: 'hash', serverTimestamp: '2026-01-12T09:41:07.000Z' },
    ...fields,
  };
}

it.each([
  ['move_in', 'Flat 3B move-in', 'Flat 3B move-out'],
  ['move_out', 'Move-out Flat 3B', 'Move-in Flat 3B'],
  ['pick_up', 'Hatchback', 'Hatchback · Return'],
  ['return', 'Returned van', 'Returned van · Pick-up'],
] as const)('titles the follow-up of a %s file "%s" as "%s"', (context, title, expectedTitle) => {
  expect(buildFollowUpFile(buildSealedFile({ context, title })).title).toBe(expectedTitle);
});

describe('in French', () => {
  beforeEach(() => i18n.changeLanguage('fr'));
  afterEach(() => i18n.changeLanguage('en'));

  it.each([
    ['move_in', 'État des lieux d’entrée 3B', 'État des lieux de sortie 3B'],
    ['pick_up', 'Camionnette prise en charge', 'Camionnette restitution'],
  ] as const)('titles the follow-up of a %s file "%s" as "%s"', (context, title, expectedTitle) => {
    expect(buildFollowUpFile(buildSealedFile({ context, title })).title).toBe(expectedTitle);
  });
});

it('keeps a linked file’s title within the limit, whatever the earlier title', () => {
  const titles = fc.string({ unit: 'binary', minLength: 60, maxLength: 72 });

  fc.assert(
    fc.property(titles, fc.constantFrom('', ' move-in'), (title, suffix) => {
      const sealedFile = buildSealedFile({ title: title + suffix });

      expect([...buildFollowUpFile(sealedFile).title].length).toBeLessThanOrEqual(80);
      expect([...buildLaterFindingFile(sealedFile).title].length).toBeLessThanOrEqual(80);
    }),
    { seed: 1 },
  );
});

it('copies the address, the parties, the note and the language', () => {
  const { assetDescription, parties, note, language } = buildSealedFile();

  expect(buildFollowUpFile(buildSealedFile())).toMatchObject({ assetDescription, parties, note, language });
});

it('copies an item with its serial number and unit, and without what was recorded', () => {
  expect(buildFollowUpFile(buildSealedFile()).items).toEqual([
    {
      zone: 'Meters',
      label: 'Electricity meter',
      order: 1000,
      isExtra: false,
      templateKey: 'meter.electricity',
      reading: { value: null, unit: 'kWh', serialNumber: '2041 7738' },
      baselineItemId: 'meter',
    },
  ]);
});

it('copies extra damage', () => {
  const sealedFile = buildSealedFile({ items: [{ ...METER, id: 'scuff', isExtra: true }] });

  expect(buildFollowUpFile(sealedFile).items).toMatchObject([{ isExtra: true, baselineItemId: 'scuff' }]);
});

it('starts the title of a later finding with its label', () => {
  expect(buildLaterFindingFile(buildSealedFile({ title: 'A'.repeat(80) })).title).toMatch(/^Later finding · A+$/);
});

it('starts a later finding with one extra item', () => {
  expect(buildLaterFindingFile(buildSealedFile()).items).toMatchObject([{ isExtra: true }]);
});

it('tells a later finding from a follow-up file', () => {
  const linkedFiles = [buildLaterFindingFile(buildSealedFile()), buildFollowUpFile(buildSealedFile())];

  expect(linkedFiles.map(isLaterFinding)).toEqual([true, false]);
});
