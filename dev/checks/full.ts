import { execa } from 'execa';
import { startPostgres } from '../postgres';
import { REPOSITORY, requireNginx, requireProgram } from '../programs';

const STEPS = [
  ['vitest', 'run', '--project=!unit'],
  ['tsx', 'dev/faults/main.ts', '--short'],
  ['node', 'scripts/check-phones.js'],
] as const;

for (const program of [process.env.CHROMIUM_PATH ?? 'chromium', 'ffmpeg', 'openssl', 'weed'])
  requireProgram(program);
requireNginx();

const cluster = await startPostgres({ fsync: 'off', synchronous_commit: 'off' });
try {
  for (const [program, ...args] of STEPS) {
    await execa(program, args, {
      cwd: REPOSITORY,
      stdio: 'inherit',
      env: { TEST_POSTGRES_URL: cluster.url },
    });
  }
} finally {
  await cluster.stop();
}
