import { HOLD_AHEAD_MS, HOUR_MS, MINUTE_MS, SECURE_AHEAD_MS, shifted } from '@tendnest/shared';
import type { Charge } from './charge.entity';
import {
  APPROVAL_WAIT_MS,
  CAPTURE_WINDOW_MS,
  holdLasts,
  isActive,
  isOnTrial,
  trustedUntil,
} from './hold.rules';
import type { Hold, HoldPurpose } from './hold.entity';
import type { PaymentOrder } from './payment-order.entity';
import type { Refund } from './refund.entity';

const RETRY_AFTER_MS = 6 * HOUR_MS;
const SHORTEST_CHANCE_MS = 30 * MINUTE_MS;
const NEAR_LAPSE_MS = 2 * HOUR_MS;

/** Everything known about one charge. Holds are in the order they were placed. */
export interface ChargeRecords {
  charge: Charge;
  order: PaymentOrder;
  holds: Hold[];
  refunds: Refund[];
}

export type Step =
  | { do: 'hold'; purpose: HoldPurpose; amount: number }
  | { do: 'capture'; hold: Hold; amount: number }
  | { do: 'release'; hold: Hold }
  | { do: 'refund'; hold: Hold; amount: number }
  | { do: 'give up' }
  | { do: 'wait'; until: Date };

