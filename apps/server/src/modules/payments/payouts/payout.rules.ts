import { DAY_MS, MINUTE_MS, shifted } from '@tendnest/shared';
import { NIL, v5 } from 'uuid';
import type { ProviderPayout } from '../provider/payout-provider';
import type { Payout } from './payout.entity';

/** How long a bank may take to accept a transfer, or to send it back. */
export const RETURN_WINDOW_MS = 7 * DAY_MS;
/** The provider can go on with a request for minutes after we stop waiting for it. */
export const LATE_REQUEST_MS = 5 * MINUTE_MS;

type Seen = ProviderPayout['state'];

const PATIENCE_MS: Partial<Record<Seen, number>> = {
  review: 0,
  stalled: 3 * LATE_REQUEST_MS,
  pending: RETURN_WINDOW_MS,
};

/**
 * A database that has gone back in time makes the same ids again, and the provider refuses a
 * repeat. So this formula must never change. One payee's ids sort by sequence.
 */
export function payoutId(payeeId: string, sequence: number): string {
  return v5(`payouts of ${payeeId}`, NIL).slice(0, -8) + sequence.toString(16).padStart(8, '0');
}

export function isFinal(seen: Seen): boolean {
  return !(seen in PATIENCE_MS);
}

/** Whether an unfinished payout has taken long enough to need an operator. */
export function isOverdue({ createdAt }: Payout, seen: Seen, now: Date): boolean {
  return shifted(createdAt, PATIENCE_MS[seen] ?? 0) <= now;
}

/** An operator's verdict stands against what the provider had already said, but not against news. */
export function payoutStateAfter(
  { state, finalAtProvider }: Pick<Payout, 'state' | 'finalAtProvider'>,
  seen: Seen
): Payout['state'] {
  if (finalAtProvider) return state;
  if (seen === 'paid') return 'done';
  if (seen === 'returned' || seen === 'cancelled') return 'failed';
  if (state === 'done' || state === 'failed') return state;
  return seen === 'doubtful' ? 'doubtful' : 'waiting';
}
