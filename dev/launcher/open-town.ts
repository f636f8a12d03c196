import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildTown, townFounding } from '../demo';
import { Stack, type StackOptions } from '../stack';
import { KeptClock } from './kept-clock';

/** Starts the stack on the data in `folder`. An empty folder first gets the demo town. */
export async function openTown(
  folder: string,
  where: Pick<StackOptions, 'host' | 'ports'>
): Promise<Stack> {
  const unfinished = join(folder, 'demo-town-unfinished');
  if (existsSync(unfinished)) await rm(folder, { recursive: true });
  await mkdir(folder, { recursive: true });
  const isNew = (await readdir(folder)).length === 0;
  const clock = new KeptClock(join(folder, 'clock-offset'));
  if (isNew) {
    await writeFile(unfinished, '');
    clock.set(townFounding());
  }
  const stack = await Stack.start({ keepIn: folder, clock, ...where });
  if (isNew) {
    await buildTown(stack, (step) => console.log(`Building the demo town, once: ${step}…`));
    await rm(unfinished);
  }
  return stack;
}
