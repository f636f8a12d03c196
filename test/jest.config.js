import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

// The phone is in the same town as the cast.
process.env.TZ = 'America/New_York';

// Expo's bundler writes this into Expo's modules.
process.env.EXPO_OS = 'ios';

const support = (file) => `<rootDir>/test/support/jest/${file}`;

const PARSERS = {
  js: { syntax: 'flow', jsx: true, enums: true, components: true },
  ts: { syntax: 'typescript' },
  tsx: { syntax: 'typescript', tsx: true },
};

/** SWC, because Babel takes minutes over React Native's libraries when its cache is empty. */
function compiling(folder, module) {
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return Object.fromEntries(
    Object.entries(PARSERS).map(([extension, parser]) => [
      `${folder}.*\\.${extension}$`,
      [
        '@swc/jest',
        { jsc: { parser, transform }, module, inputSourceMap: false, sourceMaps: true },
      ],
    ])
  );
}

const reactNative = {
  rootDir: fileURLToPath(new URL('..', import.meta.url)),
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    // Each test file loads the libraries anew, so their modules load on first use, as on a phone.
    ...compiling('/node_modules/', { lazy: { patterns: ['.'] } }),
    ...compiling('/', {}),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!react-native|@react-nat|@react-navigation|@shopify|@?expo|standard-navigation)',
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
  setupFilesAfterEnv: [support('lend-modules.ts'), support('less-bookkeeping.ts')],
  // Looking up a global is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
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
