import { buildChecklist, DEFAULT_ROOM_COUNTS } from './templates';

it('lists a home’s meters, entrance, rooms, kitchen, bathroom, keys and existing damage', () => {
  expect(buildChecklist('home').map(({ zone, label }) => `${zone}: ${label}`)).toEqual([
    'Meters: Electricity meter',
    'Meters: Water meter',
    'Meters: Gas meter',
    'Entrance: Entrance door',
    'Living room: Walls',
    'Living room: Floor',
    'Living room: Ceiling',
    'Living room: Windows',
    'Bedroom: Walls',
    'Bedroom: Floor',
    'Bedroom: Ceiling',
    'Bedroom: Windows',
    'Kitchen: Kitchen',
    'Bathroom: Bathroom',
    'Handover: Keys',
    'Handover: Existing damage',
  ]);
});

it('lists a vehicle’s four sides, windscreen, roof, wheels, interior, dashboard and existing damage', () => {
  expect(buildChecklist('vehicle').map(({ label }) => label)).toEqual([
    'Front',
    'Windscreen',
    'Right side',
    'Rear',
    'Roof',
    'Left side',
    'Wheels',
    'Interior',
    'Odometer',
    'Fuel or charge level',
    'Existing damage',
  ]);
});

it('numbers the rooms of a kind if there are several', () => {
  const items = buildChecklist('home', { ...DEFAULT_ROOM_COUNTS, bedroom: 2 });

  const zones = items.filter(({ label }) => label === 'Walls').map(({ zone }) => zone);
  expect(zones).toEqual(['Living room', 'Bedroom 1', 'Bedroom 2']);
});
