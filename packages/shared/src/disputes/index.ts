import { z } from 'zod';
import { moneyField, personSchema, withFallback } from '../basics';
import { operatorBookingSchema, operatorSessionSchema } from '../bookings';
import {
  defineRoute,
  EITHER_SIDE,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  textField,
} from '../contract';

export const DISPUTE_TEXT_LENGTH = 2000;

const disputeReasonField = z.enum(
  ['did_not_come', 'arrived_late', 'left_early', 'quality', 'safety', 'other'],
  'Choose what went wrong'
);
export type DisputeReason = z.output<typeof disputeReasonField>;
export const DISPUTE_REASONS = disputeReasonField.options;

export const disputeReasonNames: Record<DisputeReason, string> = withFallback(
  {
    did_not_come: "Didn't come",
    arrived_late: 'Arrived late',
    left_early: 'Left early',
    quality: 'Care not as agreed',
    safety: 'Safety concern',
    other: 'Something else',
  },
  'Something else'
);

const disputeOutcomeField = z.enum(['client', 'caregiver', 'split'], 'Choose a decision');
export type DisputeOutcome = z.output<typeof disputeOutcomeField>;

export const disputeOutcomeNames: Record<DisputeOutcome, string> = withFallback(
  {
    client: 'Decided for the family',
    caregiver: 'Decided for the caregiver',
    split: 'Split between both sides',
  },
  'Decided'
);

export const disputeInput = z.object({
  reason: disputeReasonField,
  account: textField(DISPUTE_TEXT_LENGTH, 'Tell us what happened'),
});
export const disputeAnswerInput = disputeInput.pick({ account: true });

export const disputeDecisionInput = z.object({
  outcome: disputeOutcomeField,
  /** For a split: what the family is let off or gets back. */
  returned: moneyField.optional(),
  note: textField(DISPUTE_TEXT_LENGTH, 'Explain the decision; both sides will read it'),
});

const disputeSchema = z.object({
  id: idField,
  reason: disputeReasonField,
  openedAt: instantField,
  clientAccount: z.string(),
  caregiverAccount: z.string().nullable(),
  answeredAt: instantField.nullable(),
  outcome: disputeOutcomeField.nullable(),
  returned: moneyField.nullable(),
  decisionNote: z.string().nullable(),
  decidedAt: instantField.nullable(),
});
export type SessionDispute = z.input<typeof disputeSchema>;

const disputeStatusSchema = z.object({
  dispute: disputeSchema.nullable(),
  canOpen: z.boolean(),
  /** Null while the payment has not been taken, since the window then has no end yet. */
  openUntil: instantField.nullable(),
  /** The time to dispute the care has passed, and only later extras can be. */
  extrasOnly: z.boolean(),
});

export const disputeRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/sessions/:id/dispute',
    summary: "A session's dispute, or whether I can still open one",
    access: EITHER_SIDE,
    params: idParams,
    response: disputeStatusSchema,
  }),
  open: defineRoute({
    method: 'POST',
    path: '/sessions/:id/dispute',
    summary: 'Report a problem, which pauses the money until an operator decides',
    access: ['client'],
    params: idParams,
    body: disputeInput,
    response: disputeStatusSchema,
  }),
  answer: defineRoute({
    method: 'PUT',
    path: '/sessions/:id/dispute/answer',
    summary: 'Give my account of a disputed session',
    access: ['caregiver'],
    params: idParams,
    body: disputeAnswerInput,
    response: disputeStatusSchema,
  }),
};

export const disputeOperatorRoutes = {
  queue: defineRoute({
    method: 'GET',
    path: '/operator/disputes',
    summary: 'Open disputes from the oldest, or decided ones from the newest',
    access: ['operator'],
    query: pageQuery.extend({ state: z.enum(['open', 'decided']).default('open') }),
    response: pageOf(
      disputeSchema
        .pick({ id: true, reason: true, openedAt: true, answeredAt: true, outcome: true })
        .extend({
          client: personSchema,
          caregiver: personSchema,
          /** What is at stake, and once decided, what the family pays. */
          amount: moneyField,
        })
    ),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/operator/disputes/:id',
    summary: 'Both accounts of a disputed session, with its check times, distances and money',
    access: ['operator'],
    params: idParams,
    response: disputeSchema.extend({
      booking: operatorBookingSchema,
      session: operatorSessionSchema,
      /** What the family pays if the caregiver wins. */
      atStake: moneyField,
      /** How many disputes each side has had besides this one. */
      otherDisputes: z.object({ client: z.int(), caregiver: z.int() }),
    }),
  }),
  decide: defineRoute({
    method: 'POST',
    path: '/operator/disputes/:id/decision',
    summary: 'Decide a dispute for either side, or split it',
    access: ['operator'],
    params: idParams,
    body: disputeDecisionInput,
  }),
};
