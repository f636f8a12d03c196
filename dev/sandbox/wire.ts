import { z } from 'zod';
import type { Dated, Dispute, Method, Payment, Transfer } from './books';
import { TEST_CARDS } from './test-cards';

export const id = z.string().regex(/^[\w-]{1,64}$/);
export const amount = z.int().min(0);

// Hyperswitch rejects a payment with a field that it doesn't know.
export const requests = {
  customer: z.object({
    customer_id: id,
    name: z.string().max(255).optional(),
    email: z.email().optional(),
  }),
  payment: z.strictObject({
    payment_id: id,
    amount,
    currency: z.string().length(3),
    customer_id: id,
    profile_id: z.string().optional(),
    customer: z.object({ id, email: z.email().optional() }).optional(),
    confirm: z.boolean().optional(),
    off_session: z.boolean().optional(),
    capture_method: z.literal('manual').optional(),
    recurring_details: z
      .strictObject({ type: z.literal('payment_method_id'), data: id })
      .optional(),
    merchant_order_reference_id: z.string().optional(),
    payment_link: z.boolean().optional(),
    session_expiry: z.int().min(60).max(7_890_000).optional(),
    allowed_payment_method_types: z.array(z.enum(['credit', 'debit'])).optional(),
    setup_future_usage: z.literal('off_session').optional(),
    authentication_type: z.enum(['three_ds', 'no_three_ds']).optional(),
    return_url: z.url().optional(),
  }),
  capture: z.object({ amount_to_capture: amount }),
  cancel: z.object({ cancellation_reason: z.string().optional() }),
  refund: z.strictObject({ refund_id: id, payment_id: id, amount: amount.min(1) }),
};
export type Requested<Name extends keyof typeof requests> = z.output<(typeof requests)[Name]>;

export function createdOnWire({ createdAt }: Dated): Date | null {
  return createdAt === undefined ? null : new Date(createdAt);
}

export function progressOf({ amount, status, failure }: Transfer): object {
  return {
    amount,
    status,
    error_code: failure?.code ?? null,
    error_message: failure?.message ?? null,
  };
}

export function refundOnWire(refund: Transfer, { id, currency }: Payment): object {
  return {
    refund_id: refund.id,
    payment_id: id,
    currency,
    created_at: createdOnWire(refund),
    ...progressOf(refund),
  };
}

export function disputeOnWire(dispute: Dispute, { id }: Payment): object {
  return {
    dispute_id: dispute.id,
    payment_id: id,
    amount: String(dispute.amount),
    dispute_stage: dispute.stage,
    dispute_status: dispute.status,
  };
}

/** Hyperswitch never says that a hold has expired. */
export function shownStatus({ status, shownAs = 'requires_capture' }: Payment): string {
  return status === 'expired' ? shownAs : status;
}

export function paymentOnWire(payment: Payment, sandboxUrl: string): object {
  const { id, refunds, disputes } = payment;
  const status = shownStatus(payment);
  const link = `${sandboxUrl}/${payment.amount === 0 ? 'card' : 'challenge'}/${id}`;
  const challenge = { type: 'redirect_to_url', redirect_to_url: `${sandboxUrl}/challenge/${id}` };
  return {
    payment_id: id,
    ...progressOf(payment),
    status,
    currency: payment.currency,
    customer_id: payment.customerId,
    merchant_order_reference_id: payment.reference ?? null,
    created: createdOnWire(payment),
    cancellation_reason: payment.cancellationReason ?? null,
    amount_capturable: status === 'requires_capture' ? payment.amount : 0,
    // Some connectors give no figure for a partial capture.
    amount_received: status === 'succeeded' ? payment.captured : null,
    capture_before: null,
    payment_method_id: payment.methodId ?? null,
    payment_link: payment.page ? { link, payment_link_id: id } : null,
    next_action: status === 'requires_customer_action' ? challenge : null,
    refunds: refunds.length > 0 ? refunds.map((refund) => refundOnWire(refund, payment)) : null,
    disputes:
      disputes.length > 0 ? disputes.map((dispute) => disputeOnWire(dispute, payment)) : null,
  };
}

export function methodOnWire({ id, card }: Method): object {
  return {
    payment_method_id: id,
    payment_method: card ? 'card' : 'bank_transfer',
    card: card && {
      card_network: TEST_CARDS[card.kind].brand,
      last4_digits: TEST_CARDS[card.kind].number.slice(-4),
      expiry_month: card.month,
      expiry_year: card.year,
    },
  };
}
