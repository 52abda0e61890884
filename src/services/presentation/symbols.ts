import type { ActionIcon } from '../types';

export const SF_SYMBOLS = {
  add: 'plus',
  'camera-outline': 'camera',
  'create-outline': 'pencil',
  'grid-outline': 'square.grid.2x2',
  list: 'checklist',
  'share-outline': 'square.and.arrow.up',
  'trash-outline': 'trash',
} as const satisfies Record<ActionIcon, string>;
