import { z } from 'zod';
import { HOUR_MS, moneyField, withFallback } from '../basics';
import { idField, instantField, type SocketEvent } from '../contract';
import { sessionAccountSchema } from './session-account';

/** A card hold can lapse within five days, so a later session is held only this long before it. */
export const HOLD_AHEAD_MS = 48 * HOUR_MS;
/** A session that has no hold this long before it is cancelled. */
export const SECURE_AHEAD_MS = 24 * HOUR_MS;
/** Earnings wait this long, in case of a dispute. */
export const PAYOUT_DELAY_MS = 48 * HOUR_MS;

/** Of sessions in order of their start, those that confirming holds at once. */
export function heldAtConfirmation<Session extends { start: Date }>(
  sessions: Session[],
  now: Date
): Session[] {
  return sessions.filter(
    ({ start }, index) => index === 0 || start.getTime() - now.getTime() <= HOLD_AHEAD_MS
  );
}

export const paymentStatusField = z.enum([
  'scheduled',
  'authorised',
  'captured',
  'refunded',
  'failed',
  'voided',
]);
export type PaymentStatus = z.output<typeof paymentStatusField>;

export const paymentOutcomeSchema = z.object({
  status: z.enum(['none', 'authorised', 'failed', 'challenge', 'unknown']),
  reason: z.string().nullable(),
  challengeUrl: z.string().nullable(),
  /** The card that waits for approval. Paying with it again changes nothing. */
  cardId: idField.nullish(),
  /** Where the bank wants each of several holds approved. */
  approvals: z.object({ given: z.int(), needed: z.int() }).optional(),
});
export type PaymentOutcome = z.output<typeof paymentOutcomeSchema>;

export const chargeStateSchema = z.object({
  status: paymentStatusField,
  secured: z.boolean(),
  amount: moneyField,
  capturedAmount: moneyField,
  refundedAmount: moneyField,
  owedAmount: moneyField,
  /** What an operator could still refund. */
  refundableAmount: moneyField,
  /** The provider refused a refund that is still owed. */
  refundFailed: z.boolean(),
  frozen: z.boolean(),
  payoutDueAt: instantField.nullable(),
  account: sessionAccountSchema,
});
export type ChargeState = z.output<typeof chargeStateSchema>;

export const paymentTimelineNames = withFallback(
  {
    held: 'Held on card',
    declined: 'Card declined',
    challenged: 'Bank asked for approval',
    approval_ended: 'Not approved',
    released: 'Hold released',
    release_failed: 'Hold stays until the bank ends it',
    lapsed: 'Hold ended by the bank',
    capture_failed: 'Charge failed',
    captured: 'Charged',
    owed: 'Not collected',
    written_off: 'Written off',
    refund_requested: 'Refund requested',
    refunded: 'Refunded',
    refund_failed: 'Refund failed',
    frozen: 'Paused for a dispute',
    unfrozen: 'Dispute closed',
    chargeback_opened: 'Chargeback opened at the bank',
    chargeback_won: 'Chargeback closed, charge stands',
    chargeback_lost: 'Returned by the bank',
  },
  'Payment updated'
);
export type PaymentTimelineKind = keyof typeof paymentTimelineNames;

const timelineEntrySchema = z.object({
  id: idField,
  kind: z.enum(Object.keys(paymentTimelineNames) as PaymentTimelineKind[]),
  at: instantField,
  amount: moneyField.nullable(),
  /** The card, or the bank's reason. */
  note: z.string().nullable(),
});

export const chargeStatementSchema = chargeStateSchema.extend({
  reference: idField,
  number: z.string(),
  fee: moneyField,
  caregiverAmount: moneyField,
  timeline: z.array(timelineEntrySchema),
  /** The care is at position 0, and each payment of extras after it. The other figures sum these. */
  charges: z.array(
    chargeStateSchema.pick({ refundableAmount: true, account: true }).extend({ position: z.int() })
  ),
});
export type ChargeStatement = z.output<typeof chargeStatementSchema>;

/** Cards, payments or earnings have changed, so the phone should read them again. */
export const moneyUpdateEvent = {
  name: 'money:update',
  payload: z.object({}),
} satisfies SocketEvent;
