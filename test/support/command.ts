import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '@tendnest/dev/ports';
import { REPOSITORY } from '@tendnest/dev/programs';
import { createDatabase } from '@tendnest/dev/postgres';
import { execa } from 'execa';
import pWaitFor from 'p-wait-for';
import { onTestFinished } from 'vitest';

const BUILT_COMMAND = join(REPOSITORY, 'apps/server/dist/tendnest.js');

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'tendnest-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** The address of a database with no tables, dropped when the test ends. */
export async function scratchDatabase() {
  const { TEST_POSTGRES_URL } = process.env;
  if (!TEST_POSTGRES_URL) throw new Error('Set TEST_POSTGRES_URL, or use `npm run test:full`.');
  const { url, drop } = await createDatabase(TEST_POSTGRES_URL);
  onTestFinished(drop);
  return url;
}

/** Runs `tendnest` with these settings and no others. */
export function tendnest(args, settings, { command = BUILT_COMMAND, ...options } = {}) {
  const env = { PATH: process.env.PATH, ...settings };
  return execa(process.execPath, [command, ...args], {
    cwd: tmpdir(),
    env,
    extendEnv: false,
    reject: false,
    all: true,
    ...options,
  });
}

/** Runs `tendnest serve` until the test ends. */
export async function serve(settings, options) {
  const { PORT = String(await freePort()) } = settings;
  const url = `http://127.0.0.1:${PORT}`;
  const running = tendnest(['serve'], { ...settings, PORT }, options);
  const stop = () => {
    running.kill();
    return running;
  };
  onTestFinished(stop);
  await pWaitFor(
    async () => {
      if (running.exitCode !== null) throw new Error((await running).all);
      return fetch(`${url}/ready`).then(
        ({ ok }) => ok,
        () => false
      );
    },
    { interval: 100 }
  );
  return { url, stop };
}
