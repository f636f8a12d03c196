import { readFileSync } from 'node:fs';

// Twins and mocks stand in for the app's own copies of its libraries, so only the app lists those.
const appLibraries = Object.keys(JSON.parse(readFileSync('apps/mobile/package.json')).dependencies);

export default {
  workspaces: {
    // scripts/prepare.js runs Husky. Fastify's light-my-request is pinned to one that supports Node 20.
    '.': {
      entry: ['scripts/check-phones.js'],
      ignoreDependencies: ['husky', 'light-my-request'],
      ignoreBinaries: ['jest'],
    },
    'apps/server': {
      entry: ['src/cli/tendnest.ts', 'src/**/*.worker.ts'],
      includeEntryExports: true,
      ignoreIssues: { 'src/**/*.worker.ts': ['exports'] },
    },
    'apps/mobile': { expo: false },
    'packages/shared': { includeEntryExports: true },
    dev: {
      // Catalogues and stories are found by listing their folders, and twins are reached through aliases.
      entry: [
        '**/main.{ts,tsx}',
        'bench/floods/bystander.ts',
        'clock/preload.js',
        'faults/stories/*.ts',
        'screens/catalogue/*.ts',
        'preview/twins/**',
      ],
      ignoreDependencies: [...appLibraries, 'react-native-web'],
    },
    test: {
      entry: ['support/jest/*'],
      paths: { '@/*': ['../apps/mobile/src/*'] },
      ignoreDependencies: appLibraries,
    },
  },
};
