import { installNativeModule } from './installNativeModule';

export const nativeSharing = installNativeModule('ExpoSharing', {
  shareAsync: jest.fn<undefined, [uri: string, options: object]>(),
});
export const nativeDocumentPicker = installNativeModule('ExpoDocumentPicker', { getDocumentAsync: jest.fn() });
