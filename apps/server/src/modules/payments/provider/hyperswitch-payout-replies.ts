import { z } from 'zod';
import type { ProviderTransfer } from './payment-provider';

const PAYOUT_STATES: Record<string, ProviderTransfer['state']> = {
  success: 'done',
  failed: 'failed',
  cancelled: 'failed',
  expired: 'failed',
  reversed: 'failed',
  ineligible: 'failed',
  not_permitted: 'failed',
};

export const payoutReply = z
  .object({ status: z.string(), error_message: z.string().nullish() })
  .transform((reply): ProviderTransfer => ({
    state: PAYOUT_STATES[reply.status] ?? 'waiting',
    detail: reply.error_message ?? `The provider reports "${reply.status}".`,
  }));

export const methodReply = z
  .object({ payment_method_id: z.string() })
  .transform((reply) => reply.payment_method_id);
