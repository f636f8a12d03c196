import { z } from 'zod';
import { moneyField, UNKNOWN_STATUS, withFallback } from '../basics';
import {
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  textField,
} from '../contract';

export const payoutSchema = z.object({
  id: idField,
  amount: moneyField,
  status: z.enum(['sending', 'paid', 'failed']),
  /** It is still `sending`, and operators have been asked to look into it. */
  delayed: z.boolean(),
  bankLast4: z.string().nullable(),
  createdAt: instantField,
});

const PAYOUT_LOOKS = withFallback(
  {
    sending: { label: 'On its way', tone: 'info' },
    delayed: { label: 'Delayed', tone: 'warning' },
    paid: { label: 'Sent', tone: 'success' },
    failed: { label: 'Failed', tone: 'error' },
  },
  UNKNOWN_STATUS
);

export function payoutLook({
  status,
  delayed,
}: Pick<
  z.output<typeof payoutSchema>,
  'status' | 'delayed'
>): (typeof PAYOUT_LOOKS)[keyof typeof PAYOUT_LOOKS] {
  return PAYOUT_LOOKS[delayed ? 'delayed' : status];
}

export const transferOutcomeNames = {
  arrived: 'arrived',
  returned: 'was returned',
  never_left: 'never left',
} as const;

const verdictSchema = z.object({
  outcome: z.enum(['arrived', 'returned', 'never_left']),
  reason: textField(500, "Say what the processor's records show"),
});
export type TransferVerdict = z.output<typeof verdictSchema>;

export const transferOperatorRoutes = {
  payouts: defineRoute({
    method: 'GET',
    path: '/operator/money/payouts',
    summary: "Payouts, newest first; search by the caregiver or the provider's id",
    access: ['operator'],
    query: pageQuery.extend({ q: textField(200).optional() }),
    response: pageOf(
      payoutSchema.extend({ payeeId: idField, payeeName: z.string(), providerId: z.string() })
    ),
  }),
  closePayout: defineRoute({
    method: 'POST',
    path: '/operator/money/payouts/:id/outcome',
    summary: 'Records that a payout arrived, was returned by the bank, or never left',
    access: ['operator'],
    params: idParams,
    body: verdictSchema,
  }),
  closeRefund: defineRoute({
    method: 'POST',
    path: '/operator/money/refunds/:id/outcome',
    summary: 'Records that an unfinished refund arrived or never left',
    access: ['operator'],
    params: idParams,
    body: verdictSchema.extend({ outcome: verdictSchema.shape.outcome.exclude(['returned']) }),
  }),
  release: defineRoute({
    method: 'POST',
    path: '/operator/money/concerns/:id/release',
    summary: "Lets a suspended caregiver's withheld earnings go out",
    access: ['operator'],
    params: idParams,
    body: z.object({ amount: moneyField, reason: textField(500, 'Say why it can be paid') }),
  }),
};
