import { join } from 'node:path';
import { execa } from 'execa';
import { REPOSITORY } from '../programs';
import { buildIfChanged } from './reuse';

/** Builds the console where the server looks for it. */
export async function buildConsole(): Promise<void> {
  const cwd = join(REPOSITORY, 'apps/console');
  await buildIfChanged(
    join(cwd, 'dist'),
    ['apps/console/src'],
    () => execa({ cwd, preferLocal: true, env: { NODE_ENV: 'production' } })`vite build`
  );
}
