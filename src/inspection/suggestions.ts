import { ROOM_SURFACES, VEHICLE_EXTERIOR, type TemplateKey } from './templates';
import type { FileType, Item } from './types';

const ROOM_KEYS: TemplateKey[] = [...ROOM_SURFACES, 'room.heating'];
const HANDOVER_KEYS: TemplateKey[] = ['handover.keys', 'handover.paperwork', 'damage.existing'];

interface ZoneKind {
  /** A zone is of this kind if it has one of these items. */
  ownKeys: TemplateKey[];
  sharedKeys?: TemplateKey[];
}

const ZONE_KINDS: Record<FileType, ZoneKind[]> = {
  home: [
    { ownKeys: ['meter.electricity', 'meter.water', 'meter.gas', 'meter.heating'] },
    { ownKeys: ['kitchen.overview', 'kitchen.oven', 'kitchen.fridge'], sharedKeys: ROOM_KEYS },
    { ownKeys: ['bathroom.overview', 'bathroom.shower'], sharedKeys: ROOM_KEYS },
    { ownKeys: HANDOVER_KEYS },
  ],
  vehicle: [
    {
      ownKeys: [
        ...VEHICLE_EXTERIOR,
        'vehicle.wheelFrontRight',
        'vehicle.wheelRearRight',
        'vehicle.wheelRearLeft',
        'vehicle.wheelFrontLeft',
      ],
    },
    { ownKeys: ['vehicle.interior', 'vehicle.boot', 'dashboard.odometer', 'dashboard.fuel'] },
    { ownKeys: HANDOVER_KEYS },
  ],
};

/** Returns the template items that suit a zone and that it lacks. A zone's name is free text, so its items decide. */
export function getSuggestedKeys(fileType: FileType, zoneItems: Pick<Item, 'templateKey'>[]): TemplateKey[] {
  const presentKeys = new Set(zoneItems.map((item) => item.templateKey));
  const kind = ZONE_KINDS[fileType].find(({ ownKeys }) => ownKeys.some((key) => presentKeys.has(key)));
  const fallbackKeys = fileType === 'home' ? ROOM_KEYS : [];
  const keys = kind ? [...kind.ownKeys, ...(kind.sharedKeys ?? [])] : fallbackKeys;
  return keys.filter((key) => !presentKeys.has(key));
}
