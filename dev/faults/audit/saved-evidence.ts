import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { REPOSITORY } from '../../programs';
import type { Evidence } from './evidence';

const LAST_RUN = join(REPOSITORY, 'out/faults-evidence.v8');

/** JSON would lose its maps, dates and endless periods. */
export function saveEvidence(evidence: Evidence, path = LAST_RUN): Promise<void> {
  return writeFile(path, serialize(evidence));
}

export async function readEvidence(path = LAST_RUN): Promise<Evidence> {
  return deserialize(await readFile(path));
}
