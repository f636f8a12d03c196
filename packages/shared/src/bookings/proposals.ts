import { z } from 'zod';
import { memberSideField } from '../accounts';
import { HOUR_MS, hourlyRateField, moneyField, personSchema, signedMoneyField } from '../basics';
import { dayField, defineRoute, EITHER_SIDE, idField, idParams, instantField } from '../contract';
import { calendarFitSchema } from '../jobs/applications';
import { jobTimeField, sessionMinutesField } from '../jobs/timing';
import { paymentOutcomeSchema } from '../payments';
import { addressSchema } from '../places';
import { cancelScopeField } from './sessions';

export const PROPOSAL_LASTS_MS = 48 * HOUR_MS;

/** Whatever is left out stays as it is. */
export const sessionChangeInput = z.object({
  scope: cancelScopeField,
  start: jobTimeField.optional(),
  durationMin: sessionMinutesField.optional(),
  rate: hourlyRateField.optional(),
  address: addressSchema.optional(),
});
export type SessionChangeRequest = z.input<typeof sessionChangeInput>;

/** From a client: the new price of the session that the proposal names, as it was shown. */
const expectedCost = moneyField.optional();

const termsSchema = z.object({
  start: instantField,
  end: instantField,
  rate: moneyField,
  amount: moneyField,
  caregiverAmount: moneyField,
  address: addressSchema,
});

export const changeEffectSchema = z.object({
  timeZone: z.string(),
  /** Of the session that is named. */
  before: termsSchema,
  after: termsSchema,
  /** How many sessions on the schedule change. */
  sessions: z.int(),
  /** Later sessions that keep their time, because they were booked with other hours. */
  otherHours: z.int(),
  /** Sessions that are still to be added change too. */
  continues: z.boolean(),
  /** Over all the sessions on the schedule. */
  difference: signedMoneyField,
  caregiverDifference: signedMoneyField,
  /** What acceptance holds on the card. */
  heldNow: moneyField,
  /** What cancelling costs from then on, for a session that the client moves from inside 24 hours. */
  keptLateFee: moneyField.nullable(),
  /** Empty for a client, since it tells of the caregiver's other families. */
  tightJourneys: calendarFitSchema.shape.tightJourneys,
});
export type ChangeEffect = z.input<typeof changeEffectSchema>;

/** `securing` has been accepted, and takes effect once its new holds are in place. */
const proposalStatusField = z.enum([
  'open',
  'securing',
  'accepted',
  'declined',
  'withdrawn',
  'replaced',
  'lapsed',
]);
export type ProposalStatus = z.output<typeof proposalStatusField>;

export const proposalSchema = z.object({
  id: idField,
  sessionId: idField,
  scope: cancelScopeField,
  proposedBy: memberSideField,
  status: proposalStatusField,
  lapsesAt: instantField,
  /** Null once there is nothing left to decide. */
  effect: changeEffectSchema.nullable(),
  /** How the new holds stand. A caregiver gets the status alone. */
  payment: paymentOutcomeSchema,
});
export type SessionProposal = z.input<typeof proposalSchema>;

const bookingElsewhereSchema = z.object({
  bookingId: idField,
  /** Its first session that can still be changed. */
  sessionId: idField,
  title: z.string(),
  caregiver: personSchema,
  start: instantField,
  timeZone: z.string(),
  amount: moneyField,
  address: addressSchema,
  /** One is open for this session or a later one. */
  hasProposal: z.boolean(),
});
export type BookingElsewhere = z.input<typeof bookingElsewhereSchema>;

export const proposalRoutes = {
  quote: defineRoute({
    method: 'POST',
    path: '/sessions/:id/proposals/quote',
    summary: 'What a change would do to a session, or to it and all later ones',
    access: EITHER_SIDE,
    repeatable: 'look-up',
    params: idParams,
    body: sessionChangeInput,
    response: changeEffectSchema.extend({
      /** How many open proposals this one would replace. */
      replaces: z.int(),
    }),
  }),
  propose: defineRoute({
    method: 'POST',
    path: '/sessions/:id/proposals',
    summary: 'Propose a new time, length, rate or address to the other side',
    access: EITHER_SIDE,
    params: idParams,
    body: sessionChangeInput.extend({ expectedCost }),
    response: z.object({ id: idField }),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/proposals/:id',
    summary: 'A proposal, with before, after and the difference in money',
    access: EITHER_SIDE,
    params: idParams,
    response: proposalSchema,
  }),
  accept: defineRoute({
    method: 'POST',
    path: '/proposals/:id/accept',
    summary: "Accept the other side's proposal, or try the card again for one that both agreed to",
    access: EITHER_SIDE,
    params: idParams,
    body: z.object({ expectedCost }).prefault({}),
    response: proposalSchema,
  }),
  recheck: defineRoute({
    method: 'POST',
    path: '/proposals/:id/recheck',
    summary: "Ask the payment provider how an accepted proposal's new holds stand",
    access: EITHER_SIDE,
    repeatable: true,
    params: idParams,
    response: proposalSchema,
  }),
  decline: defineRoute({
    method: 'POST',
    path: '/proposals/:id/decline',
    summary: "Decline the other side's proposal, or withdraw my own",
    access: EITHER_SIDE,
    params: idParams,
    response: proposalSchema,
  }),
  bookingsElsewhere: defineRoute({
    method: 'GET',
    path: '/me/bookings-elsewhere',
    summary: 'My bookings with sessions from a day on that are not at my home address',
    access: ['client'],
    query: z.object({ from: dayField.optional() }),
    response: z.object({ items: z.array(bookingElsewhereSchema) }),
  }),
};
