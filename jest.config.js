// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  '@rneui',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/*.platform.test.ts?(x)']),
  ],
  // With a cold cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
  // A worker retains the modules of every file it ran, and would grow past 2 GB.
  workerIdleMemoryLimit: '600MB',
};
