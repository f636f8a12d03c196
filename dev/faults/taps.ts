import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS } from '@tendnest/shared';
import { Refused } from '../http';
import type { Dice } from '../dice';

const PATIENCE_MS = 2 * MINUTE_MS;
const DOUBLE_TAP_CHANCE = 0.25;

/** How people press buttons: again until there is an answer, and sometimes twice at once. */
export class Taps {
  /** Server faults that no outage accounts for. */
  readonly serverFaults: string[] = [];
  /** Set while the database is away. */
  faultsExpected = false;

  constructor(private readonly dice: Dice) {}

  /** Resolves to nothing if the server refuses. */
  async once<Reply>(request: () => Promise<Reply>): Promise<Reply | undefined> {
    const giveUpAt = Date.now() + PATIENCE_MS;
    for (;;) {
      try {
        return await request();
      } catch (error) {
        const status = error instanceof Refused ? error.status : undefined;
        // A token can't be renewed while the database is away, which shows as a 401.
        if (status && status < 500 && status !== 401) return undefined;
        if (status === 500 && !this.faultsExpected)
          this.serverFaults.push((error as Refused).request);
        if (Date.now() > giveUpAt) throw error;
        await pause(250);
      }
    }
  }

  async maybeTwice<Reply>(request: () => Promise<Reply>): Promise<Reply | undefined> {
    const second = this.dice.chance(DOUBLE_TAP_CHANCE) ? this.once(request) : undefined;
    const replies = await Promise.all([this.once(request), second]);
    return replies[0] ?? replies[1];
  }
}
