import { installNativeModule } from './installNativeModule';

export const nativeNetwork = installNativeModule('ExpoNetwork', { getNetworkStateAsync: jest.fn() });

beforeEach(() => nativeNetwork.getNetworkStateAsync.mockResolvedValue({ isConnected: true }));
