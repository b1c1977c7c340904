const iosPreset = require('jest-expo/ios/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',

  '@gorhom',
];

/** Tests that need Node's own networking, processes or VM. */
const NODE_TESTS = [
  '<rootDir>/server/**/*.test.ts',
  '<rootDir>/plugins/**/*.test.ts',
  '<rootDir>/src/widgets/**/*.test.ts',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/index.test.tsx', '<rootDir>/src/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/src/widgets/'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.ts'],
      transform: { '\\.mjs$': iosPreset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
        ...iosPreset.transformIgnorePatterns.slice(1),
      ],
    },
    { displayName: 'node', testEnvironment: 'node', testMatch: NODE_TESTS },
  ],
};
