import { createCodedError } from '../../tests/support/native/installNativeModule';
import { nativeLocation } from '../../tests/support/native/location';

import { locationProvider } from './locationProvider';

beforeEach(() => {
  jest.clearAllMocks();
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  nativeLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 48.85, longitude: 2.35, accuracy: 12, altitude: 35 },
  });
});

it.each([true, false])('returns granted = %s from the prompt', async (granted) => {
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await locationProvider.requestPermission()).toBe(granted);
});

it('returns the coordinates and their accuracy', async () => {
  expect(await locationProvider.getFix()).toEqual({ lat: 48.85, lng: 2.35, accuracyM: 12 });
});

it('neither prompts nor reads a position without permission', async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await locationProvider.getFix()).toBeNull();

  expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(nativeLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it("does not open Android's location settings dialog", async () => {
  await locationProvider.getFix();

  expect(nativeLocation.getCurrentPositionAsync.mock.lastCall[0]).toMatchObject({ mayShowUserSettingsDialog: false });
});

it('returns null if location services are off', async () => {
  nativeLocation.getCurrentPositionAsync.mockRejectedValue(createCodedError('ERR_LOCATION_SERVICES_DISABLED'));

  expect(await locationProvider.getFix()).toBeNull();
});
