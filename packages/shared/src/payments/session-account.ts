import { z } from 'zod';
import type { MemberSide } from '../accounts';
import { moneyField, signedMoneyField, UNKNOWN_STATUS, withFallback } from '../basics';
import { durationText, type Tone } from '../display';

export const priceItemNames = withFallback(
  {
    care: 'Care',
    time: 'Extra time',
    expense: 'Expense',
    tip: 'Tip',
  },
  'Extra'
);
export type PriceItemKind = keyof typeof priceItemNames;

const reductionNames = {
  not_booked: 'Not booked',
  cancelled: 'Cancelled',
  cancelled_late: 'Cancelled late, so half is charged',
  missed: 'No check-in',
  late_arrival: 'Late arrival',
  dispute: 'Taken off after a dispute',
  refund: 'Refund',
  chargeback: 'Reversed by the bank',
  written_off: 'Never collected',
} as const;
export type ReductionReason = keyof typeof reductionNames;

const lineNames = withFallback({ ...priceItemNames, ...reductionNames }, 'Adjustment');

/** From the most pressing. A session with several charges is at the first stage that one is at. */
export const accountStages = withFallback(
  {
    paused: { label: 'Paused', tone: 'warning' },
    owed: { label: 'Payment failed', tone: 'error' },
    declined: { label: 'Payment failed', tone: 'error' },
    needs_approval: { label: 'Needs approval', tone: 'warning' },
    refund_failed: { label: 'Refund delayed', tone: 'error' },
    overcharged: { label: 'Being checked', tone: 'warning' },
    refunding: { label: 'Refund on its way', tone: 'violet' },
    collecting: { label: 'Being charged', tone: 'info' },
    awaiting_check_in: { label: 'Not charged', tone: 'neutral' },
    not_held: { label: 'Not held yet', tone: 'neutral' },
    held: { label: 'Authorised', tone: 'info' },
    partly_refunded: { label: 'Partly refunded', tone: 'violet' },
    paid: { label: 'Paid', tone: 'success' },
    charged_back: { label: 'Returned by the bank', tone: 'violet' },
    refunded: { label: 'Refunded', tone: 'violet' },
    written_off: { label: 'Written off', tone: 'neutral' },
    not_charged: { label: 'Not charged', tone: 'neutral' },
  } satisfies Record<string, { label: string; tone: Tone }>,
  UNKNOWN_STATUS
);
export type AccountStage = keyof typeof accountStages;
export const ACCOUNT_STAGES = Object.keys(accountStages) as AccountStage[];

const accountLineSchema = z.object({
  kind: z.enum(Object.keys(lineNames) as (keyof typeof lineNames)[]),
  /** Below zero for what is taken off. */
  amount: signedMoneyField,
  minutes: z.int().optional(),
  hourlyRate: moneyField.optional(),
});

/** What a session comes to, and why. Every screen and mail shows these figures and no others. */
export const sessionAccountSchema = z.object({
  stage: z.enum(ACCOUNT_STAGES),
  /** They add up to `total`. */
  lines: z.array(accountLineSchema),
  /** What the family ends up paying, as things stand: `fee` and `caregiverAmount` together. */
  total: moneyField,
  /** What has left the card and not gone back. */
  paid: moneyField,
  /** The part of `paid` that has still to go back. */
  refundDue: moneyField,
  /** Where only some of `total` could not be collected, such as a tip, that part. */
  unpaidPart: moneyField.optional(),
  /** The part of `total` that was agreed during a session still under way. It has no hold. */
  unchargedExtras: moneyField.optional(),
  feePercent: z.int(),
  fee: moneyField,
  caregiverAmount: moneyField,
});
export type SessionAccount = z.input<typeof sessionAccountSchema>;
export type SessionAccountInCents = z.output<typeof sessionAccountSchema>;

/** What was paid and not given back. Both the first three parts and the last two add up to `total`. */
export const settledSchema = z.object({
  total: moneyField,
  /** With extra time and late cancellations. */
  care: moneyField,
  expenses: moneyField,
  tips: moneyField,
  fee: moneyField,
  caregiverAmount: moneyField,
});
export type SettledInCents = z.output<typeof settledSchema>;

