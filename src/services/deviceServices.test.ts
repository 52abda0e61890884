import '../../tests/support/native/backgroundTask';
import '../../tests/support/native/camera';
import '../../tests/support/native/fetch';
import { listFileUris, nativeFileSystem, writeCacheFile } from '../../tests/support/native/fileSystem';
import '../../tests/support/native/imageManipulator';
import '../../tests/support/native/sqlite';
import '../../tests/support/native/webView';

import Constants from 'expo-constants';

import { createDeviceServices } from './deviceServices';

jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

function setAppConfig(extra: { apiUrl?: string }): void {
  Object.assign(Constants, { expoConfig: { extra } });
}

beforeEach(() => setAppConfig({ apiUrl: 'https://api.example.com' }));

it('takes apiUrl from the app config', () => {
  expect(createDeviceServices().apiUrl).toBe('https://api.example.com');
});

it('names the variable if the app config has no apiUrl', () => {
  setAppConfig({});

  expect(() => createDeviceServices()).toThrow('EXPO_PUBLIC_API_URL');
});

it("deletes the previous launch's temporary files and nothing else", () => {
  writeCacheFile('temporary/1/report.pdf', '');
  const photoUri = writeCacheFile('Camera/shot.jpg', '');

  createDeviceServices();

  expect(listFileUris(nativeFileSystem.cacheDirectory)).toEqual([photoUri]);
});
