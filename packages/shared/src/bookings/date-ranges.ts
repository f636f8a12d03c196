import { z } from 'zod';
import { moneyField, personSchema } from '../basics';
import { dayField, defineRoute, EITHER_SIDE, idField, instantField } from '../contract';
import { cancellationCostSchema } from './sessions';

export const LONGEST_CANCELLED_DAYS = 366;

const edgeField = z.union([dayField, instantField], 'Choose a date');

/** Sessions that start on these days at their address, or from one instant until before another. */
export const dateRangeInput = z.object({
  from: edgeField,
  to: edgeField,
  /** Without it, all of my bookings. */
  bookingId: idField.optional(),
});
export type DateRangeRequest = z.input<typeof dateRangeInput>;

const rangeQuoteSchema = cancellationCostSchema.extend({
  bookings: z.array(
    cancellationCostSchema.extend({
      id: idField,
      title: z.string(),
      person: personSchema,
      timeZone: z.string(),
      firstStart: instantField,
      lastStart: instantField,
    })
  ),
});
export type RangeQuote = z.input<typeof rangeQuoteSchema>;

export const dateRangeRoutes = {
  quote: defineRoute({
    method: 'GET',
    path: '/me/range-cancellation',
    summary: 'What cancelling my sessions in a range of dates would cost me now',
    access: EITHER_SIDE,
    query: dateRangeInput,
    response: rangeQuoteSchema,
  }),
  cancel: defineRoute({
    method: 'POST',
    path: '/me/range-cancellation',
    summary: 'Cancel my sessions in a range of dates, at the cost that was shown',
    access: EITHER_SIDE,
    body: dateRangeInput.extend({
      expectedCost: moneyField.optional(),
      expectedSessions: z.int().min(0).max(1_000_000).optional(),
    }),
    response: cancellationCostSchema,
  }),
};
