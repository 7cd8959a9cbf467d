const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const [, ...neverTransformed] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/__tests__/*.test.{js,ts,tsx}'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  testTimeout: 60_000,
  // Lucide ships each icon as an .mjs file, which the preset leaves alone.
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|lucide-react-native))',
    ...neverTransformed,
  ],
};
