import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

// An odd offset with its own clock changes exposes any use of the server's local time.
process.env.TZ = 'Pacific/Chatham';

// `npm test` runs these on the embedded database. `test:full` runs every API test on PostgreSQL.
const CORE_API = [
  'test/api/{caregivers,families,media,places}/*.test.ts',
  'test/api/access/access.test.ts',
  'test/api/accounts/sign-in.test.ts',
  'test/api/matching/search.test.ts',
  'test/api/bookings/paying.test.ts',
  'test/api/reviews/reviews.test.ts',
  'test/api/platform/{blank-database,entities,format-1,openapi,transactions,upgrade-in-place}.test.ts',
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
      againstServer('api', 120_000, { include: CORE_API }),
      againstServer('thorough', 120_000, { include: ['test/api/**/*.test.ts'], exclude: CORE_API }),
      againstServer('journeys', 300_000, { setUps: ['test/support/prepare-browser.ts'] }),
      againstServer('operations', 600_000),
    ],
  },
});
