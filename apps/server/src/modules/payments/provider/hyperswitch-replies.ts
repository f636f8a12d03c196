import { z } from 'zod';
import type {
  Chargeback,
  ProviderCard,
  ProviderPayment,
  ProviderRefund,
  ProviderTransfer,
} from './payment-provider';
import { fromProviderId } from './provider-id';

const text = z.string().nullish();

// A status that is not listed, such as "processing" or "review", counts as still waiting.
const PAYMENT_STATES: Record<string, ProviderPayment['state']> = {
  requires_payment_method: 'unconfirmed',
  requires_confirmation: 'unconfirmed',
  requires_customer_action: 'challenged',
  requires_capture: 'held',
  succeeded: 'captured',
  partially_captured: 'captured',
  partially_captured_and_capturable: 'captured',
  failed: 'failed',
  cancelled: 'ended',
  cancelled_post_capture: 'ended',
  expired: 'ended',
};

const CHARGEBACK_STAGES = [
  'pre_dispute',
  'dispute',
  'pre_arbitration',
  'arbitration',
  'dispute_reversal',
];

const CHARGEBACK_STATES: Record<string, Chargeback['state']> = {
  dispute_won: 'won',
  dispute_cancelled: 'won',
  dispute_lost: 'lost',
  dispute_accepted: 'lost',
  dispute_expired: 'lost',
};

const TRANSFER_STATES: Record<string, ProviderTransfer['state']> = {
  succeeded: 'done',
  failed: 'failed',
};

// Each processor words its declines differently, and few of those words suit a card's owner.
const DECLINE_REASONS: [RegExp, string][] = [
  [/insufficient|not.enough/i, "There isn't enough money on this card."],
  [/expired.card|card.(has.)?expired/i, 'This card has expired.'],
  [/cv[cv]|security.code/i, "The card's security code was wrong."],
  [/authenticat|3d.?s/i, "Your bank couldn't confirm that it was you."],
];

const APPROVAL_WANTED = /authentication.?(is.)?required|requires.authentication|soft.?decline/i;

function declineReason(providerWords: string): string {
  const known = DECLINE_REASONS.find(([pattern]) => pattern.test(providerWords));
  return known?.[1] ?? 'Your bank declined this card.';
}

const refundEntry = z.object({
  refund_id: z.string(),
  amount: z.int(),
  status: z.string(),
  created_at: z.coerce.date().nullish(),
});

function ownRefunds(entries: z.output<typeof refundEntry>[]): ProviderRefund[] {
  return entries
    .toSorted((a, b) => Number(a.created_at) - Number(b.created_at))
    .flatMap(({ refund_id: providerId, amount, status }) => {
      const id = fromProviderId(providerId)?.rowId;
      return id ? { id, amount, failed: status === 'failed' } : [];
    });
}

export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export const paymentReply = z
  .object({
    status: z.string(),
    amount: z.int(),
    created: z.coerce.date().nullish(),
    cancellation_reason: text,
    amount_received: z.int().nullish(),
    payment_link: z.object({ link: z.string() }).nullish(),
    error_code: text,
    error_message: text,
    payment_method_id: text,
    next_action: z.object({ redirect_to_url: text }).nullish(),
    refunds: z.array(refundEntry).nullish(),
    disputes: z
      .array(
        z.object({
          dispute_id: z.string(),
          amount: z.coerce.number().int(),
          dispute_stage: z.string(),
          dispute_status: z.string(),
        })
      )
      .nullish(),
  })
  .transform((reply): ProviderPayment => ({
    state: PAYMENT_STATES[reply.status] ?? 'waiting',
    providerStatus: reply.status,
    detail: `The provider reports "${reply.status}". ${reply.error_message ?? ''}`.trim(),
    amount: reply.amount,
    capturedAmount: reply.amount_received || (reply.status === 'succeeded' ? reply.amount : 0),
    keepsRest: reply.status === 'partially_captured_and_capturable',
    refunds: ownRefunds(reply.refunds ?? []),
    refundedElsewhere: (reply.refunds ?? [])
      .filter((refund) => refund.status === 'succeeded' && !fromProviderId(refund.refund_id))
      .reduce((sum, refund) => sum + refund.amount, 0),
    chargebacks: (reply.disputes ?? []).map((dispute) => ({
      id: dispute.dispute_id,
      amount: dispute.amount,
      state: CHARGEBACK_STATES[dispute.dispute_status] ?? 'open',
      stage: CHARGEBACK_STAGES.indexOf(dispute.dispute_stage),
    })),
    reason:
      reply.status === 'failed'
        ? declineReason(`${reply.error_code} ${reply.error_message}`)
        : null,
    needsApproval:
      reply.status === 'failed' &&
      APPROVAL_WANTED.test(`${reply.error_code} ${reply.error_message}`),
    wasReleased: Boolean(reply.cancellation_reason),
    createdAt: reply.created ?? undefined,
    challengeUrl: reply.next_action?.redirect_to_url ?? reply.payment_link?.link ?? null,
    methodId: reply.payment_method_id ?? null,
  }));

// A hold that waits on its own page is waiting for its payer.
export const holdReply = paymentReply.transform((payment): ProviderPayment =>
  payment.state === 'unconfirmed' && payment.challengeUrl
    ? { ...payment, state: 'challenged' }
    : payment
);

export const transferReply = z
  .object({ status: z.string(), amount: z.int(), error_message: text })
  .transform((reply): ProviderTransfer => ({
    amount: reply.amount,
    state: TRANSFER_STATES[reply.status] ?? 'waiting',
    detail: reply.error_message ?? `The provider reports "${reply.status}".`,
  }));

export const cardPageReply = z
  .object({ payment_link: z.object({ link: z.url() }) })
  .transform((reply) => reply.payment_link.link);

export const cardReply = z
  .object({
    payment_method_id: z.string(),
    card: z
      .object({
        card_network: text,
        scheme: text,
        last4_digits: text,
        expiry_month: text,
        expiry_year: text,
      })
      .nullish(),
  })
  .transform(({ payment_method_id: methodId, card }): ProviderCard | undefined =>
    card
      ? {
          methodId,
          brand: card.card_network ?? card.scheme ?? null,
          last4: card.last4_digits ?? null,
          expiryMonth: Number(card.expiry_month) || null,
          // The year has two digits or four, as its owner typed it.
          expiryYear: card.expiry_year ? 2000 + (Number(card.expiry_year) % 100) : null,
        }
      : undefined
  );
