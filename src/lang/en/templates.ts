const METER_HINT = 'Get the reading and serial number in frame';
const VEHICLE_END_HINT = 'Bumper, lights and number plate';
const VEHICLE_SIDE_HINT = 'The full length, with the mirror and sills';
const WHEEL_HINT = 'Rim and tyre, square on';

export const templates = {
  types: { home: 'Home', vehicle: 'Vehicle' },
  contexts: { move_in: 'Move-in', move_out: 'Move-out', pick_up: 'Pick-up', return: 'Return' },
  zones: { meters: 'Meters', entrance: 'Entrance', handover: 'Handover', exterior: 'Exterior', inside: 'Inside' },
  rooms: {
    livingRoom: 'Living room',
    bedroom: 'Bedroom',
    kitchen: 'Kitchen',
    bathroom: 'Bathroom',
    otherRoom: 'Other room',
    cellar: 'Cellar',
    garage: 'Garage',
    balcony: 'Balcony',
  },
  recovered: { title: 'Unsent photos', titleFromSource: 'Unsent photos: {{title}}', itemLabel: 'Recovered photo' },
  extraHint: 'One wide shot, then a close-up with a key for scale',
  items: {
    meter: {
      electricity: { label: 'Electricity meter', hint: METER_HINT },
      water: { label: 'Water meter', hint: METER_HINT },
      gas: { label: 'Gas meter', hint: METER_HINT },
      heating: { label: 'Heating meter', hint: METER_HINT },
    },
    entrance: { door: { label: 'Entrance door', hint: 'The whole door, with its lock and number' } },
    room: {
      walls: { label: 'Walls', hint: 'Each wall, from corner to corner' },
      floor: { label: 'Floor', hint: 'From the doorway, with the skirting boards' },
      ceiling: { label: 'Ceiling', hint: 'Include the corners and the light fitting' },
      windows: { label: 'Windows', hint: 'Frame, glass and handle' },
      heating: { label: 'Heating', hint: 'The whole radiator, with its valve' },
    },
    kitchen: {
      overview: { label: 'Kitchen', hint: 'Worktop, sink and cupboard fronts' },
      oven: { label: 'Oven', hint: 'Door open, with the hob in frame' },
      fridge: { label: 'Fridge', hint: 'Door open, with the shelves and seal' },
    },
    bathroom: {
      overview: { label: 'Bathroom', hint: 'Basin, toilet and tiles' },
      shower: { label: 'Shower or bath', hint: 'Get the sealant, grout and drain in frame' },
    },
    cellar: { overview: { label: 'Cellar', hint: 'The whole space, with its door and lock' } },
    garage: { overview: { label: 'Garage', hint: 'The door, the floor and any stains' } },
    balcony: { overview: { label: 'Balcony', hint: 'Floor, railing and drain' } },
    handover: {
      keys: { label: 'Keys', hint: 'Lay them side by side so they can be counted' },
      paperwork: { label: 'Handover paperwork', hint: 'Each page flat, with the signatures readable' },
    },
    damage: { existing: { label: 'Existing damage', hint: 'Anything not yet covered, wide and then close' } },
    vehicle: {
      front: { label: 'Front', hint: VEHICLE_END_HINT },
      windscreen: { label: 'Windscreen', hint: 'From an angle, so that chips catch the light' },
      right: { label: 'Right side', hint: VEHICLE_SIDE_HINT },
      rear: { label: 'Rear', hint: VEHICLE_END_HINT },
      roof: { label: 'Roof', hint: 'Hold the phone high to get all of it' },
      left: { label: 'Left side', hint: VEHICLE_SIDE_HINT },
      wheels: { label: 'Wheels', hint: WHEEL_HINT },
      wheelFrontLeft: { label: 'Front left wheel', hint: WHEEL_HINT },
      wheelFrontRight: { label: 'Front right wheel', hint: WHEEL_HINT },
      wheelRearLeft: { label: 'Rear left wheel', hint: WHEEL_HINT },
      wheelRearRight: { label: 'Rear right wheel', hint: WHEEL_HINT },
      interior: { label: 'Interior', hint: 'Seats and floor, front and back' },
      boot: { label: 'Boot', hint: 'Open, with the cable, tools or spare wheel' },
    },
    dashboard: {
      odometer: { label: 'Odometer', hint: 'Ignition on, with any warning lights in frame' },
      fuel: { label: 'Fuel or charge level', hint: 'Ignition on, with the whole gauge in frame' },
    },
  },
} as const;
