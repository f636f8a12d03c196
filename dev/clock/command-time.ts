import type { Clock } from '@tendnest/server/platform';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { REPOSITORY } from '../programs';

/** The environment in which a built command takes the time from this clock. */
export function commandTime(clock: Clock): Record<string, string> {
  const preload = pathToFileURL(join(REPOSITORY, 'dev/clock/preload.js'));
  return { NODE_OPTIONS: `--import=${preload}`, CLOCK: clock.now().toISOString() };
}
