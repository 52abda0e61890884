const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['contexts', 'hooks'],
  ['sync'],
  ['db'],
  ['api'],
  ['services'],
  ['inspection'],
  ['lang'],
];

const DEV_IMPORT = { regex: '(^|/)(dev|e2e|tests)(/|$)', message: 'The app must not import dev/, e2e/ or tests/.' };

function createLayerConfig(directories, layerIndex) {
  const higherDirectories = ['App', ...LAYERS.slice(0, layerIndex).flat()];
  const upwardImport = {
    // The generated API types are the vocabulary of every layer.
    regex: `^@/(${higherDirectories.join('|')})(?!/generated/types)(/|$)`,
    message: `src/${directories[0]} must not import a higher layer.`,
  };
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT, upwardImport] }] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    '**/.expo',
    '**/.venv',
    '.ci/.cache',
    'android',
    'dev/.data',
    'dist',
    'ios',
    'src/api/generated',
    'test-results',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], ignores: ['server/**'], languageOptions: { globals: globals.node } },
  { files: ['server/**/*.js', 'src/services/pdf/viewer/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORT] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  // Playwright reads a fixture's dependencies from the pattern of its first parameter, also if there are none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  LAYERS.map(createLayerConfig),
  prettier,
);
