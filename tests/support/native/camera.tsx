import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { installNativeModule, installNativeView } from './installNativeModule';

export const takePicture = jest.fn<Promise<{ uri: string | null }>, [options: object]>();

export const nativeCamera = installNativeModule('ExpoCamera', {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
});

installNativeView('ExpoCamera', function NativeCameraView({ ref, ...props }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ takePicture }));
  return <View testID="native-camera" {...props} />;
});

beforeEach(() => takePicture.mockReset());
