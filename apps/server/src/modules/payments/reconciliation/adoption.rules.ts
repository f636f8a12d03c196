import { HOLD_AHEAD_MS, HOUR_MS, shifted } from '@tendnest/shared';
import {
  capturedTotal,
  securingHold,
  takenBack,
  total,
  type ChargeRecords,
} from '../charges/charge-plan.rules';
import type { Hold, HoldPurpose } from '../charges/hold.entity';
import { holdLasts, isActive } from '../charges/hold.rules';
import type { ProviderRefund } from '../provider/payment-provider';

/** The provider's clock need not agree with ours. */
export const CLOCK_MARGIN_MS = HOUR_MS;

/** A charge's holds that we released in the lost time, and those that we placed in it. */
export interface Findings {
  released: Hold[];
  lost: Hold[];
}

/** Why we must have placed a hold that the provider has and the records do not. */
export function purposeOfLost(
  { charge, order, holds }: ChargeRecords,
  placedAt: Date
): HoldPurpose {
  if (order.state !== 'authorised') return 'confirmation';
  if (holds.some(({ purpose }) => purpose === 'fresh')) return 'debt';
  const collects =
    placedAt >= charge.startsAt || holds.some(({ state }) => state === 'capture_failed');
  return collects ? 'fresh' : 'ahead';
}

/**
 * What an undecided charge came to in the lost time, if the provider shows that it was decided. We
 * release a session's last hold while it still lasts only when nothing is to be paid.
 */
export function lostOutcome(records: ChargeRecords, released: Hold[]): number | undefined {
  const { charge, order, holds } = records;
  if (charge.dueAmount !== null || order.state !== 'authorised') return undefined;
  const captured = capturedTotal(records);
  if (captured > 0) return captured;
  // The last may have been for a change that was called off.
  if (securingHold(records)) return undefined;
  const last = holds.at(-1);
  return last && released.includes(last) && holdLasts(last.createdAt, charge.endsAt)
    ? 0
    : undefined;
}

/** The hold that shows a lost change, by being one that the charge's own terms can't explain. */
export function holdOfLostChange(
  { charge, order, holds }: ChargeRecords,
  { released, lost }: Findings,
  now: Date
): Hold | undefined {
  if (charge.dueAmount !== null || order.state !== 'authorised') return undefined;
  const captured = holds.find(({ state }) => state === 'captured');
  if (captured) return now < charge.startsAt ? captured : undefined;
  const hold = holds.findLast((each) => each.state === 'held' && isActive(each));
  if (!hold) return undefined;
  const wasEnough = ({ position, amount, createdAt }: Hold): boolean =>
    position < hold.position && amount >= charge.amount && holdLasts(createdAt, charge.endsAt);
  const isEarly = hold.createdAt < shifted(charge.startsAt, -HOLD_AHEAD_MS - CLOCK_MARGIN_MS);
  const isLostAhead = hold.purpose === 'ahead' && lost.some(({ id }) => id === hold.id);
  const isOdd = isLostAhead && (isEarly || hold.amount !== charge.amount);
  return isOdd || released.some(wasEnough) ? hold : undefined;
}

/** Whether an operator sent this failed refund again. `refunds` are oldest first. */
export function wasSentAgain(refund: ProviderRefund, refunds: ProviderRefund[]): boolean {
  const later = refunds.slice(refunds.indexOf(refund) + 1);
  return refund.failed && later.some(({ amount }) => amount >= refund.amount);
}

/** How much of what the charge still asks for has been given back, or promised back. */
export function refundedBeyondDue(records: ChargeRecords): number {
  const { charge, holds, refunds } = records;
  const returned = total(refunds, ({ state, amount }) => (state === 'replaced' ? 0 : amount));
  const paid = capturedTotal(records) - total(holds, takenBack);
  const asked = Math.min(charge.dueAmount ?? 0, charge.capturedAmount - charge.refundedAmount);
  return Math.max(0, asked - Math.max(0, paid - returned));
}
