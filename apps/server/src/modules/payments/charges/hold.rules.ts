import { DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import type { ProviderPayment } from '../provider/payment-provider';
import type { Hold, HoldState } from './hold.entity';

/** A card hold can lapse after 114 hours. */
const HOLD_TRUST_MS = 108 * HOUR_MS;
/** A session is captured no later than this after its end. */
export const CAPTURE_WINDOW_MS = 2 * HOUR_MS;

/** How long a payer has to approve a hold before it is called off. */
export const APPROVAL_WAIT_MS = 6 * HOUR_MS;

/** A capture is looked up again before its payout, and twice more while chargebacks can come. */
const AUDITS_AFTER_MS = [47 * HOUR_MS, 30 * DAY_MS, 125 * DAY_MS];

// Answers can arrive out of order, so a hold only ever moves forward.
const NEXT_STATES: Record<HoldState, HoldState[]> = {
  unsent: [],
  sent: ['challenged', 'held', 'captured', 'declined', 'lapsed', 'released', 'release_failed'],
  challenged: ['held', 'captured', 'declined', 'released', 'release_failed'],
  held: ['captured', 'capture_failed', 'lapsed', 'released', 'release_failed'],
  captured: [],
  // Money that did move is booked, whatever was reported before.
  declined: ['captured'],
  capture_failed: ['captured'],
  lapsed: ['captured'],
  released: ['captured'],
  release_failed: ['captured'],
};

export function trustedUntil(hold: Hold): Date {
  return shifted(hold.createdAt, HOLD_TRUST_MS);
}

/** Whether a hold can still be captured for care that ends at `endsAt`. */
export function holdLasts(placedAt: Date, endsAt: Date): boolean {
  return shifted(placedAt, HOLD_TRUST_MS) >= shifted(endsAt, CAPTURE_WINDOW_MS);
}

/** The saved card that a hold is known to be on. */
export function knownCardId({ onSession, cardId }: Hold): string | null {
  return onSession ? null : cardId;
}

/** What tells whether a hold secures its charge. */
export type HoldStanding = Pick<Hold, 'state' | 'wanted' | 'purpose'>;

export function isOpen({ state }: HoldStanding): boolean {
  return state === 'unsent' || state === 'sent' || state === 'challenged' || state === 'held';
}

/** Placed or being placed, and not yet marked for capture or release. */
export function isActive(hold: HoldStanding): boolean {
  return isOpen(hold) && hold.wanted === 'hold';
}

/** Placed for a change that has not been made, so that it says nothing about its charge. */
export function isOnTrial({ purpose, state }: HoldStanding): boolean {
  return purpose === 'change' && state !== 'captured';
}

/** Whether the provider has still to do what is wanted. */
export function isUnsettled(hold: Hold): boolean {
  return isOpen(hold) && !(hold.state === 'held' && hold.wanted === 'hold');
}

/** Unsettled, and not because its payer has yet to approve it. */
export function awaitsProvider(hold: Hold): boolean {
  return isUnsettled(hold) && !(hold.state === 'challenged' && hold.wanted === 'hold');
}

/** Some processors don't say how much a partial capture took. */
export function lacksAmount({ state, capturedAmount }: ProviderPayment): boolean {
  return state === 'captured' && capturedAmount === 0;
}

/** It is then what we asked for, if we asked for a part, or what is already booked. */
export function withCapturedAmount(hold: Hold, payment: ProviderPayment): ProviderPayment {
  const isKnown = hold.partialCaptureSent || hold.state === 'captured';
  const isOurs = isKnown && lacksAmount(payment) && hold.captureAmount < hold.amount;
  return isOurs ? { ...payment, capturedAmount: hold.captureAmount } : payment;
}

/** We wait for nothing, yet the provider has it as unfinished, or as open when we have closed it. */
export function lingers(hold: Hold, { state }: ProviderPayment): boolean {
  if (isUnsettled(hold)) return false;
  if (state === 'held') return !isOpen(hold);
  return state === 'unconfirmed' || state === 'waiting' || state === 'challenged';
}

function endingOf({ state, wanted }: Hold): HoldState {
  if (wanted === 'release') return 'released';
  if (wanted === 'capture') return 'capture_failed';
  return state === 'held' ? 'lapsed' : 'declined';
}

export function stateAfter(hold: Hold, { state: seen }: ProviderPayment): HoldState {
  if (seen === 'unconfirmed' || seen === 'waiting') return hold.state;
  const next = seen === 'failed' || seen === 'ended' ? endingOf(hold) : seen;
  return NEXT_STATES[hold.state].includes(next) ? next : hold.state;
}

export function nextAudit(hold: Hold, now: Date): Date | null {
  if (hold.state !== 'captured') return null;
  if (hold.chargebacks.some(({ state }) => state === 'open')) return shifted(now, DAY_MS);
  return (
    AUDITS_AFTER_MS.map((wait) => shifted(hold.changedAt, wait)).find((at) => at > now) ?? null
  );
}
