import { z } from 'zod';
import { careTypeField, moneyField, withFallback } from '../basics';
import { defineRoute, idField, idParams, instantField, pageOf, pageQuery } from '../contract';
import { chargeStatementSchema, paymentOutcomeSchema } from './charge';

/** The care that a payment or an earning is for. */
export const paidCareSchema = z.object({
  reference: idField,
  careType: careTypeField,
  start: instantField,
  end: instantField,
  timeZone: z.string(),
});

const requestNames = withFallback(
  { quick_care: 'Quick care request', booking_request: 'Booking request' },
  'Request'
);

const paymentSummarySchema = paidCareSchema.extend({
  caregiverName: z.string().nullable(),
  /** What it was held for, if no caregiver has taken that on. */
  request: z.enum(['quick_care', 'booking_request']).nullable(),
  /** What has been paid, or is expected to be. */
  total: moneyField,
  ...chargeStatementSchema.pick({
    status: true,
    amount: true,
    capturedAmount: true,
    refundedAmount: true,
    owedAmount: true,
    account: true,
  }).shape,
});
export type PaymentSummary = z.input<typeof paymentSummarySchema>;

export function paymentTitle({ caregiverName, request }: PaymentSummary): string {
  return request ? requestNames[request] : (caregiverName ?? '');
}

const receiptSchema = paymentSummarySchema.extend({
  number: z.string(),
  dependantNames: z.array(z.string()),
  frozen: z.boolean(),
  /** Whether there is a confirmed session behind it. */
  booked: z.boolean(),
  /** When the card will be held, while that is still to come. */
  holdAt: instantField.nullable(),
  /** When the session is cancelled unless a hold succeeds first. */
  secureBy: instantField.nullable(),
  /** The latest try at a payment that needs the client. */
  outcome: paymentOutcomeSchema,
  /** The card of that try, such as "Visa ending 4242". */
  triedCard: z.string().nullable(),
  /** Less than `owedAmount` where several of a session's payments are unpaid. */
  triedAmount: moneyField.nullable(),
  /** Missing `secureBy` would end the whole booking, since a session was already lost that way. */
  endsBooking: z.boolean(),
  /** The booking or quick-care request that this payment has not yet confirmed. */
  unconfirmed: z
    .object({ type: z.enum(['booking', 'quick_care', 'booking_request']), id: idField })
    .nullable(),
  timeline: chargeStatementSchema.shape.timeline,
});
export type SessionReceipt = z.input<typeof receiptSchema>;

export const paymentRoutes = {
  history: defineRoute({
    method: 'GET',
    path: '/payments',
    summary: 'Your holds, charges and refunds, from the latest session back',
    access: ['client'],
    query: pageQuery,
    response: pageOf(paymentSummarySchema),
  }),
  debt: defineRoute({
    method: 'GET',
    path: '/debt',
    summary: 'What you must pay before booking again, and the oldest session it is for',
    access: ['client'],
    response: z.object({ total: moneyField, reference: idField.nullable() }),
  }),
  receipt: defineRoute({
    method: 'GET',
    path: '/payments/:id',
    summary: "A session's receipt and timeline",
    access: ['client'],
    params: idParams,
    response: receiptSchema,
  }),
  retry: defineRoute({
    method: 'POST',
    path: '/payments/:id/retry',
    summary: "Settles a session's debt, or tries its declined hold again",
    access: ['client'],
    params: idParams,
    /** Without a card, the booking's own is tried again. After a decline, so is the default. */
    body: z.object({ cardId: idField.optional() }),
    response: receiptSchema,
  }),
  check: defineRoute({
    method: 'POST',
    path: '/payments/:id/check',
    summary: "Asks the provider how a session's payment stands",
    access: ['client'],
    repeatable: true,
    params: idParams,
    response: receiptSchema,
  }),
};
