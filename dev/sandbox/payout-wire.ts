import { z } from 'zod';
import type { BankTransfer } from './payout-records';
import { amount, id, progressOf } from './wire';

export const payoutRequests = {
  bankAccount: z.object({
    customer_id: id,
    payment_method: z.literal('bank_transfer'),
    bank_transfer_data: z.object({ bank_account_number: z.string().optional() }),
  }),
  payout: z.strictObject({
    payout_id: id,
    amount: amount.min(1),
    currency: z.string().length(3),
    customer_id: id,
    profile_id: z.string().optional(),
    payout_type: z.literal('bank'),
    payout_method_id: id,
    confirm: z.literal(true),
    auto_fulfill: z.literal(true),
  }),
};
export type PayoutRequest = z.output<typeof payoutRequests.payout>;

export function payoutOnWire(payout: BankTransfer): object {
  return { payout_id: payout.id, currency: payout.currency, ...progressOf(payout) };
}
