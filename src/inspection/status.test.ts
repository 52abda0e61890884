import { getCreditsForType, getFileStatus } from './status';
import type { Credit } from './types';

const COMPLETE = { photoCount: 3, queuedPhotoCount: 0, failedPhotoCount: 0, todoItemCount: 0 };

it.each([
  ['draft', 'no photo', { photoCount: 0 }],
  ['draft', 'an item to do', { todoItemCount: 1 }],
  ['draft', 'a failed photo', { failedPhotoCount: 1 }],
  ['uploading', 'a queued photo', { queuedPhotoCount: 1 }],
  ['ready', 'every photo verified', {}],
])('is %s with %s', (expectedStatus, _description, progress) => {
  expect(getFileStatus({ ...COMPLETE, ...progress }, false, null)).toBe(expectedStatus);
});

it('is a draft again when a file that failed to seal gets an item to do', () => {
  expect(getFileStatus({ ...COMPLETE, todoItemCount: 1 }, false, 'failed')).toBe('draft');
});

it('offers a file the available credits of its type and those of a pack', () => {
  const credits = [
    { id: 'home', kind: 'home', state: 'available' },
    { id: 'vehicle', kind: 'vehicle', state: 'available' },
    { id: 'pack', kind: null, state: 'available' },
    { id: 'refunded', kind: 'home', state: 'refunded' },
  ] as Credit[];

  expect(getCreditsForType(credits, 'home').map((credit) => credit.id)).toEqual(['home', 'pack']);
});
