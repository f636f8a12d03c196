import {
  PAYOUT_DELAY_MS,
  shifted,
  type ChargeState,
  type PaymentOutcome,
  type PaymentStatus,
} from '@tendnest/shared';
import { keptOf, paidOn } from '../session-account/price.rules';
import { accountOf } from '../session-account/session-account.rules';
import type { ChargeFacts, LiveCharge, OfSession } from '../session-account/session-account.sql';
import {
  capturedTotal,
  securingHold,
  takenBack,
  total,
  triesAhead,
  withoutTrials,
  type ChargeRecords,
} from './charge-plan.rules';
import type { Charge } from './charge.entity';
import { APPROVAL_WAIT_MS, isOpen } from './hold.rules';
import type { Hold } from './hold.entity';

export const UNANSWERED_CHALLENGE = "Your bank asked for your approval and didn't get it in time.";

/** Whether a try at holding has failed, or can't go on without the payer. */
function needsPayer(hold: Hold): boolean {
  if (hold.state === 'captured') return false;
  return !isOpen(hold) || hold.state === 'challenged' || hold.wanted === 'release';
}

function isChallenged({ purpose, state, wanted }: Hold): boolean {
  return purpose !== 'confirmation' && state === 'challenged' && wanted === 'hold';
}

function statusOf(
  records: ChargeRecords,
  sums: Pick<Charge, 'capturedAmount' | 'refundedAmount' | 'owedAmount'>
): PaymentStatus {
  const { charge, order, holds } = records;
  if (sums.owedAmount > 0) return 'failed';
  if (sums.capturedAmount > 0) {
    return sums.refundedAmount === sums.capturedAmount ? 'refunded' : 'captured';
  }
  if (charge.dueAmount === 0) return 'voided';
  if (charge.dueAmount !== null)
    return charge.disputed && !holds.some(isOpen) ? 'scheduled' : 'authorised';
  if (order.state !== 'authorised') {
    return order.state === 'failed' && holds.length > 0 ? 'failed' : 'scheduled';
  }
  if (triesAhead(records).some(needsPayer)) return 'failed';
  const isHeld = holds.some(({ state, wanted }) => state === 'held' && wanted === 'hold');
  return isHeld ? 'authorised' : 'scheduled';
}

/** The charge's columns that follow from its holds and refunds. */
export function derivedColumns(all: ChargeRecords, now: Date): Partial<Charge> {
  const records = withoutTrials(all);
  const { charge, order, holds, refunds } = records;
  const due = charge.dueAmount;
  const capturedAmount = capturedTotal(records);
  const returned =
    total(holds, takenBack) +
    total(refunds, ({ state, amount }) => (state === 'done' ? amount : 0));
  const refundedAmount = Math.min(returned, capturedAmount);
  const freshCharge = holds.findLast(({ purpose }) => purpose === 'fresh');
  const freshChargeFailed = freshCharge !== undefined && needsPayer(freshCharge);
  // A dispute pauses a debt, as it does any other payment.
  const owedAmount =
    freshChargeFailed && !charge.disputed ? Math.max(0, (due ?? 0) - capturedAmount) : 0;
  const sums = { capturedAmount, refundedAmount, owedAmount };
  const chargebackOpen = holds.some((hold) =>
    hold.chargebacks.some(({ state }) => state === 'open')
  );
  const payoutDueAt =
    charge.payoutDueAt ??
    (capturedAmount > 0 && due !== null
      ? shifted(now > charge.endsAt ? now : charge.endsAt, PAYOUT_DELAY_MS)
      : null);
  const excess = Math.max(0, capturedAmount - refundedAmount - (due ?? 0));
  const heldBack = charge.disputed || chargebackOpen || excess > 0;
  const status = statusOf(records, sums);
  return {
    ...sums,
    status,
    awaitsApproval: status === 'failed' && holds.some(isChallenged),
    secured: order.state === 'authorised' && due !== 0 && securingHold(records) !== undefined,
    unexpectedAmount: Math.min(charge.unexpectedAmount, excess),
    lostAmount: returned - refundedAmount,
    chargedBackAmount: total(holds, (hold) => takenBack(hold) - hold.refundedElsewhere),
    refundFailed: refunds.some(({ state }) => state === 'failed'),
    chargebackOpen,
    payoutDueAt,
    matured: charge.matured || (payoutDueAt !== null && now >= payoutDueAt && !heldBack),
  };
}

/** The one status of a session's charges. */
export function statusOfAll(charges: ChargeFacts[]): PaymentStatus {
  const pressing: PaymentStatus[] = ['failed', 'captured', 'authorised', 'refunded', 'scheduled'];
  return pressing.find((each) => charges.some(({ status }) => status === each)) ?? 'voided';
}

/** The state of one charge, or of all a session's together. */
export function stateOf(...charges: OfSession<LiveCharge>): ChargeState {
  const account = accountOf([...charges, ...(charges[0].tabs ?? [])]);
  return {
    status: statusOfAll(charges),
    secured: charges[0].secured,
    amount: total(charges, ({ amount }) => amount),
    capturedAmount: total(charges, ({ capturedAmount }) => capturedAmount),
    refundedAmount: total(charges, ({ refundedAmount }) => refundedAmount),
    owedAmount: total(charges, ({ owedAmount }) => owedAmount),
    refundableAmount: total(charges, (charge) =>
      charge.chargebackOpen || charge.dueAmount === null ? 0 : keptOf(charge)
    ),
    refundFailed: charges.some((charge) => charge.refundFailed && paidOn(charge) > keptOf(charge)),
    frozen: charges.some(({ disputed, chargebackOpen }) => disputed || chargebackOpen),
    payoutDueAt: charges.findLast(({ payoutDueAt }) => payoutDueAt)?.payoutDueAt ?? null,
    account,
  };
}

export function outcome(
  status: PaymentOutcome['status'],
  details: Partial<PaymentOutcome> = {}
): PaymentOutcome {
  return { status, reason: null, challengeUrl: null, ...details };
}

/** How a try that the payer has to see through stands. */
export function outcomeOfTry(hold: Hold): PaymentOutcome {
  if (!needsPayer(hold)) return outcome('unknown');
  if (hold.state === 'challenged' && hold.wanted === 'hold') {
    return outcome('challenge', { challengeUrl: hold.challengeUrl, cardId: hold.cardId });
  }
  return outcome('failed', { reason: hold.reason ?? UNANSWERED_CHALLENGE });
}

/** Its time ran out, as against its payer giving it, refusing it or trying again. */
export function hasDebtApprovalLapsed(records: ChargeRecords, now: Date): boolean {
  const latest = withoutTrials(records).holds.at(-1);
  if (!latest || records.charge.owedAmount === 0) return false;
  const isOverdue = now >= shifted(latest.createdAt, APPROVAL_WAIT_MS);
  return isOverdue && outcomeOfTry(latest).status === 'failed';
}
