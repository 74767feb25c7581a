// Packages that ship JSX or ES modules alone, and so need Babel.
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify',
  'p-limit',
  'p-timeout',
  'standard-navigation',
  'yocto-queue',
];

const onPlatform = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/unit/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    onPlatform('android', ['<rootDir>/App.test.tsx', '<rootDir>/src/**/*.test.ts']),
    // Only these two take different turns on iOS.
    onPlatform('ios', ['<rootDir>/App.test.tsx', '<rootDir>/src/services/files/*.test.ts']),
  ],
};
