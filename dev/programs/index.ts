import { delimiter } from 'node:path';
import { fileURLToPath } from 'node:url';
import which from 'which';

export const REPOSITORY = fileURLToPath(new URL('../..', import.meta.url));

/** The path of a program that a command cannot do without. */
export function requireProgram(name: string, alsoIn: string[] = []): string {
  const path = [process.env.PATH, ...alsoIn].join(delimiter);
  const found = which.sync(name, { path, nothrow: true });
  if (!found) throw new Error(`This command needs "${name}". Install it and put it on PATH.`);
  return found;
}
