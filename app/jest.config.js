const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '\\.[jt]sx?$': [
      '<rootDir>/test/transformer.js',
      { caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(.pnpm|', '(.pnpm|@shopify/flash-list|'),
  ),
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  maxWorkers: 1,
};
