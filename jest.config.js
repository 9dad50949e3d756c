const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@notifee',
  '@open-draft',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'nativewind',
  'react-redux',
  'rettime',
  'standard-navigation',
  'until-async',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/lifecycle.ts'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')}|.*/node_modules/)`],
    moduleNameMapper: {
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
    },
    // RTK Query's cache timers would otherwise keep the process alive.
    fakeTimers: {
      enableGlobally: true,
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 60_000,
  // Each test file loads the whole app, so a worker's heap grows until the worker is restarted.
  workerIdleMemoryLimit: '1GB',
};
