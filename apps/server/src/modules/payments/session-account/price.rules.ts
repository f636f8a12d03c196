import {
  amountForMinutes,
  shareOf,
  splitFee,
  type PriceItemKind,
  type ReductionReason,
  type SettledInCents,
} from '@tendnest/shared';
import { total } from '../charges/charge-plan.rules';
import type { ChargeFacts, PriceFacts } from './session-account.sql';

/** One thing that a charge is for. */
export interface PriceItem {
  kind: PriceItemKind;
  amount: number;
  bearsFee: boolean;
  minutes?: number;
  hourlyRate?: number;
}

export interface Reduction {
  reason: ReductionReason;
  amount: number;
}

/** What a charge comes to, with the reason for any part of its full amount that is left out. */
export interface Price {
  amount: number;
  reason: ReductionReason;
}

type Decision = Pick<ChargeFacts, 'dueAmount' | 'reductions'>;

export const sumOf = (parts: { amount: number }[]): number => total(parts, ({ amount }) => amount);

const isSomething = ({ amount }: Reduction): boolean => amount !== 0;

export function careItem(hourlyRate: number, minutes: number): PriceItem {
  const amount = amountForMinutes(hourlyRate, minutes);
  return { kind: 'care', amount, bearsFee: true, minutes, hourlyRate };
}

export function paidOn({ capturedAmount, refundedAmount }: PriceFacts): number {
  return capturedAmount - refundedAmount;
}

/** What is asked of the payer, or will be, and has not been captured. */
export function uncollectedOn(charge: ChargeFacts): number {
  return Math.max(0, askedFor(charge) - charge.capturedAmount);
}

/** The part of what was paid that is not owed back. */
export function keptOf(charge: PriceFacts): number {
  return Math.min(askedFor(charge), paidOn(charge));
}

export function totalOf(charge: ChargeFacts): number {
  return keptOf(charge) + uncollectedOn(charge);
}

function askedFor({ amount, dueAmount, reductions }: PriceFacts): number {
  return dueAmount ?? amount - sumOf(reductions);
}

/** Divides part of a charge at the charge's own rate. Its items share any reduction evenly. */
export function sharesOf(charge: PriceFacts, part: number): ReturnType<typeof splitFee> {
  const bearingFee = sumOf(charge.items.filter(({ bearsFee }) => bearsFee));
  const { fee } = splitFee(shareOf(part, bearingFee, charge.amount), charge.feePercent);
  return { fee, caregiverAmount: part - fee };
}

/** What was paid and kept of these charges, by what it was for and by who gets it. */
export function settledOf(charges: (PriceFacts & { count?: number })[]): SettledInCents {
  const sums = { total: 0, care: 0, expenses: 0, tips: 0, fee: 0, caregiverAmount: 0 };
  for (const charge of charges) {
    const { count = 1 } = charge;
    const kept = keptOf(charge);
    const free = charge.items.filter(({ bearsFee }) => !bearsFee);
    const care = shareOf(kept, charge.amount - sumOf(free), charge.amount);
    const tipped = sumOf(free.filter(({ kind }) => kind === 'tip'));
    const tips = tipped && shareOf(kept - care, tipped, sumOf(free));
    const { fee, caregiverAmount } = sharesOf(charge, kept);
    sums.total += count * kept;
    sums.care += count * care;
    sums.expenses += count * (kept - care - tips);
    sums.tips += count * tips;
    sums.fee += count * fee;
    sums.caregiverAmount += count * caregiverAmount;
  }
  return sums;
}

/** Takes an amount from each in turn, as far as it has room. */
export function spread<Each>(
  amount: number,
  over: Each[],
  roomIn: (each: Each) => number
): [Each, number][] {
  return over.map((each, index) => {
    const left = Math.max(0, amount - total(over.slice(0, index), roomIn));
    return [each, Math.min(left, roomIn(each))];
  });
}

/** The payee's share of what these charges have still to capture, which is not yet in the ledger. */
export function shareToCollect(charges: (ChargeFacts & { count?: number })[]): number {
  return total(
    charges,
    (like) => (like.count ?? 1) * sharesOf(like, uncollectedOn(like)).caregiverAmount
  );
}

/** Those that we made, then whatever more went back through the bank or at the provider. */
export function allReductions(charge: ChargeFacts): Reduction[] {
  const { reductions, chargedBackAmount } = charge;
  const unasked = charge.amount - sumOf(reductions) - totalOf(charge);
  const listed = sumOf(reductions.filter(({ reason }) => reason === 'chargeback'));
  const byBank = Math.max(0, Math.min(unasked, chargedBackAmount - listed));
  const outside: Reduction[] = [
    { reason: 'refund', amount: unasked - byBank },
    { reason: 'chargeback', amount: byBank },
  ];
  return [...reductions, ...outside.filter(isSomething)];
}

/** The reductions of an undecided charge at this price. */
export function reductionsTo(charge: ChargeFacts, { amount, reason }: Price): Reduction[] {
  return [{ reason, amount: Math.max(0, charge.amount - amount) }].filter(isSomething);
}

/** The columns of a charge once it is decided at this price, or else in full. */
export function decidedAt(charge: ChargeFacts, price?: Price): Decision {
  const reductions = price ? reductionsTo(charge, price) : [];
  return { dueAmount: charge.amount - sumOf(reductions), reductions };
}

/** The columns of a charge once this much more, or all that is left, is taken off it for good. */
export function reducedBy(
  charge: ChargeFacts,
  reason: ReductionReason,
  wanted = Infinity
): Decision {
  const amount = Math.min(wanted, totalOf(charge));
  return {
    dueAmount: totalOf(charge) - amount,
    reductions: [...allReductions(charge), { reason, amount }].filter(isSomething),
  };
}

/** The columns of a charge once this much of its latest reductions is due after all. */
export function raisedBy(charge: ChargeFacts, amount: number): Decision {
  const remaining = sumOf(charge.reductions) - amount;
  const reductions = charge.reductions.map((reduction, index) => {
    const room = Math.max(0, remaining - sumOf(charge.reductions.slice(0, index)));
    return { ...reduction, amount: Math.min(reduction.amount, room) };
  });
  return { dueAmount: askedFor(charge) + amount, reductions: reductions.filter(isSomething) };
}
