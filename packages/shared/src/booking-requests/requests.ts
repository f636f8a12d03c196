import { z } from 'zod';
import { HOUR_MS, hourlyRateField, moneyField, personSchema } from '../basics';
import { defineRoute, EITHER_SIDE, idField, idParams, instantField, textField } from '../contract';
import {
  APPLICATION_NOTE_LENGTH,
  calendarFitSchema,
  jobInput,
  jobSummarySchema,
  quoteRoute,
  quoteSchema,
} from '../jobs';
import { paymentChoiceSchema, paymentOutcomeSchema } from '../payments';
import { addressSchema } from '../places';

export const REQUEST_WAIT_MS = 24 * HOUR_MS;

/** A `countered` request waits for the client, and has no hold. */
const requestStateField = z.enum([
  'awaiting_hold',
  'waiting',
  'countered',
  'accepted',
  'declined',
  'withdrawn',
  'lapsed',
]);
export type RequestState = z.output<typeof requestStateField>;

const requestSummarySchema = jobSummarySchema.extend({
  state: requestStateField,
  client: personSchema,
  caregiver: personSchema,
  /** What the client offered, once the caregiver has named another `rate`. */
  firstRate: moneyField.nullable(),
  expiresAt: instantField.nullable(),
});
export type BookingRequestSummary = z.input<typeof requestSummarySchema>;

const requestSchema = requestSummarySchema.extend({
  description: z.string(),
  /** What the caregiver wrote with their answer. */
  note: z.string(),
  quote: quoteSchema,
  /** What is held while the request waits. */
  held: moneyField,
  bookingId: idField.nullable(),
  sessionId: idField.nullable(),
  /** For the client alone. */
  address: addressSchema.optional(),
  /** For the client: the last attempt at the hold, until it is in place. */
  payment: paymentOutcomeSchema.nullable(),
  /** This and the calendar's fit are for the caregiver. */
  distanceM: z.number().nullable(),
  ...calendarFitSchema.shape,
});
export type BookingRequestDetail = z.input<typeof requestSchema>;

export const requestAnswerInput = z.object({
  note: textField(APPLICATION_NOTE_LENGTH).default(''),
});
export const counterOfferInput = requestAnswerInput.extend({ rate: hourlyRateField });

export const bookingRequestRoutes = {
  quote: defineRoute({
    method: 'POST',
    path: '/booking-requests/quote',
    summary: 'The sessions that a caregiver is free for, and what a request for them would hold',
    access: ['client'],
    repeatable: 'look-up',
    body: quoteRoute.body.extend({ caregiverId: idField }),
    response: quoteSchema.extend({ held: moneyField }),
  }),
  make: defineRoute({
    method: 'POST',
    path: '/booking-requests',
    summary: 'Hold the cost on a card, then ask one caregiver, whose yes confirms the booking',
    access: ['client'],
    adds: 'booking request',
    keyField: 'requestKey',
    body: jobInput.safeExtend({ caregiverId: idField, ...paymentChoiceSchema.shape }),
    response: requestSchema,
  }),
  open: defineRoute({
    method: 'GET',
    path: '/booking-requests',
    summary: 'My requests that still wait for a hold or an answer, the first to lapse first',
    access: EITHER_SIDE,
    response: z.object({ items: z.array(requestSummarySchema) }),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/booking-requests/:id',
    summary: 'A request that I made or was sent',
    access: EITHER_SIDE,
    params: idParams,
    response: requestSchema,
  }),
  retryHold: defineRoute({
    method: 'POST',
    path: '/booking-requests/:id/hold',
    summary: "Try a request's hold again",
    access: ['client'],
    params: idParams,
    body: paymentChoiceSchema,
    response: requestSchema,
  }),
  checkHold: defineRoute({
    method: 'POST',
    path: '/booking-requests/:id/hold/check',
    summary: "Ask the payment provider what became of a request's hold",
    access: ['client'],
    repeatable: true,
    params: idParams,
    response: requestSchema,
  }),
  withdraw: defineRoute({
    method: 'POST',
    path: '/booking-requests/:id/withdraw',
    summary: 'Take my request back, or turn down the rate that was named. It costs nothing',
    access: ['client'],
    params: idParams,
    response: requestSchema,
  }),
  accept: defineRoute({
    method: 'POST',
    path: '/booking-requests/:id/accept',
    summary: 'Say yes, which confirms the booking',
    access: ['caregiver'],
    params: idParams,
    response: z.object({ bookingId: idField, sessionId: idField }),
  }),
  decline: defineRoute({
    method: 'POST',
    path: '/booking-requests/:id/decline',
    summary: 'Say no, which releases the hold',
    access: ['caregiver'],
    params: idParams,
    body: requestAnswerInput.prefault({}),
    response: requestSchema,
  }),
  counter: defineRoute({
    method: 'POST',
    path: '/booking-requests/:id/counter',
    summary: 'Name another rate, which releases the hold and leaves the choice to the client',
    access: ['caregiver'],
    params: idParams,
    body: counterOfferInput,
    response: requestSchema,
  }),
  reserve: defineRoute({
    method: 'POST',
    path: '/booking-requests/:id/reserve',
    summary: 'Reserve the caregiver at the rate that they named, until the booking is paid for',
    access: ['client'],
    params: idParams,
    response: z.object({ bookingId: idField }),
  }),
};
