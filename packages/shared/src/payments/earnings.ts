import { z } from 'zod';
import { moneyField, signedMoneyField } from '../basics';
import {
  defineRoute,
  idField,
  instantField,
  pageOf,
  pageQuery,
  queryFlag,
  type RouteReply,
} from '../contract';
import { paidCareSchema } from './history';
import { sessionAccountSchema } from './session-account';
import { payoutSchema } from './transfers';

export const payoutStatusField = z.enum(['none', 'pending', 'active']);
export type PayoutStatus = z.output<typeof payoutStatusField>;

const earningStageField = z.enum([
  'upcoming',
  'collecting',
  'pending',
  'frozen',
  'released',
  'refunded',
  'unpaid',
]);
export type EarningStage = z.output<typeof earningStageField>;

const payoutLineSchema = z.object({
  kind: z.enum(['earnings', 'refund', 'chargeback']),
  amount: signedMoneyField,
  /** The session that was paid for earlier, and whose pay this takes back. */
  session: z.object({ id: idField, start: instantField, timeZone: z.string() }).nullable(),
});
export type PayoutLineInCents = z.output<typeof payoutLineSchema>;

export const earningsRoutes = {
  summary: defineRoute({
    method: 'GET',
    path: '/earnings',
    summary: 'Your balances and payout account',
    access: ['caregiver'],
    response: z.object({
      /** When earnings next fall due, and all that does on that day. */
      nextPayout: z.object({ at: instantField, amount: moneyField }).nullable(),
      upcoming: moneyField,
      /** Earned, and not yet collected from the family. */
      uncollected: moneyField,
      pending: moneyField,
      frozen: moneyField,
      /** Below zero after a refund of earnings that were already paid out. */
      available: signedMoneyField,
      sending: moneyField,
      paid: moneyField,
      payoutStatus: payoutStatusField,
      bankLast4: z.string().nullable(),
      /** Why payouts have stopped, and what to do. */
      payoutProblem: z.string().nullable(),
      /** The problem is an account that lacks its owner's name and address. */
      payoutNeedsDetails: z.boolean(),
      /** A payout waits for an operator, and the caregiver need do nothing. */
      payoutDelayed: z.boolean(),
    }),
  }),
  sessions: defineRoute({
    method: 'GET',
    path: '/earnings/sessions',
    summary: 'What each session earned, newest first, or will earn, soonest first',
    access: ['caregiver'],
    query: pageQuery.extend({ upcoming: queryFlag.default(false) }),
    response: pageOf(
      paidCareSchema.extend({
        clientName: z.string(),
        stage: earningStageField,
        secured: z.boolean(),
        amount: moneyField,
        refundedAmount: moneyField,
        fee: moneyField,
        caregiverAmount: moneyField,
        payoutDueAt: instantField.nullable(),
        /** The next of a session's payouts that are still to fall due. `payoutDueAt` is the last. */
        nextPayoutAt: instantField.nullish(),
        /** Whether released earnings have been sent to the bank. */
        paidOut: z.boolean(),
        /** Where only some has been sent, such as the care before a later tip, that part. */
        paidOutPart: moneyField.optional(),
        /** Whether they are in a payout that the provider has yet to finish. */
        sending: z.boolean().default(false),
        account: sessionAccountSchema,
      })
    ),
  }),
  payouts: defineRoute({
    method: 'GET',
    path: '/payouts',
    summary: 'Transfers to your bank account, newest first',
    access: ['caregiver'],
    query: pageQuery,
    response: pageOf(
      payoutSchema.extend({
        /** They add up to `amount`. */
        lines: z.array(payoutLineSchema),
      })
    ),
  }),
  setupLink: defineRoute({
    method: 'POST',
    path: '/payout-setup-links',
    summary: 'A one-time link to the page that takes your bank details',
    access: ['caregiver'],
    repeatable: true,
    response: z.object({ url: z.string(), expiresAt: instantField }),
  }),
};

export type EarningsSummary = RouteReply<typeof earningsRoutes.summary>;
export type SessionEarning = RouteReply<typeof earningsRoutes.sessions>['items'][number];
export type PayoutSummary = RouteReply<typeof earningsRoutes.payouts>['items'][number];
