import { Injectable } from '@nestjs/common';
import { HOUR_MS, MINUTE_MS, SECOND_MS, shifted } from '@tendnest/shared';
import {
  BackgroundService,
  DatabaseService,
  Log,
  Refusal,
  Settings,
  unreconciledTime,
  type Queryable,
} from '#platform';
import { OutcomeUnknown } from './payment-provider';

/** Longer than the few provider calls of one turn can take. */
export const PROVIDER_LEASE_MS = 3 * MINUTE_MS;
// The app gives up on a request after 15 seconds.
const PATIENCE_MS = 8 * SECOND_MS;

/** When to ask again about something unfinished: soon at first, then less and less often. */
export function nextLookUp(waitingSince: Date, now: Date): Date {
  const waited = now.getTime() - waitingSince.getTime();
  return shifted(now, Math.min(Math.max(waited / 2, 5 * SECOND_MS), 6 * HOUR_MS));
}

interface Turn {
  done: Promise<void>;
  started: boolean;
}

/** Runs the work that talks to the provider, for requests and for the sweep alike. */
@Injectable()
export class ProviderCallsService {
  private readonly lastTurns = new Map<string, Turn>();

  constructor(
    private readonly settings: Settings,
    private readonly database: DatabaseService,
    private readonly background: BackgroundService,
    private readonly log: Log
  ) {}

  assertSetUp(): void {
    if (this.settings.values.PAYMENTS_URL) return;
    throw Refusal.unavailable('payments_not_set_up', 'Payments are not set up yet.');
  }

  async assertNotPaused(db: Queryable): Promise<void> {
    if (!(await unreconciledTime(db))) return;
    throw Refusal.unavailable(
      'payments_paused',
      'Payments are paused while we check our records. Please try again later.'
    );
  }

  /** For work that can move money. While that is paused, the row stays due. */
  inTurnUnlessPaused(rowId: string, work: () => Promise<void>): Promise<void> {
    return this.inTurn(rowId, async () => {
      if (!(await unreconciledTime(this.database))) await work();
    });
  }

  /** Spares the provider from overlapping calls about one row. Nothing depends on it for safety. */
  inTurn(rowId: string, work: () => Promise<void>): Promise<void> {
    const last = this.lastTurns.get(rowId);
    if (last && !last.started) return last.done;
    const start = (): Promise<void> => {
      turn.started = true;
      return work().finally(() => {
        if (this.lastTurns.get(rowId) === turn) this.lastTurns.delete(rowId);
      });
    };
    const turn: Turn = { started: false, done: Promise.resolve(last?.done).then(start, start) };
    this.lastTurns.set(rowId, turn);
    return turn.done;
  }

  /** Waits as long as a person would. The work goes on if it takes longer. */
  waitBriefly(work: () => Promise<unknown>): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, PATIENCE_MS);
      this.background.run('payment provider', () =>
        work().finally(() => {
          clearTimeout(timer);
          resolve();
        })
      );
    });
  }

  /** Gives an unknown outcome as a value, for work that will try again. */
  async ask<Answer>(call: () => Promise<Answer>): Promise<Answer | OutcomeUnknown> {
    try {
      return await call();
    } catch (error) {
      if (!(error instanceof OutcomeUnknown)) throw error;
      this.log.warn('payment provider gave no answer', { cause: error.message });
      return error;
    }
  }

  /** For calls that move no money, where the person can simply try again. */
  async askOrRefuse<Answer>(call: () => Promise<Answer>): Promise<Answer> {
    let timer: NodeJS.Timeout | undefined;
    const tooLate = new Promise<never>((_, reject) => {
      timer = setTimeout(
        reject,
        PATIENCE_MS,
        new OutcomeUnknown('The provider is slow to answer.')
      );
    });
    const answer = await this.ask(() => Promise.race([call(), tooLate])).finally(() =>
      clearTimeout(timer)
    );
    if (!(answer instanceof OutcomeUnknown)) return answer;
    throw Refusal.unavailable(
      'payments_unreachable',
      "We can't reach our payment provider right now. Please try again in a few minutes."
    );
  }
}
