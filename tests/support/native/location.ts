import { installNativeModule } from './installNativeModule';

export const nativeLocation = installNativeModule('ExpoLocation', {
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
});
