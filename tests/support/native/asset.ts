import { installNativeModule } from './installNativeModule';

export const nativeAsset = installNativeModule('ExpoAsset', { downloadAsync: jest.fn<Promise<string>, []>() });
