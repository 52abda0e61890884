const { availableParallelism } = require('node:os');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const { buildPdfViewer } = require('./scripts/buildPdfViewer');

buildPdfViewer();

const COMMON_OPTIONS = {
  // Each access to a global of Jest's sandbox calls into C++. Drizzle and React read these in their inner loops.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  modulePathIgnorePatterns: ['<rootDir>/(\\.ci|server|dist|android|ios)/'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTests.ts'],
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

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Targets Hermes, as Metro does. Without `engine`, Babel also rewrites classes and other syntax that Hermes has. */
function createTransformer(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return ['babel-jest', { caller, configFile: require.resolve('./tests/support/babel.config.js') }];
}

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
    transform: { ...preset.transform, [SCRIPT_PATTERN]: createTransformer(displayName) },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  // Half of the cores stay with the server and MySQL, except on a 2-core machine.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  // A worker's heap grows with each test file that loads the app.
  workerIdleMemoryLimit: '1GB',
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
      transform: { [SCRIPT_PATTERN]: createTransformer('ios') },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}|expo/virtual))`],
    },
  ],
};
