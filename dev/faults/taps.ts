import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS } from '@tendnest/shared';
import type { Dice } from '../dice';
import { Refused } from '../http';

const PATIENCE_MS = 2 * MINUTE_MS;
const DOUBLE_TAP_CHANCE = 0.25;

/** How people press buttons: again until there is an answer, and sometimes twice at once. */
export class Taps {
  constructor(
    private readonly dice: Dice,
    /** Otherwise a 401 only means that a token could not be renewed while the database was away. */
    private readonly isLockedOut = (): boolean => false
  ) {}

  /** Resolves to nothing if the server refuses. */
  async once<Reply>(request: () => Promise<Reply>): Promise<Reply | undefined> {
    const giveUpAt = Date.now() + PATIENCE_MS;
    for (;;) {
      try {
        return await request();
      } catch (error) {
        const isRefusal = error instanceof Refused && error.status < 500;
        if (isRefusal && (error.status !== 401 || this.isLockedOut())) return undefined;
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

  /** Whether it was done. `doneCode` is a refusal that says as much. */
  async succeeds(request: () => Promise<unknown>, doneCode?: string): Promise<boolean> {
    const attempt = async (): Promise<boolean> => {
      await request().catch((error: unknown) => {
        if (!(error instanceof Refused && error.code === doneCode)) throw error;
      });
      return true;
    };
    return (await this.maybeTwice(attempt)) ?? false;
  }
}
