import fc from 'fast-check';

import { buildSearchIndex, EMPTY_FILTER, searchFiles } from './fileSearch';
import type { FileListEntry } from './types';

function buildFile(fields: Partial<FileListEntry>): FileListEntry {
  return {
    id: 'file-1',
    type: 'home',
    context: 'move_in',
    title: 'Flat',
    note: null,
    assetDescription: null,
    parties: [],
    createdAt: '2026-01-12T09:00:00.000+01:00',
    status: 'draft',
    photoCount: 0,
    baselineFileId: null,
    ...fields,
  };
}

function matchesQuery(fields: Partial<FileListEntry>, query: string): boolean {
  return searchFiles(buildSearchIndex([buildFile(fields)]), query, EMPTY_FILTER).length === 1;
}

it.each<[string, Partial<FileListEntry>]>([
  ['ETAT', { title: 'État des lieux' }],
  ['bail', { note: 'Bail 2026' }],
  ['hauptstrasse', { assetDescription: 'Hauptstraße 5' }],
  ['ab123', { assetDescription: 'AB-123-CD' }],
  ['müller', { parties: [{ name: 'Jan Muller', role: 'landlord' }] }],
  ['bail flat', { title: 'Flat', note: 'Bail 2026' }],
])('matches the query "%s" in %j', (query, fields) => {
  expect(matchesQuery(fields, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesQuery({ title: 'Flat 3B' }, 'flat 4c')).toBe(false);
});

it('does not match one word across two fields', () => {
  expect(matchesQuery({ title: 'Flat', note: 'Lease' }, 'flatlease')).toBe(false);
});

it('finds a file by its own title, whatever the characters', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (title) => {
      expect(matchesQuery({ title }, title)).toBe(true);
    }),
    { seed: 1 },
  );
});

it('applies the type and the status filter together', () => {
  const readyVehicle = buildFile({ type: 'vehicle', status: 'ready' });
  const index = buildSearchIndex([buildFile({}), readyVehicle, buildFile({ type: 'vehicle', status: 'sealed' })]);

  expect(searchFiles(index, '', { type: 'vehicle', status: 'unsealed' })).toEqual([readyVehicle]);
});
