import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from './types';

export const locationProvider: LocationProvider = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  async getFix() {
    if (!(await getForegroundPermissionsAsync()).granted) return null;
    try {
      // Higher accuracies wait for satellites, which indoors takes longer than the caller does.
      const { coords } = await getCurrentPositionAsync({
        accuracy: Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
    } catch {
      // Location services are off, or there is no fix.
      return null;
    }
  },
};
