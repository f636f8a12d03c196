import type { PayoutMishap } from './payout-records';

export type Operation =
  'authorise' | 'capture' | 'void' | 'refund' | 'payout' | 'retrieve' | 'other';

export type Mishap =
  | PayoutMishap
  /** The processor says no. */
  | 'decline'
  /** The bank wants approval, so it declines unless the card's owner is there. */
  | 'challenge'
  /** The card is on the blocklist, which is an error with status 200. */
  | 'blocklist'
  /** The processor times out, and `finishProcessing` later shows that it went through. */
  | 'processing'
  | 'locked'
  /** The request takes effect and its reply is lost. */
  | 'dropReply'
  | 'dropRequest'
  /** The request waits for `resume`. */
  | 'stall'
  /** The caller is cut off, and the request takes effect only at `resume`. */
  | 'arriveLate';

/** Decides what goes wrong with each request. */
export class Mishaps {
  private planned: { operation: Operation; mishap: Mishap; times: number }[] = [];
  private waiting: (() => void)[] = [];
  /** Consulted when nothing is planned. */
  chance?: (operation: Operation) => Mishap | undefined;

  plan(operation: Operation, mishap: Mishap, times: number): void {
    this.planned.push({ operation, mishap, times });
  }

  take(operation: Operation): Mishap | undefined {
    const next = this.planned.find((plan) => plan.operation === operation && plan.times > 0);
    if (!next) return this.chance?.(operation);
    next.times -= 1;
    return next.mishap;
  }

  untilResumed(): Promise<void> {
    return new Promise((resolve) => this.waiting.push(resolve));
  }

  resume(): void {
    for (const proceed of this.waiting.splice(0)) proceed();
  }

  clear(): void {
    this.planned = [];
    this.chance = undefined;
    this.resume();
  }
}
