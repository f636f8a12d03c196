import { z } from 'zod';
import { careTypeField, moneyField, positionSchema } from '../basics';
import { defineRoute, idField, idParams, instantField, pageOf } from '../contract';
import {
  careNeedInput,
  jobOfferSchema,
  jobSummarySchema,
  jobTimeField,
  ownJobDetailSchema,
  sessionMinutesField,
} from '../jobs';
import { paymentChoiceSchema, paymentOutcomeSchema } from '../payments';

export const QUICK_CARE_WAIT_MINUTES = 30;
export const QUICK_CARE_HOURS_AHEAD = 24;
export const LATEST_ARRIVAL_MINUTES = 60;
/** Counting free caregivers stops here, and the app shows "50+". */
export const MOST_FREE_COUNTED = 50;
/** What a caregiver can promise, for care that is wanted now. */
export const ARRIVAL_CHOICES = [5, 15, 30, 45, LATEST_ARRIVAL_MINUTES];

const ARRIVAL_RULE = `Choose an arrival within ${LATEST_ARRIVAL_MINUTES} minutes`;

const quickTiming = {
  /** Without one, or once it has passed, care is wanted now. */
  start: jobTimeField.nullish(),
  durationMin: sessionMinutesField,
};

export const quickCareInput = careNeedInput.extend({
  ...quickTiming,
  ...paymentChoiceSchema.shape,
  verifiedOnly: z.boolean().default(true),
});

const requestSchema = ownJobDetailSchema.extend({
  verifiedOnly: z.boolean(),
  wantedNow: z.boolean(),
  expiresAt: instantField.nullable(),
  alertedCount: z.int(),
  /** How many of those get no SMS or mail, because the client's allowance for the day is spent. */
  overAllowanceCount: z.int(),
  /** The last attempt at the hold, until it is in place. */
  payment: paymentOutcomeSchema.nullable(),
  sessionId: idField.nullable(),
});
export type QuickCareRequest = z.input<typeof requestSchema>;

const offerSchema = jobOfferSchema
  .omit({
    freeSessions: true,
    clashes: true,
    termsVersion: true,
    missing: true,
    application: true,
    booked: true,
  })
  .extend({
    chance: z.enum(['open', 'not_free', 'yours', 'taken', 'over']),
    /** For care wanted now, the arrivals in minutes that fit the caregiver's calendar. */
    arrivals: z.array(z.int()).nullable(),
    expiresAt: instantField.nullable(),
    sessionId: idField.nullable(),
  });
export type QuickCareOffer = z.input<typeof offerSchema>;

export const quickCareRoutes = {
  outlook: defineRoute({
    method: 'POST',
    path: '/quick-care/outlook',
    summary: 'How many caregivers are free, and the median rate nearby',
    access: ['client'],
    repeatable: 'look-up',
    body: z.object({ careType: careTypeField, position: positionSchema, ...quickTiming }),
    response: z.object({ free: z.int(), freeVerified: z.int(), medianRate: moneyField.nullable() }),
  }),
  request: defineRoute({
    method: 'POST',
    path: '/quick-care',
    summary: 'Hold the cost on a card, then alert the caregivers who are free',
    access: ['client'],
    adds: 'quick-care request',
    keyField: 'requestKey',
    body: quickCareInput,
    response: requestSchema,
  }),
  status: defineRoute({
    method: 'GET',
    path: '/quick-care/:id',
    summary: 'Where my request stands. Closing its job cancels it',
    access: ['client'],
    params: idParams,
    response: requestSchema,
  }),
  retryHold: defineRoute({
    method: 'POST',
    path: '/quick-care/:id/hold',
    summary: 'Try the hold again',
    access: ['client'],
    params: idParams,
    body: paymentChoiceSchema,
    response: requestSchema,
  }),
  checkHold: defineRoute({
    method: 'POST',
    path: '/quick-care/:id/hold/check',
    summary: 'Ask the payment provider what became of the hold',
    access: ['client'],
    repeatable: true,
    params: idParams,
    response: requestSchema,
  }),
  alerts: defineRoute({
    method: 'GET',
    path: '/quick-care-alerts',
    summary: 'The open requests that I was alerted to, the first to expire first',
    access: ['caregiver'],
    response: pageOf(jobSummarySchema),
  }),
  offer: defineRoute({
    method: 'GET',
    path: '/quick-care/:id/offer',
    summary: 'A request as a caregiver sees it',
    access: ['caregiver'],
    params: idParams,
    response: offerSchema,
  }),
  accept: defineRoute({
    method: 'POST',
    path: '/quick-care/:id/accept',
    summary: 'Take a request. The first acceptance is booked',
    access: ['caregiver'],
    params: idParams,
    body: z.object({
      arrivalMin: z.int().min(0, ARRIVAL_RULE).max(LATEST_ARRIVAL_MINUTES, ARRIVAL_RULE).optional(),
    }),
    response: z.object({ bookingId: idField, sessionId: idField }),
  }),
};
