const { availableParallelism } = require('node:os');

// The phone is in Perth in every test, so a time formatted in the device's zone fails its assertion.
process.env.TZ = 'Australia/Perth';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/test/setup/compileStyles.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeViews.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/setup/injectStyles.js',
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@sentry/react-native|standard-navigation|nativewind|@shopify/flash-list|@noble|uuid|nanoid))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Jest's default leaves one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