type MoneyWriter = (amount: string) => string;

/** "Care, 3 h at $20.00/h", or "Late arrival, 45 min". */
export function accountLineText(
  { kind, minutes, hourlyRate }: SessionAccount['lines'][number],
  money: MoneyWriter
): string {
  const length = minutes ? `, ${durationText(minutes)}` : '';
  return `${lineNames[kind]}${length}${hourlyRate ? ` at ${money(hourlyRate)}/h` : ''}`;
}

/** "10%", or what it is a share of where some lines bear no fee. */
export function feeRateText({ feePercent, lines }: SessionAccount): string {
  const isPartial = lines.some(({ kind }) => kind === 'expense' || kind === 'tip');
  return `${feePercent}%${isPartial ? ' of care' : ''}`;
}

export const DEBT_STOPS_BOOKING = 'You can book again once nothing is left to pay.';

const PART_LABELS: Partial<Record<AccountStage, string>> = {
  owed: 'Partly unpaid',
  needs_approval: 'Part needs approval',
};

/** The stage in words. One that concerns only a part of the total says so. */
export function accountStatus({ stage, unpaidPart }: SessionAccount): {
  label: string;
  tone: Tone;
} {
  const { label, tone } = accountStages[stage];
  return { label: (unpaidPart && PART_LABELS[stage]) ?? label, tone };
}

export function receiptTotalText({ total, paid }: SessionAccount): string {
  return Number(paid) > 0 && paid === total ? 'Total paid' : 'Total';
}

/** Explains an account that has left the usual path from hold to payment. */
export function accountNote(
  { stage, refundDue, paid, unpaidPart, unchargedExtras }: SessionAccount,
  side: MemberSide,
  money: MoneyWriter
): string | undefined {
  const forEach = (client: string, caregiver: string): string => ({ client, caregiver })[side];
  const thisPayment = `${unpaidPart ? `${money(unpaidPart)} of ` : ''}this payment`;
  switch (stage) {
    case 'paused':
      return Number(paid) > 0
        ? `This payment is paused until the dispute is decided.${unpaidPart ? ` ${money(unpaidPart)} of it hasn't been collected.` : ''}`
        : 'Nothing has been collected, and nothing is due until the dispute is decided.';
    case 'owed':
      return forEach(
        `We couldn't take ${thisPayment} from your card.`,
        `We couldn't take ${thisPayment} from the family's card. We've asked them to settle it.`
      );
    case 'needs_approval':
      return forEach(
        `Your bank needs you to approve ${thisPayment}.`,
        `The family's bank needs them to approve ${thisPayment}. We've asked them to.`
      );
    case 'refund_failed':
      return forEach(
        `We couldn't return ${money(refundDue)} to your card. We still owe it to you, and will send it again.`,
        `${money(refundDue)} is owed back to the family, and the refund hasn't gone through yet.`
      );
    case 'overcharged':
      return `${forEach('Your', "The family's")} card was charged ${money(refundDue)} more than this. We're looking into it.`;
    case 'refunding':
      return `We're returning ${money(refundDue)} to ${forEach('your card', 'the family')}.`;
    case 'awaiting_check_in':
      return 'Nothing is charged without a check-in, and then only from that time.';
    case 'charged_back':
      return forEach(
        'Your bank returned this payment to you.',
        "The family's bank took this payment back."
      );
    case 'written_off':
      return forEach(
        'We no longer ask you for this payment.',
        "We couldn't collect this from the family, and have stopped trying. Please contact support."
      );
    case 'held':
      return (
        unchargedExtras &&
        `The care is held on ${forEach('your', "the family's")} card. It is charged at check-out, and so is ${money(unchargedExtras)} of extras.`
      );
    default:
      return unchargedExtras && `${money(unchargedExtras)} of extras is charged at check-out.`;
  }
}
