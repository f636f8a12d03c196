import { z } from 'zod';
import type { BankTransfer } from './payout-records';
import { amount, id, progressOf } from './wire';

const country = z
  .string()
  .regex(/^[A-Z]{2}$/)
  .optional();
const text = (most: number): z.ZodOptional<z.ZodString> => z.string().max(most).optional();

const address = z.strictObject({
  first_name: text(255),
  last_name: text(255),
  line1: text(200),
  line2: text(50),
  city: text(50),
  state: text(255),
  zip: text(50),
  country,
});

// Hyperswitch stores an account without the details that its connectors will later insist on.
export const payoutRequests = {
  bankAccount: z.strictObject({
    customer_id: id,
    payment_method: z.literal('bank_transfer'),
    payment_method_type: z.enum(['ach', 'bacs', 'sepa_bank_transfer']),
    billing: z.strictObject({ address, email: z.email().optional() }).optional(),
    bank_transfer_data: z
      .discriminatedUnion('payout_method_type', [
        z.object({
          payout_method_type: z.literal('ach'),
          bank_account_number: z.string(),
          bank_routing_number: z.string(),
        }),
        z.object({
          payout_method_type: z.literal('bacs'),
          bank_account_number: z.string(),
          bank_sort_code: z.string(),
        }),
        z.object({ payout_method_type: z.literal('sepa'), iban: z.string() }),
      ])
      .and(z.object({ bank_country_code: country })),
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
  return {
    payout_id: payout.id,
    payout_method_id: payout.methodId,
    currency: payout.currency,
    ...progressOf(payout),
  };
}
