import {
  ACCOUNT_STAGES,
  shareOf,
  type AccountStage,
  type SessionAccountInCents,
} from '@tendnest/shared';
import { total } from '../charges/charge-plan.rules';
import { allReductions, keptOf, paidOn, sharesOf, totalOf, uncollectedOn } from './price.rules';
import type { ChargeFacts } from './session-account.sql';

function stageOfCaptured(charge: ChargeFacts): AccountStage {
  if (paidOn(charge) > keptOf(charge)) {
    if (charge.refundFailed) return 'refund_failed';
    return charge.unexpectedAmount > 0 ? 'overcharged' : 'refunding';
  }
  if (charge.refundedAmount === 0) return 'paid';
  if (paidOn(charge) > 0) return 'partly_refunded';
  return charge.chargedBackAmount > 0 ? 'charged_back' : 'refunded';
}

function stageOfUndecided(charge: ChargeFacts): AccountStage {
  if (totalOf(charge) === 0) return 'awaiting_check_in';
  if (charge.status === 'failed') return charge.awaitsApproval ? 'needs_approval' : 'declined';
  return charge.status === 'authorised' ? 'held' : 'not_held';
}

function stageOf(charge: ChargeFacts): AccountStage {
  if (charge.disputed || charge.chargebackOpen) return 'paused';
  if (charge.owedAmount > 0) return charge.awaitsApproval ? 'needs_approval' : 'owed';
  if (charge.capturedAmount > 0) return stageOfCaptured(charge);
  if (charge.dueAmount === null) return stageOfUndecided(charge);
  if (charge.dueAmount > 0) return 'collecting';
  return charge.reductions.at(-1)?.reason === 'written_off' ? 'written_off' : 'not_charged';
}

/** A dispute pauses a debt, which is then owed by nobody and still unpaid. */
function unpaidOn(charge: ChargeFacts): number {
  return charge.disputed && charge.dueAmount !== null ? uncollectedOn(charge) : charge.owedAmount;
}

function linesOf(charge: ChargeFacts): SessionAccountInCents['lines'] {
  const bookedMinutes = total(charge.items, ({ minutes = 0 }) => minutes);
  return [
    ...charge.items,
    ...allReductions(charge).map(({ reason, amount }) => ({
      kind: reason,
      amount: -amount,
      ...(reason === 'late_arrival' && { minutes: shareOf(bookedMinutes, amount, charge.amount) }),
    })),
  ];
}

/** The one account of a session's money, from its charges in the order they were made. */
export function accountOf(charges: ChargeFacts[]): SessionAccountInCents {
  // Of the further charges only a tab is undecided, and it has no stage until it is charged.
  const tab = charges.slice(1).find(({ dueAmount }) => dueAmount === null);
  const stages = charges.filter((charge) => charge !== tab).map(stageOf);
  const shares = charges.map((charge) => sharesOf(charge, totalOf(charge)));
  const sum = total(charges, totalOf);
  const unpaid = total(charges, unpaidOn);
  return {
    stage: ACCOUNT_STAGES.find((stage) => stages.includes(stage)) ?? 'not_charged',
    lines: charges.flatMap(linesOf),
    total: sum,
    paid: total(charges, paidOn),
    refundDue: total(charges, paidOn) - total(charges, keptOf),
    ...(unpaid > 0 && unpaid < sum && { unpaidPart: unpaid }),
    ...(tab && { unchargedExtras: tab.amount }),
    feePercent: charges[0]?.feePercent ?? 0,
    fee: total(shares, ({ fee }) => fee),
    caregiverAmount: total(shares, ({ caregiverAmount }) => caregiverAmount),
  };
}
