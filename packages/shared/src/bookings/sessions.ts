import { z } from 'zod';
import { memberSideField } from '../accounts';
import { careTypeField, moneyField, personSchema, positionSchema } from '../basics';
import {
  dayField,
  defineRoute,
  EITHER_SIDE,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  textField,
} from '../contract';
import { dependantSchema, emergencyContactSchema } from '../families';
import {
  bookingCardSchema,
  chargeStateSchema,
  paymentStatusField,
  sessionAccountSchema,
} from '../payments';
import { addressSchema } from '../places';
import { bookingStatusField, cancelReasonField, sessionStatusField } from './states';

export const listedSessionSchema = z.object({
  id: idField,
  bookingId: idField,
  title: z.string(),
  careType: careTypeField,
  /** The caregiver for a client, and the client for a caregiver. */
  person: personSchema,
  start: instantField,
  end: instantField,
  timeZone: z.string(),
  town: z.string(),
  status: sessionStatusField,
  amount: moneyField,
  paymentStatus: paymentStatusField,
  secured: z.boolean(),
  /** The open proposal that would change it, which may name an earlier session. */
  proposal: z
    .object({
      id: idField,
      sessionId: idField,
      proposedBy: memberSideField,
      /** Both have said yes, and it waits for the family's payment. */
      agreed: z.boolean().default(false),
    })
    .nullish(),
  /** The kind of the oldest extra that the other side asked for, and I have yet to answer. */
  extraToAnswer: z.enum(['time', 'expense', 'care']).nullish(),
});
export type ListedSession = z.input<typeof listedSessionSchema>;

const checkSchema = z.object({
  at: instantField,
  /** `far` is over 1 km from the address, and `client` an arrival that the client confirmed. */
  evidence: z.enum(['position', 'far', 'client', 'none']),
  distanceM: z.int().nullable(),
  /** Minutes late for a check-in, or early for a check-out; 0 within the margin. */
  minutesOff: z.int(),
});
export type AttendanceCheck = z.input<typeof checkSchema>;

export const sessionChecksSchema = z.object({
  checkIn: checkSchema.nullable(),
  checkOut: checkSchema.nullable(),
});

export const sessionDetailSchema = listedSessionSchema.extend({
  ...sessionChecksSchema.shape,
  jobId: idField,
  bookingStatus: bookingStatusField,
  description: z.string(),
  rate: moneyField,
  /** A caregiver gets this only while the booking is confirmed. */
  household: z
    .object({
      address: addressSchema,
      dependants: z.array(dependantSchema),
      emergencyContacts: z.array(emergencyContactSchema).optional(),
    })
    .nullable(),
  cancelReason: cancelReasonField.nullable(),
  /** Its booking has later sessions, or will have. */
  hasLater: z.boolean().optional(),
  /** It closed, or was cancelled, after the caregiver had failed to check in. */
  noShow: z.boolean().optional(),
  /** For the client, while the booking is confirmed. */
  card: bookingCardSchema.nullish(),
  /** False once completed, cancelled, or still missed at its end. */
  isOpen: z.boolean(),
  /** For the client. Neither says why not, so a block looks like a suspension. */
  canViewProfile: z.boolean().optional(),
  canBookAgain: z.boolean().optional(),
  /** By the server's clock. */
  canCheckIn: z.boolean(),
  /**
   * While an arrival counts as late, or would: what the care costs by when the client says that it
   * began. `now` is null once there is a check-in.
   */
  priceSince: z.object({ start: moneyField, now: moneyField.nullable() }).nullish(),
  /** What the client should end up paying; null until that is decided. */
  dueAmount: moneyField.nullable(),
  capturedAmount: moneyField,
  refundedAmount: moneyField,
  fee: moneyField,
  caregiverAmount: moneyField,
  /** Always sent. A copy that release 1.0.0 saved on a phone has neither this nor `noShow`. */
  account: sessionAccountSchema.optional(),
});
export type SessionDetail = z.input<typeof sessionDetailSchema>;

const deviceFixSchema = positionSchema.extend({
  accuracyM: z.number().min(0).max(1e8),
  /** By the phone's own clock, which may differ from the server's. */
  ageSeconds: z.number().min(0).max(1e10).default(0),
  /** The phone says that an app made this position up. */
  mocked: z.boolean().default(false),
});
export type DeviceFix = z.output<typeof deviceFixSchema>;

const arrivalSchema = z
  .object({
    since: z.enum(['start', 'now']).default('now'),
    /** The most that the care may cost, as the price from `now` falls with each minute. */
    expectedCost: moneyField.optional(),
  })
  .refine(({ since, expectedCost }) => since === 'now' || expectedCost !== undefined, {
    path: ['expectedCost'],
    error: 'Give the cost that was shown',
  });
export type Arrival = z.output<typeof arrivalSchema>;

