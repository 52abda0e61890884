import type { LinkedFile } from '@/inspection/followUp';
import { buildChecklist } from '@/inspection/templates';
import type { ItemFields } from '@/inspection/types';

import { selectScene } from '../services/camera/selectScene';
import type { Handover, ItemRecord } from './demoApi';

const TENANT = { name: 'Sam Sample', role: 'tenant' } as const;
const LANDLORD = { name: 'Example Lettings', role: 'landlord' } as const;

/** Draws a row of loops, whose heights are `loopHeights`. */
function drawSignature(loopHeights: number[]): string {
  const pointsPerLoop = 16;
  const points = loopHeights.flatMap((height, loopIndex) =>
    Array.from({ length: pointsPerLoop }, (_, pointIndex) => {
      const fraction = pointIndex / pointsPerLoop;
      const angle = 2 * Math.PI * fraction;
      const rise = (height * (1 - Math.cos(angle))) / 2;
      const x = 70 + 52 * (loopIndex + fraction) + 22 * Math.sin(angle) + rise / 4;
      return `${Math.round(x)} ${Math.round(180 - rise)}`;
    }),
  );
  return `M${points.join(' L')}`;
}

const TENANT_AGREES = {
  ...TENANT,
  outcome: 'agrees',
  remarks: null,
  signatureSvgPath: drawSignature([130, 40, 45, 35, 120, 40, 95, 35]),
} as const;
const LANDLORD_SIGNATURE = drawSignature([140, 50, 35, 110, 105, 35, 45]);

function recordGoodItem({ templateKey }: ItemFields, context: 'move_in' | 'pick_up'): ItemRecord {
  if (templateKey === 'damage.existing') return { skipReason: 'No damage seen' };
  if (templateKey === 'room.ceiling') return { skipReason: 'Not inspected' };
  return { scenes: [selectScene(templateKey, context)], condition: 'good' };
}

function recordFlatItem(item: ItemFields): ItemRecord {
  switch (item.templateKey) {
    case 'meter.electricity':
      return { scenes: ['electricity-meter'], reading: { value: '4821.6', unit: 'kWh', serialNumber: '2041 7738' } };
    case 'meter.water':
      return { scenes: ['water-meter'], reading: { value: '312.74', unit: 'm³', serialNumber: null } };
    case 'meter.gas':
      return { skipReason: 'No access' };
    case 'handover.keys':
      return { scenes: ['keys'], reading: { value: '3', unit: '', serialNumber: null } };
    case 'kitchen.overview':
      return { scenes: ['kitchen'], condition: 'worn', note: 'Knife marks on the worktop, left of the sink.' };
    default:
      return recordGoodItem(item, 'move_in');
  }
}

export const FLAT_FILE: LinkedFile = {
  type: 'home',
  context: 'move_in',
  title: 'Flat 3B move-in',
  note: 'Lease 014',
  assetDescription: 'Flat 3B, 12 Example Street, Sampletown',
  parties: [TENANT, LANDLORD],
  language: 'en',
  items: buildChecklist('home'),
  baseline: null,
};

export const FLAT_MOVE_IN: Handover = {
  daysAgo: 363,
  getItemRecord: recordFlatItem,
  acknowledgements: [
    TENANT_AGREES,
    { ...LANDLORD, outcome: 'agrees', remarks: null, signatureSvgPath: LANDLORD_SIGNATURE },
  ],
};

export const FLAT_MOVE_OUT: Handover = {
  daysAgo: 2,
  getItemRecord(item) {
    const record = recordFlatItem(item);
    if (item.templateKey === 'meter.electricity' && item.reading) {
      return { scenes: ['electricity-meter-move-out'], reading: { ...item.reading, value: '6930.4' } };
    }
    if (item.templateKey === 'meter.water' && item.reading) {
      return { ...record, reading: { ...item.reading, value: '361.08' } };
    }
    if (item.templateKey === 'room.walls' && item.zone === 'Living room') {
      const note = 'Dark scuff below the picture, about 40 cm wide.';
      return { scenes: ['living-room-wall-scuff'], condition: 'damaged', note };
    }
    return record;
  },
  acknowledgements: [
    TENANT_AGREES,
    {
      ...LANDLORD,
      outcome: 'agrees_with_remarks',
      remarks: 'The living room wall needs repainting. A quote will follow within two weeks.',
      signatureSvgPath: LANDLORD_SIGNATURE,
    },
  ],
};

export const CAR_FILE: LinkedFile = {
  type: 'vehicle',
  context: 'pick_up',
  title: 'Blue hatchback pick-up',
  note: 'Booking 58213',
  assetDescription: 'AB-123-CD, blue hatchback',
  parties: [
    { name: TENANT.name, role: 'renter' },
    { name: 'Example Car Hire', role: 'lender' },
  ],
  language: 'en',
  items: buildChecklist('vehicle'),
  baseline: null,
};

export const CAR_PICK_UP: Handover = {
  daysAgo: 1,
  getItemRecord(item) {
    switch (item.templateKey) {
      case 'dashboard.odometer':
        return { scenes: ['car-dashboard'], reading: { value: '38412', unit: 'km', serialNumber: null } };
      case 'dashboard.fuel':
        return { scenes: ['car-dashboard'], reading: { value: '75', unit: '%', serialNumber: null } };
      case 'vehicle.wheels':
        return { scenes: ['car-wheel', 'car-wheel'], condition: 'worn', note: 'Kerb marks on the front left rim.' };
      default:
        return recordGoodItem(item, 'pick_up');
    }
  },
};

export const STUDIO_FILE: LinkedFile = {
  ...FLAT_FILE,
  title: 'Studio move-in',
  note: null,
  assetDescription: null,
  parties: [],
};

const UNFINISHED_ZONES = ['Bedroom', 'Bathroom', 'Handover'];

export const STUDIO_MOVE_IN: Handover = {
  daysAgo: 0,
  getItemRecord: (item) => (UNFINISHED_ZONES.includes(item.zone) ? {} : recordFlatItem(item)),
};
