import { z } from 'zod';
import type { ProviderPayout } from './payout-provider';

// A status that is not listed, such as "ineligible" or "requires_review", needs a person.
const PAYOUT_STATES: Record<string, ProviderPayout['state']> = {
  requires_creation: 'stalled',
  requires_confirmation: 'stalled',
  requires_payout_method_data: 'stalled',
  requires_fulfillment: 'stalled',
  initiated: 'pending',
  pending: 'pending',
  success: 'paid',
  failed: 'doubtful',
  reversed: 'returned',
  not_permitted: 'returned',
  cancelled: 'cancelled',
  expired: 'cancelled',
};

export const payoutReply = z
  .object({
    status: z.string(),
    amount: z.int().positive(),
    payout_method_id: z.string().nullish(),
    error_message: z.string().nullish(),
  })
  .transform((reply): ProviderPayout => ({
    state: PAYOUT_STATES[reply.status] ?? 'review',
    amount: reply.amount,
    methodId: reply.payout_method_id ?? null,
    detail: `The provider reports "${reply.status}". ${reply.error_message ?? ''}`.trim(),
  }));

export const bankAccountReply = z
  .object({ payment_method_id: z.string() })
  .transform((reply) => reply.payment_method_id);
