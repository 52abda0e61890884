const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const { buildPdfViewer } = require('./scripts/buildPdfViewer');

buildPdfViewer();

const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/(\\.ci|server|dist|android|ios)/'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTimeout.ts'],
};

const MODULE_NAME_MAPPER = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  // The React Native build needs XMLHttpRequest, which Jest does not have.
  '^axios$': require.resolve('axios'),
  // Metro takes the source. In the CommonJS build, Babel does not recognize the gesture callbacks as worklets.
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

// Packages that publish only ES modules, in addition to those that jest-expo lists.
const ES_MODULE_PACKAGES = 'p-limit|yocto-queue|sonner-native|@shopify/flash-list|@sentry';

function createPhoneProject(displayName, preset) {
  // Jest accepts watchPlugins only at the top level.
  delete preset.watchPlugins;
  return {
    ...preset,
    ...COMMON_OPTIONS,
    displayName,
    testMatch: [
      '<rootDir>/src/**/*.test.tsx',
      '<rootDir>/src/services/**/*.test.ts',
      '<rootDir>/tests/screens/**/*.test.{ts,tsx}',
    ],
    moduleNameMapper: { ...MODULE_NAME_MAPPER, ...preset.moduleNameMapper },
    setupFiles: [...preset.setupFiles, '<rootDir>/tests/support/setUpNativeMocks.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  // The default leaves one core free, which is half of a 2-core CI machine.
  maxWorkers: process.env.CI ? '100%' : '50%',
  globalSetup: '<rootDir>/tests/support/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
  projects: [
    createPhoneProject('ios', getIOSPreset()),
    createPhoneProject('android', getAndroidPreset()),
    {
      ...COMMON_OPTIONS,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts', '<rootDir>/tests/sync/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
      moduleNameMapper: MODULE_NAME_MAPPER,
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}|expo/virtual))`],
    },
  ],
};
