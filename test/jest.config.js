import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

// The phone is in the same town as the cast.
process.env.TZ = 'America/New_York';

const support = (file) => `<rootDir>/test/support/jest/${file}`;

const reactNative = {
  rootDir: fileURLToPath(new URL('..', import.meta.url)),
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.[jt]sx?$': support('transformer.cjs') },
  transformIgnorePatterns: [
    '/node_modules/(?!react-native|@react-nat|@react-navigation|@shopify|@?expo|standard-navigation)',
    '/node_modules/(react-native-worklets/plugin|@react-native/(babel|codegen))',
  ],
  moduleNameMapper: { '^@/(.*)': '<rootDir>/apps/mobile/src/$1' },
  setupFiles: [support('native-modules.ts')],
};

const screens = {
  ...reactNative,
  id: 'tendnest-screens',
  displayName: 'screens',
  roots: ['<rootDir>/test/screens'],
  globalSetup: support('prepare.mjs'),
  globalTeardown: support('clean-up.mjs'),
  testEnvironment: support('environment.mjs'),
  setupFilesAfterEnv: [support('lend-modules.ts')],
};

export default {
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  watchman: false,
  projects: [
    {
      ...reactNative,
      id: 'tendnest-app',
      displayName: 'app',
      roots: ['<rootDir>/apps/mobile/src'],
    },
    { ...screens, testPathIgnorePatterns: ['/android[^/]*.test.ts$'] },
    {
      ...screens,
      // Workers keep one resolver for each id, and this one must pick Android's files.
      id: 'tendnest-android',
      displayName: 'android',
      preset: 'jest-expo/android',
      setupFiles: [...screens.setupFiles, support('android-modules.ts')],
      testMatch: ['**/android*.test.ts'],
    },
  ],
};