export const cancelScopeField = z.enum(['session', 'rest']);
/** `rest` is this session and every later one of its booking. */
export type CancelScope = z.output<typeof cancelScopeField>;

export const cancellationCostSchema = z.object({
  sessions: z.int(),
  lateSessions: z.int(),
  cost: moneyField,
});
export type CancellationCost = z.output<typeof cancellationCostSchema>;

export const memberCancellationSchema = cancellationCostSchema.extend({ inProgress: z.boolean() });

export const sessionRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sessions',
    summary:
      'My open sessions from the earliest, my closed ones from the latest, or those of a day',
    access: EITHER_SIDE,
    query: pageQuery.extend({
      view: z.union([z.enum(['upcoming', 'past']), dayField]).default('upcoming'),
      bookingId: idField.optional(),
    }),
    response: pageOf(listedSessionSchema).extend({
      /** With the first page of all that are upcoming: any, past or to come, that await my answer. */
      toAnswer: z.array(listedSessionSchema).optional(),
    }),
  }),
  calendar: defineRoute({
    method: 'GET',
    path: '/me/calendar',
    summary: 'The statuses of my sessions on each day of the six weeks from a day',
    access: EITHER_SIDE,
    query: z.object({ from: dayField }),
    response: z.object({
      days: z.array(
        z.object({ day: dayField, sessions: z.int(), statuses: z.array(sessionStatusField) })
      ),
    }),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/sessions/:id',
    summary: 'One of my sessions',
    access: EITHER_SIDE,
    params: idParams,
    response: sessionDetailSchema,
  }),
  checkIn: defineRoute({
    method: 'POST',
    path: '/sessions/:id/check-in',
    summary: 'Start a session from a fresh position near its address',
    access: ['caregiver'],
    params: idParams,
    body: z.object({ position: deviceFixSchema }),
    response: sessionDetailSchema,
  }),
  confirmArrival: defineRoute({
    method: 'POST',
    path: '/sessions/:id/confirm-arrival',
    summary: 'Vouch that the caregiver has just arrived, or has been there since the start',
    access: ['client'],
    params: idParams,
    body: arrivalSchema.prefault({}),
    response: sessionDetailSchema,
  }),
  checkOut: defineRoute({
    method: 'POST',
    path: '/sessions/:id/check-out',
    summary: 'Complete a session and capture its payment; before its start, undo the check-in',
    access: ['caregiver'],
    params: idParams,
    body: z.object({ position: deviceFixSchema.optional() }).prefault({}),
    response: sessionDetailSchema,
  }),
  cancellationQuote: defineRoute({
    method: 'GET',
    path: '/sessions/:id/cancellation',
    summary: 'What cancelling would cost me now',
    access: EITHER_SIDE,
    params: idParams,
    response: z.object({
      session: cancellationCostSchema,
      /** Null where no later session exists or will. */
      rest: cancellationCostSchema.nullable(),
      freeUntil: instantField.nullable(),
      /** With the caregiver overdue: when the session counts as missed, and is free to cancel. */
      freeFrom: instantField.nullable(),
      /** The client moved it from inside 24 hours, so it is never free for them to cancel. */
      movedLate: z.boolean(),
    }),
  }),
  cancel: defineRoute({
    method: 'POST',
    path: '/sessions/:id/cancel',
    summary: 'Cancel a session, or the rest of its booking, at the cost that was shown',
    access: EITHER_SIDE,
    params: idParams,
    body: z.object({ scope: cancelScopeField, expectedCost: moneyField }),
    response: sessionDetailSchema,
  }),
  costOfLeaving: defineRoute({
    method: 'GET',
    path: '/me/cancellation-cost',
    summary: 'What cancelling all my sessions, or all with one person, would cost me now',
    access: EITHER_SIDE,
    query: z.object({ personId: idField.optional() }),
    response: memberCancellationSchema,
  }),
  capture: defineRoute({
    method: 'POST',
    path: '/sessions/:id/capture',
    summary: 'Take the payment for a session whose care has started',
    access: ['client', 'operator'],
    params: idParams,
    response: chargeStateSchema,
  }),
  refund: defineRoute({
    method: 'POST',
    path: '/sessions/:id/refund',
    summary: 'Give back part of a captured payment, or all that is left of it',
    access: ['operator'],
    adds: 'refund',
    params: idParams,
    body: z.object({
      amount: moneyField.refine((cents) => cents > 0, 'Enter an amount above zero').optional(),
      reason: textField(500, 'Give the reason for the refund'),
      /** The one charge to take it from. Otherwise it comes from the care, then from the extras. */
      position: z.int().min(0).max(1000).optional(),
      /** Makes a repeated request count once. */
      requestId: idField.optional(),
    }),
    response: chargeStateSchema,
  }),
};

export const sessionUpdateEvent = {
  name: 'session:update',
  /** Without a session, the whole booking changed. */
  payload: z.object({ bookingId: idField, sessionId: idField.nullable() }),
};
