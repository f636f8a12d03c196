import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/** Above it, an outgoing connection can take a port before its server starts, or while it restarts. */
const HIGHEST_PORT = 32_767;

export function freePort(): Promise<number> {
  return getPort({ port: portNumbers(randomInt(22_000, 32_000), HIGHEST_PORT) });
}
