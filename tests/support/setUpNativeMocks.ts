import 'react-native-gesture-handler/jestSetup';

// The preset makes this a mock function, which would record each of the React scheduler's many calls.
performance.now = () => Date.now();

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('../../node_modules/@expo/ui/src/jetpack-compose/ExpoUIModule', () => ({
  ExpoUIModule: { getMaterialColors: () => ({}) },
}));

// FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// renderRouter installs Reanimated's own mock, which lacks css and useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  css: { create: (styles: object) => styles },
  useReducedMotion: () => false,
}));

// An icon whose font is not loaded updates its state after the test has ended.
jest.mock('expo-font', () => ({
  ...jest.requireActual<object>('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    clearAsync: async () => values.clear(),
  };
});
