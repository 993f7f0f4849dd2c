const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const roots = ['src', 'dev', 'modules', 'scripts'].map((directory) => `<rootDir>/${directory}`);

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/**/*.phone.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/dev/setUpPhoneTests.js'],
  moduleNameMapper,
  transformIgnorePatterns: ['node_modules/(?!(jest-)?@?(react-native|expo)|@shopify|standard-navigation)'],
});

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      setupFilesAfterEnv: ['<rootDir>/dev/setUpNodeTests.js'],
      // Looking up a global is slow inside Jest's sandbox.
      sandboxInjectedGlobals: ['Array', 'Map', 'Math', 'Number', 'Object', 'Set', 'String', 'Uint8Array'],
      roots,
      testMatch: ['**/__tests__/**/*.test.ts', '!**/*.phone.test.ts'],
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
