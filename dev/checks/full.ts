import { constants, setPriority, totalmem } from 'node:os';
import { execa } from 'execa';
import { startPostgres } from '../postgres';
import { REPOSITORY, requireNginx, requireProgram } from '../programs';

const BYTES_FOR_TESTS_AND_BUNDLERS = 7e9;

const run = execa({ cwd: REPOSITORY, stdio: 'inherit' });

async function runTests(TEST_POSTGRES_URL: string): Promise<void> {
  const onPostgres = run({ env: { TEST_POSTGRES_URL } });
  await onPostgres`vitest run --project=!unit`;
  await onPostgres`tsx dev/faults/main.ts --short`;
}

/** Nothing in it is timed, so it takes only the processor time that the tests leave. */
async function checkPhones(): Promise<void> {
  const checking = run`node scripts/check-phones.js`;
  if (checking.pid) setPriority(checking.pid, constants.priority.PRIORITY_LOW);
  await checking;
}

for (const program of [process.env.CHROMIUM_PATH ?? 'chromium', 'ffmpeg', 'openssl', 'weed'])
  requireProgram(program);
requireNginx();

const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
const cluster = await startPostgres({ fsync: 'off', synchronous_commit: 'off' });
try {
  const tests = runTests(cluster.url);
  if (memory < BYTES_FOR_TESTS_AND_BUNDLERS) await tests;
  await Promise.all([tests, checkPhones()]);
} finally {
  await cluster.stop();
}
