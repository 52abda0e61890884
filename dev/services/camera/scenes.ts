import bathroom from '../../scenes/bathroom.jpg';
import carDashboard from '../../scenes/car-dashboard.jpg';
import carRear from '../../scenes/car-rear.jpg';
import carRightSide from '../../scenes/car-right-side.jpg';
import carSide from '../../scenes/car-side.jpg';
import carWheel from '../../scenes/car-wheel.jpg';
import carWindscreen from '../../scenes/car-windscreen.jpg';
import electricityMeterMoveOut from '../../scenes/electricity-meter-move-out.jpg';
import electricityMeter from '../../scenes/electricity-meter.jpg';
import entranceDoor from '../../scenes/entrance-door.jpg';
import floor from '../../scenes/floor.jpg';
import keys from '../../scenes/keys.jpg';
import kitchen from '../../scenes/kitchen.jpg';
import scuffedWall from '../../scenes/living-room-wall-scuff.jpg';
import wall from '../../scenes/living-room-wall.jpg';
import waterMeter from '../../scenes/water-meter.jpg';
import window from '../../scenes/window.jpg';
import type { SceneName } from './selectScene';

export const SCENE_ASSETS: Record<SceneName, number> = {
  bathroom,
  'car-dashboard': carDashboard,
  'car-rear': carRear,
  'car-right-side': carRightSide,
  'car-side': carSide,
  'car-wheel': carWheel,
  'car-windscreen': carWindscreen,
  'electricity-meter': electricityMeter,
  'electricity-meter-move-out': electricityMeterMoveOut,
  'entrance-door': entranceDoor,
  floor,
  keys,
  kitchen,
  'living-room-wall': wall,
  'living-room-wall-scuff': scuffedWall,
  'water-meter': waterMeter,
  window,
};
