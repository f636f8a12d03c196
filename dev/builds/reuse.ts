import { hash } from 'node:crypto';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY } from '../programs';

const COMMON_SOURCES = ['packages/shared/src', 'dev/builds'];

function filesIn(folder: string): string[] {
  const names = readdirSync(join(REPOSITORY, folder), { recursive: true, encoding: 'utf8' });
  return names.map((name) => join(folder, name));
}

/** Runs `build`, which must empty `outDir`, unless no source has changed since it last ran. */
export async function buildIfChanged(
  outDir: string,
  sourceFolders: string[],
  build: () => Promise<unknown>
): Promise<string> {
  const files = ['pnpm-lock.yaml', ...[...COMMON_SOURCES, ...sourceFolders].flatMap(filesIn)];
  const versions = files.map((file) => file + statSync(join(REPOSITORY, file)).mtimeMs);
  const stamp = join(outDir, `.built-${hash('sha1', versions.join())}`);
  if (!existsSync(stamp)) {
    await build();
    writeFileSync(stamp, '');
  }
  return outDir;
}
