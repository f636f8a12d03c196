import { HOLD_AHEAD_MS, shifted } from '@tendnest/shared';
import type { Charge } from './charge.entity';
import type { Hold } from './hold.entity';
import { holdLasts, isActive, isOnTrial, type HoldStanding } from './hold.rules';

export type Terms = Pick<Charge, 'amount' | 'startsAt' | 'endsAt'>;
export type HoldCover = HoldStanding & Pick<Hold, 'amount' | 'createdAt'>;

/** Whether a charge can take new terms only once a hold has been placed for them. */
export function needsNewHold(before: Terms, after: Terms, holds: HoldCover[], now: Date): boolean {
  const asksNoMore =
    after.amount <= before.amount &&
    after.startsAt >= before.startsAt &&
    after.endsAt <= before.endsAt;
  const standing = holds.filter((hold) => isActive(hold) && !isOnTrial(hold));
  const isCovered = standing.some(
    ({ state, amount, createdAt }) =>
      state === 'held' && amount >= after.amount && holdLasts(createdAt, after.endsAt)
  );
  if (asksNoMore || isCovered) return false;
  // Anything further off is held 48 hours ahead, as usual.
  const isSoon = after.startsAt <= shifted(now, HOLD_AHEAD_MS);
  return isSoon || standing.some(({ amount }) => amount < after.amount);
}
