const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  'marked',
  'github-slugger',
  '@jsamr',
];

const ANDROID_ONLY_TEST = '<rootDir>/src/navigation/hardwareBack.test.tsx';

process.env.TZ = 'America/Sao_Paulo';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo',
      testPathIgnorePatterns: [ANDROID_ONLY_TEST],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/phoneEntry.test.tsx', ANDROID_ONLY_TEST],
    },
  ],
};
