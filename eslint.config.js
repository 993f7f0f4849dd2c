const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory of src/ may import only from its own layer and from the layers after it.
const LAYERS = [
  ['components'],
  ['hooks', 'context'],
  ['theme'],
  ['data'],
  ['services'],
  ['workspace'],
  ['transfer'],
  ['midi'],
  ['import'],
  ['sysex'],
];
const PLATFORM_INDEPENDENT_FILES = ['src/{workspace,transfer,midi,import,sysex}/**'];
const TEST_FILES = ['**/__tests__/**', 'scripts/fuzz.ts'];

const toGlobals = (...names) => Object.fromEntries(names.map((name) => [name, 'readonly']));
const toSourcePath = (directory) => `./src/${directory}`;
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: [
    ...LAYERS.slice(0, index + 1)
      .flat()
      .map(toSourcePath),
    './app',
  ],
  message: 'Imports must point down the layer list in docs/architecture.md.',
}));
const standInZone = {
  target: ['./index.ts', './app', './src', './modules', './plugins', './scripts'],
  from: './dev',
  message: 'Only dev/, tests and benchmarks may import from dev/.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    rules: {
      // Node built-ins, packages, `@/` paths, then relative paths, each in alphabetical order.
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          // This module mocks expo-linking, so it must precede expo-router.
          pathGroups: [{ pattern: 'expo-router/testing-library', group: 'external', position: 'before' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: toGlobals('__dirname') },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, standInZone] }],
    },
  },
  {
    // tsc checks only the source, so ESLint reports the undefined names in tests.
    files: ['**/__tests__/**', 'e2e/**', 'playwright.config.ts'],
    languageOptions: { globals: toGlobals('__dirname', 'Buffer') },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['**/__tests__/**'],
    languageOptions: {
      globals: toGlobals(
        'afterAll',
        'afterEach',
        'beforeAll',
        'beforeEach',
        'describe',
        'expect',
        'it',
        'jest',
        'test',
      ),
    },
  },
  { files: ['e2e/**'], languageOptions: { globals: toGlobals('sevenbitDev', 'webMidiStub') } },
  {
    files: PLATFORM_INDEPENDENT_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'zustand', message: 'Import zustand/vanilla, which does not load React.' }],
          patterns: [
            {
              regex: '^(@?react|@?expo($|[-/])|@shopify/|@/modules/)',
              message: 'This directory must run under plain Node.',
            },
          ],
        },
      ],
    },
  },
]);
