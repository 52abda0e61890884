import { i18n } from '@/lang';
import { templates } from '@/lang/en/templates';

import { CLOSING_ZONE_ORDER, type NewItem } from './checklist';
import type { FileContext, FileType, Item } from './types';

type ItemTexts = typeof templates.items;

/** Such as `meter.water`. It selects an item's label and hint. */
export type TemplateKey = {
  [Group in keyof ItemTexts]: `${Group}.${keyof ItemTexts[Group] & string}`;
}[keyof ItemTexts];

const TEMPLATE_KEYS = new Set(
  Object.entries(templates.items).flatMap(([group, items]) => Object.keys(items).map((name) => `${group}.${name}`)),
);

export const CONTEXTS_BY_TYPE = {
  home: ['move_in', 'move_out'],
  vehicle: ['pick_up', 'return'],
} as const satisfies Record<FileType, FileContext[]>;

export const ROOM_SURFACES: TemplateKey[] = ['room.walls', 'room.floor', 'room.ceiling', 'room.windows'];

/** In walking order round the vehicle, which ends at the driver's door. */
export const VEHICLE_EXTERIOR: TemplateKey[] = [
  'vehicle.front',
  'vehicle.windscreen',
  'vehicle.right',
  'vehicle.rear',
  'vehicle.roof',
  'vehicle.left',
  'vehicle.wheels',
];

export const ITEMS_BY_ROOM_KIND = {
  livingRoom: ROOM_SURFACES,
  bedroom: ROOM_SURFACES,
  kitchen: ['kitchen.overview'],
  bathroom: ['bathroom.overview'],
  otherRoom: ROOM_SURFACES,
  cellar: ['cellar.overview'],
  garage: ['garage.overview'],
  balcony: ['balcony.overview'],
} satisfies Record<string, TemplateKey[]>;

export type RoomKind = keyof typeof ITEMS_BY_ROOM_KIND;

export const DEFAULT_ROOM_COUNTS = { livingRoom: 1, bedroom: 1, kitchen: 1, bathroom: 1, otherRoom: 0 };

export type RoomCounts = typeof DEFAULT_ROOM_COUNTS;

export function isTemplateKey(key: string | null): key is TemplateKey {
  return key !== null && TEMPLATE_KEYS.has(key);
}

export function getItemHint({ templateKey }: Pick<Item, 'templateKey'>): string {
  return isTemplateKey(templateKey) ? i18n.t(`templates.items.${templateKey}.hint`) : i18n.t('templates.extraHint');
}

export function buildTemplateItems(zone: string, templateKeys: TemplateKey[]): NewItem[] {
  return templateKeys.map((templateKey) => ({
    zone,
    templateKey,
    label: i18n.t(`templates.items.${templateKey}.label`),
  }));
}

function buildRoomItems(kind: RoomKind, roomCount: number): NewItem[] {
  const name = i18n.t(`templates.rooms.${kind}`);
  const zones = Array.from({ length: roomCount }, (_, index) => (roomCount === 1 ? name : `${name} ${index + 1}`));
  return zones.flatMap((zone) => buildTemplateItems(zone, ITEMS_BY_ROOM_KIND[kind]));
}

function buildClosingItems(templateKeys: TemplateKey[]): NewItem[] {
  const items = buildTemplateItems(i18n.t('templates.zones.handover'), templateKeys);
  return items.map((item, index) => ({ ...item, order: CLOSING_ZONE_ORDER + index }));
}

function buildHomeChecklist(roomCounts: RoomCounts): NewItem[] {
  return [
    ...buildTemplateItems(i18n.t('templates.zones.meters'), ['meter.electricity', 'meter.water', 'meter.gas']),
    ...buildTemplateItems(i18n.t('templates.zones.entrance'), ['entrance.door']),
    ...Object.entries(roomCounts).flatMap(([kind, roomCount]) => buildRoomItems(kind as RoomKind, roomCount)),
    ...buildClosingItems(['handover.keys', 'damage.existing']),
  ];
}

function buildVehicleChecklist(): NewItem[] {
  return [
    ...buildTemplateItems(i18n.t('templates.zones.exterior'), VEHICLE_EXTERIOR),
    ...buildTemplateItems(i18n.t('templates.zones.inside'), [
      'vehicle.interior',
      'dashboard.odometer',
      'dashboard.fuel',
    ]),
    ...buildClosingItems(['damage.existing']),
  ];
}

export function buildChecklist(type: FileType, roomCounts: RoomCounts = DEFAULT_ROOM_COUNTS): NewItem[] {
  return type === 'home' ? buildHomeChecklist(roomCounts) : buildVehicleChecklist();
}
