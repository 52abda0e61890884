import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import { createTemporaryDirectory } from '@/services/files';
import type { Services } from '@/services/types';

import { SCENE_ASSETS } from './camera/scenes';
import { createStandInCamera, type SceneSource } from './camera/standInCamera';
import { createStandInBilling } from './standInBilling';
import { standInCrashReporter } from './standInCrashReporter';
import { unsupportedPasskeys } from './unsupportedPasskeys';

const simulatorSceneSource: SceneSource = {
  getUri: (scene) => Asset.fromModule(SCENE_ASSETS[scene]).uri,
  async writePhoto(scene, trailer) {
    const { localUri, uri } = await Asset.fromModule(SCENE_ASSETS[scene]).downloadAsync();
    const photo = new File(createTemporaryDirectory(), 'photo.jpg');
    await new File(localUri ?? uri).copy(photo);
    photo.write(trailer, { append: true });
    return photo.uri;
  },
};

function isSimulator(): boolean {
  if (Platform.OS === 'android') return /sdk_gphone|emulator|generic/.test(Platform.constants.Fingerprint);
  return Paths.document.uri.includes('/CoreSimulator/');
}

export function createPhoneServices(): Services {
  const deviceServices = createDeviceServices(standInCrashReporter);
  return {
    ...deviceServices,
    billing: createStandInBilling(deviceServices.apiUrl),
    camera: isSimulator() ? createStandInCamera(simulatorSceneSource) : deviceServices.camera,
    // A phone's passkeys need an HTTPS domain that is associated with a signed build.
    passkeys: unsupportedPasskeys,
  };
}
