/** The first entry whose prefix matches the template key applies. */
const SCENES_BY_KEY_PREFIX = [
  ['meter.electricity', 'electricity-meter'],
  ['meter.', 'water-meter'],
  ['entrance.', 'entrance-door'],
  ['room.floor', 'floor'],
  ['room.windows', 'window'],
  ['room.heating', 'window'],
  ['room.', 'living-room-wall'],
  ['kitchen.', 'kitchen'],
  ['bathroom.', 'bathroom'],
  ['cellar.', 'entrance-door'],
  ['garage.', 'floor'],
  ['balcony.', 'window'],
  ['handover.', 'keys'],
  ['vehicle.windscreen', 'car-windscreen'],
  ['vehicle.roof', 'car-windscreen'],
  ['vehicle.right', 'car-right-side'],
  ['vehicle.rear', 'car-rear'],
  ['vehicle.wheel', 'car-wheel'],
  ['vehicle.interior', 'car-dashboard'],
  ['vehicle.', 'car-side'],
  ['dashboard.', 'car-dashboard'],
] as const;

/** The name of a JPEG in dev/scenes, without its extension. */
export type SceneName =
  (typeof SCENES_BY_KEY_PREFIX)[number][1] | 'electricity-meter-move-out' | 'living-room-wall-scuff';

/** `context` is the file's. An item with no scene of its own is damage. */
export function selectScene(templateKey: string | null, context: string): SceneName {
  if (context === 'move_out' && templateKey === 'meter.electricity') return 'electricity-meter-move-out';
  if (context === 'move_out' && templateKey === 'room.walls') return 'living-room-wall-scuff';
  const damageScene = context === 'pick_up' || context === 'return' ? 'car-wheel' : 'living-room-wall-scuff';
  return SCENES_BY_KEY_PREFIX.find(([prefix]) => templateKey?.startsWith(prefix))?.[1] ?? damageScene;
}
