import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

// An odd offset with its own clock changes exposes any use of the server's local time.
process.env.TZ = 'Pacific/Chatham';

// Slow enough to run only once, and so on PostgreSQL, in `npm run test:full`.
const THOROUGH = [
  'test/api/payments/*.test.ts',
  'test/api/access/{lost-reply,wrong-input}.test.ts',
  'test/api/matching/search-property.test.ts',
];

function againstServer(
  name: string,
  testTimeout: number,
  {
    include = [`test/${name}/**/*.test.ts`],
    exclude = [],
    setUps = [],
  }: Partial<Record<'include' | 'exclude' | 'setUps', string[]>> = {}
): TestProjectInlineConfiguration {
  return {
    test: {
      name,
      include,
      exclude,
      globalSetup: ['test/support/prepare-server.ts', ...setUps],
      server: { deps: { external: [/apps\/server\/dist/] } },
      // Each file starts its own server, so files can share the loaded code.
      isolate: false,
      testTimeout,
      hookTimeout: 180_000,
    },
  };
}

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages/shared,apps/server,apps/console,dev}/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      againstServer('api', 120_000, { exclude: THOROUGH }),
      againstServer('thorough', 120_000, { include: THOROUGH }),
      againstServer('journeys', 300_000, { setUps: ['test/support/prepare-browser.ts'] }),
      againstServer('operations', 600_000),
    ],
  },
});
