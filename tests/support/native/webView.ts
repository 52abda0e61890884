export const mockPostMessage = jest.fn<undefined, [view: unknown, json: string]>();

jest.mock('../../../node_modules/react-native-webview/lib/NativeRNCWebViewModule', () => ({}));
jest.mock('../../../node_modules/react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  Commands: { postMessage: (view: unknown, json: string) => mockPostMessage(view, json) },
}));