export function total<Item>(items: Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

export function capturedTotal({ holds }: ChargeRecords): number {
  return total(holds, (hold) => (hold.state === 'captured' ? hold.captureAmount : 0));
}

/** What went back to the card without our asking: lost chargebacks and refunds made elsewhere. */
export function takenBack(hold: Pick<Hold, 'chargebacks' | 'refundedElsewhere'>): number {
  const lost = hold.chargebacks.filter(({ state }) => state === 'lost');
  return hold.refundedElsewhere + total(lost, ({ amount }) => amount);
}

export function withoutTrials(records: ChargeRecords): ChargeRecords {
  return { ...records, holds: records.holds.filter((hold) => !isOnTrial(hold)) };
}

function coversPrice(charge: Charge, { state, wanted, amount }: Hold): boolean {
  return state === 'held' && wanted !== 'release' && amount >= (charge.dueAmount ?? charge.amount);
}

export function securingHold({ charge, holds }: ChargeRecords): Hold | undefined {
  return holds.find(
    (hold) => coversPrice(charge, hold) && holdLasts(hold.createdAt, charge.endsAt)
  );
}

/** The tries at holding a later session since it was last secured, or moved further off. */
export function triesAhead(records: ChargeRecords): Hold[] {
  if (securingHold(records)) return [];
  const due = shifted(records.charge.startsAt, -HOLD_AHEAD_MS);
  const ahead = records.holds.filter(
    ({ purpose, createdAt }) => purpose === 'ahead' && createdAt >= due
  );
  return ahead.slice(
    ahead.findLastIndex(({ state }) => state === 'held' || state === 'lapsed') + 1
  );
}

/** A first try that comes late, after an outage or a lapse, still leaves the client a chance. */
export function secureBy(charge: Charge, firstTry: Hold): Date {
  const usual = shifted(charge.startsAt, -SECURE_AHEAD_MS);
  const earliest = shifted(firstTry.createdAt, SHORTEST_CHANCE_MS);
  return usual > earliest ? usual : earliest;
}

const release = (hold: Hold): Step => ({ do: 'release', hold });
const waitUntil = (until: Date): Step => ({ do: 'wait', until });
const at = (time: Date, now: Date, step: Step): Step => (now >= time ? step : waitUntil(time));

function releaseWhenStale(hold: Hold, now: Date): Step {
  const stale =
    hold.state === 'held' ? trustedUntil(hold) : shifted(hold.createdAt, APPROVAL_WAIT_MS);
  return at(stale, now, release(hold));
}

/** While a hold's outcome is unknown it is neither given up nor replaced. */
const isAnswered = ({ state }: Hold): boolean => state === 'held' || state === 'challenged';

function planHoldAhead(records: ChargeRecords, now: Date, retry: boolean): Step[] {
  const { charge } = records;
  if (charge.givenUp || now >= charge.startsAt) return [];
  const hold: Step = { do: 'hold', purpose: 'ahead', amount: charge.amount };
  const tries = triesAhead(records);
  const [first, last] = [tries.at(0), tries.at(-1)];
  if (!first || !last) return [at(shifted(charge.startsAt, -HOLD_AHEAD_MS), now, hold)];
  const deadline = at(secureBy(charge, first), now, { do: 'give up' });
  if (deadline.do === 'give up') return [deadline];
  if (retry && last.state === 'challenged' && isActive(last)) return [release(last), hold];
  if (isActive(last)) return [deadline];
  return [deadline, retry ? hold : at(shifted(last.createdAt, RETRY_AFTER_MS), now, hold)];
}

function planUndecided(records: ChargeRecords, now: Date, retry: boolean): Step[] {
  const { charge, order } = records;
  const active = records.holds.filter(isActive);
  if (capturedTotal(records) > 0) return active.map(release);
  const abandoned = active.filter(
    ({ attempt }) => order.state === 'failed' || attempt !== order.attempt
  );
  if (abandoned.length > 0) return abandoned.map(release);
  const securing = securingHold(records);
  const isOutgrown = ({ amount }: Hold): boolean =>
    amount < charge.amount && active.some((hold) => coversPrice(charge, hold));
  const replaced = active.filter((hold) => (securing ? hold !== securing : isOutgrown(hold)));
  if (replaced.length > 0) return replaced.map(release);
  // Its capture falls due before its trust ends, and must not find it already released.
  if (securing)
    return [at(shifted(trustedUntil(securing), CAPTURE_WINDOW_MS), now, release(securing))];
  const expiries = active.filter(isAnswered).map((hold) => releaseWhenStale(hold, now));
  if (order.state !== 'authorised') return expiries;
  return [...expiries, ...planHoldAhead(records, now, retry)];
}

function planCollection(records: ChargeRecords, amount: number, now: Date, retry: boolean): Step[] {
  const { charge, holds } = records;
  const active = holds.filter(isActive);
  if (holds.some(({ state, wanted }) => state === 'held' && wanted === 'capture')) {
    return active.map(release);
  }
  const usable = active.findLast(({ state }) => state === 'held');
  if (usable) {
    const capture: Step = { do: 'capture', hold: usable, amount: Math.min(amount, usable.amount) };
    const waitsForOperator = charge.disputed && usable.purpose !== 'debt';
    return [
      waitsForOperator ? at(shifted(trustedUntil(usable), -NEAR_LAPSE_MS), now, capture) : capture,
    ];
  }
  const payDebt: Step = { do: 'hold', purpose: 'debt', amount };
  const underWay = active.at(-1);
  if (underWay) {
    if (underWay.state !== 'challenged') return [];
    return retry ? [release(underWay), payDebt] : [releaseWhenStale(underWay, now)];
  }
  if (holds.some(({ purpose }) => purpose === 'fresh')) return retry ? [payDebt] : [];
  return charge.disputed ? [] : [{ do: 'hold', purpose: 'fresh', amount }];
}

function planRefund({ charge, holds, refunds }: ChargeRecords, due: number): Step[] {
  const blocked =
    refunds.some(({ state }) => state === 'failed') ||
    holds.some(({ chargebacks }) => chargebacks.some(({ state }) => state === 'open'));
  const keptOn = (hold: Hold): number => {
    const own = refunds.filter(({ holdId, state }) => holdId === hold.id && state !== 'replaced');
    return hold.captureAmount - takenBack(hold) - total(own, ({ amount }) => amount);
  };
  const captured = holds.filter(({ state }) => state === 'captured');
  const excess = total(captured, keptOn) - due - charge.unexpectedAmount;
  const hold = captured.findLast((each) => keptOn(each) > 0);
  if (blocked || excess <= 0 || !hold) return [];
  return [{ do: 'refund', hold, amount: Math.min(excess, keptOn(hold)) }];
}

/**
 * The next steps that bring the provider in line with what the charge should come to. It is asked
 * again after they are taken, until only waiting is left. `retry` is a person asking to try now.
 */
export function planCharge(all: ChargeRecords, now: Date, retry: boolean): Step[] {
  const { dueAmount: due, changeId } = all.charge;
  const trials = all.holds.filter((hold) => isOnTrial(hold) && isActive(hold));
  const unwanted = due === null && changeId ? trials.slice(0, -1) : trials;
  if (unwanted.length > 0) return unwanted.map(release);
  const records = withoutTrials(all);
  if (due === null) {
    const expiries = trials.filter(isAnswered).map((hold) => releaseWhenStale(hold, now));
    return [...expiries, ...planUndecided(records, now, retry)];
  }
  const shortfall = due - capturedTotal(records);
  if (shortfall > 0) return planCollection(records, shortfall, now, retry);
  return [...records.holds.filter(isActive).map(release), ...planRefund(records, due)];
}
