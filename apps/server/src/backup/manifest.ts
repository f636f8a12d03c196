import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { SetupError } from '#platform';

const manifestSchema = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  rowsByTable: z.record(z.string(), z.int()),
  files: z.object({ count: z.int(), bytes: z.int() }),
});

/** What a backup holds. It is written last, so a folder without one is an unfinished backup. */
export type Manifest = z.output<typeof manifestSchema>;

const pathIn = (folder: string): string => join(folder, 'manifest.json');

export function writeManifest(folder: string, manifest: Manifest): Promise<void> {
  return writeFile(pathIn(folder), JSON.stringify(manifest, null, 2), { flush: true });
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(pathIn(folder), 'utf8')));
  } catch {
    throw new SetupError(`${folder} is not a finished backup: it has no readable manifest.json.`);
  }
}
