import { serializeContent } from './content';
import type { Item } from './types';

const METER: Item = {
  id: 'item-1',
  zone: 'Meters',
  label: 'Gas meter',
  order: 1000,
  state: 'done',
  isExtra: false,
  templateKey: 'meter.gas',
  skipReason: null,
  condition: 'good',
  note: 'In the hall',
  reading: { value: '12.5', unit: 'm³', serialNumber: '2041' },
  baselineItemId: null,
};

const FILE: Parameters<typeof serializeContent>[0] = {
  title: 'Flat 3B',
  note: 'Lease 014',
  assetDescription: '12 Example Street',
  parties: [{ name: 'Example Lettings', role: 'landlord' }],
  items: [METER],
  photos: [
    { id: 'photo-1', itemId: METER.id, sha256: 'aa' },
    { id: 'photo-2', itemId: METER.id, sha256: 'bb' },
  ],
};

it('keeps the layout whose hash stored acknowledgements hold', () => {
  expect(serializeContent(FILE)).toBe(
    '["Flat 3B","Lease 014","12 Example Street",[["Example Lettings","landlord"]],' +
      '[["item-1","Meters","Gas meter",null,"good","In the hall",["12.5","m³","2041"]]],' +
      '[["item-1","aa"],["item-1","bb"]]]',
  );
});

it('does not depend on the order of the photos', () => {
  expect(serializeContent({ ...FILE, photos: [...FILE.photos].reverse() })).toBe(serializeContent(FILE));
});
