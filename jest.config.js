const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const roots = ['src', 'dev', 'modules', 'scripts'].map((directory) => `<rootDir>/${directory}`);

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/__tests__/**/*.test.ts'],
      moduleNameMapper,
    },
  ],
};
