import { installNativeModule } from './installNativeModule';

export const nativePasskeys = installNativeModule('ReactNativePasskeys', {
  isSupported: jest.fn(() => true),
  create: jest.fn<Promise<object>, [object]>(),
  get: jest.fn<Promise<object>, [object]>(),
});
