import { z } from 'zod';
import { careTypeField, moneyField, personSchema } from '../basics';
import {
  dayField,
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  textField,
} from '../contract';
import {
  bookingCardSchema,
  chargeStatementSchema,
  paymentChoiceSchema,
  paymentOutcomeSchema,
} from '../payments';
import { sessionChecksSchema } from './sessions';
import { bookingStatusField, cancelReasonField, sessionStatusField } from './states';

const timesSchema = z.object({ start: instantField, end: instantField });

export const confirmationSchema = z.object({
  id: idField,
  jobId: idField,
  /** It comes from a booking request, whose id is `jobId`. */
  direct: z.boolean(),
  status: bookingStatusField,
  endReason: cancelReasonField.nullable(),
  title: z.string(),
  careType: careTypeField,
  timeZone: z.string(),
  caregiver: personSchema,
  rate: moneyField,
  /** The sessions of the first 12 weeks. */
  sessions: z.array(timesSchema.extend({ id: idField, amount: moneyField, heldNow: z.boolean() })),
  /** Times that the caregiver is not free. They are left out, and cost nothing. */
  clashes: z.array(timesSchema),
  /** More sessions follow the first 12 weeks. */
  continues: z.boolean(),
  minutes: z.int(),
  total: moneyField,
  /** What a usual week costs, for care that goes on for longer than one. */
  perWeek: moneyField.nullable(),
  heldNow: moneyField,
  heldLater: moneyField,
  /** When the first session is held again, if it is too far off for its first hold to last. */
  holdAgainAt: instantField.nullable(),
  card: bookingCardSchema.nullable(),
  /** For the first session; null once that moment has passed. */
  freeCancellationUntil: instantField.nullable(),
  lateCancellationCost: moneyField,
  reservedUntil: instantField.nullable(),
  payment: paymentOutcomeSchema,
});
export type BookingToConfirm = z.input<typeof confirmationSchema>;

const authorisationSchema = paymentOutcomeSchema.extend({ booking: confirmationSchema });

export const bookingRoutes = {
  accept: defineRoute({
    method: 'POST',
    path: '/applications/:id/accept',
    summary: 'Choose an applicant and reserve their time until the booking is paid for',
    access: ['client'],
    params: idParams,
    response: confirmationSchema,
  }),
  read: defineRoute({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'A booking of mine, with its sessions, price and the state of its payment',
    access: ['client'],
    params: idParams,
    response: confirmationSchema,
  }),
  authorise: defineRoute({
    method: 'POST',
    path: '/bookings/:id/authorise',
    summary: 'Hold the first sessions on a card, which confirms the booking',
    access: ['client'],
    params: idParams,
    body: paymentChoiceSchema.prefault({}),
    response: authorisationSchema,
  }),
  recheck: defineRoute({
    method: 'POST',
    path: '/bookings/:id/recheck',
    summary: 'Ask the payment provider how the last attempt ended, without making another',
    access: ['client'],
    repeatable: true,
    params: idParams,
    response: authorisationSchema,
  }),
  changeCard: defineRoute({
    method: 'PUT',
    path: '/bookings/:id/card',
    summary:
      "Choose the card for a booking's later holds. With the default, it follows the default",
    access: ['client'],
    params: idParams,
    body: z.object({ cardId: idField }),
  }),
  abandon: defineRoute({
    method: 'DELETE',
    path: '/bookings/:id',
    summary: 'Give up a booking before paying, which reopens its job',
    access: ['client'],
    params: idParams,
  }),
};

export const operatorBookingSchema = z.object({
  id: idField,
  status: bookingStatusField,
  endReason: cancelReasonField.nullable(),
  title: z.string(),
  careType: careTypeField,
  timeZone: z.string(),
  client: personSchema,
  caregiver: personSchema,
  rate: moneyField,
  createdAt: instantField,
  /** It ran to its end, but no care took place. */
  missed: z.boolean(),
});
export type OperatorBooking = z.input<typeof operatorBookingSchema>;

export const operatorSessionSchema = timesSchema.extend({
  ...sessionChecksSchema.shape,
  id: idField,
  status: sessionStatusField,
  cancelReason: cancelReasonField.nullable(),
  noShow: z.boolean(),
  amount: moneyField,
  /** Null for a session that was skipped. */
  money: chargeStatementSchema.nullable(),
});
export type OperatorSession = z.input<typeof operatorSessionSchema>;

/** What the console asks for. Each session comes with all its money. */
export const OPERATOR_SESSIONS_PER_PAGE = 10;

export const bookingOperatorRoutes = {
  find: defineRoute({
    method: 'GET',
    path: '/operator/bookings',
    summary: "Bookings from the newest, by a member's name, email or phone, or by a reference",
    access: ['operator'],
    query: pageQuery.extend({ q: textField(254).default('') }),
    response: pageOf(
      operatorBookingSchema.extend({
        /** The session whose receipt number or id was asked for. */
        sessionId: idField.nullable(),
      })
    ),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/operator/bookings/:id',
    summary: 'A booking with the attendance and money of a page of its sessions, from the earliest',
    access: ['operator'],
    params: idParams,
    query: pageQuery.extend({
      limit: pageQuery.shape.limit.unwrap().default(100),
      /** Skips the sessions before this day. */
      from: dayField.optional(),
      /** Gives only this session. */
      sessionId: idField.optional(),
    }),
    response: operatorBookingSchema.extend({
      sessions: z.array(operatorSessionSchema),
      nextCursor: z.string().nullable(),
      isSeries: z.boolean(),
    }),
  }),
};
