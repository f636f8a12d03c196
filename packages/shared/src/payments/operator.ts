import { z } from 'zod';
import { moneyField, signedMoneyField } from '../basics';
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

export const moneyConcernNames = {
  debt: 'Debt',
  stuck: 'Stuck operation',
  failed_release: 'Hold not released',
  unexpected_capture: 'Unexpected capture',
  failed_refund: 'Failed refund',
  failed_payout: 'Failed payout',
  blocked_payout: 'Blocked payout',
  doubtful_payout: 'Payout in doubt',
  withheld: 'Withheld pay',
  unclaimed: 'Unclaimed pay',
  chargeback: 'Chargeback',
  difference: 'Difference',
  unknown_amount: 'Unknown amount',
  unknown_payment: 'Unknown payment',
  unknown_payout: 'Unknown payout',
} as const;
export type MoneyConcernKind = keyof typeof moneyConcernNames;
const concernKindField = z.enum(Object.keys(moneyConcernNames) as MoneyConcernKind[]);

const retryResultSchema = z.object({
  result: z.enum(['done', 'waiting', 'failed']),
  message: z.string(),
});
export type RetryResult = z.output<typeof retryResultSchema>;

export const ledgerAccountNames = {
  collected: 'Collected from clients',
  paid_out: 'Paid out to caregivers',
  fees: 'Platform fees',
  losses: 'Chargeback losses',
  pending: 'Earnings, pending',
  frozen: 'Earnings, frozen',
  available: 'Earnings, ready for payout',
  sending: 'Payouts on their way',
  refunds_due: 'Refunds owed to clients',
  debts: 'Owed by clients',
  uncollected: 'Care not yet paid for',
} as const;
export type LedgerAccount = keyof typeof ledgerAccountNames;

/** Days in UTC, both included. */
const ledgerPeriod = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'End on or after the first day' });

export const moneyOperatorRoutes = {
  concerns: defineRoute({
    method: 'GET',
    path: '/operator/money/concerns',
    summary: 'Money that needs a person, oldest first',
    access: ['operator'],
    query: pageQuery.extend({ kind: concernKindField.optional() }),
    response: pageOf(
      z.object({
        id: idField,
        kind: concernKindField,
        since: instantField,
        amount: moneyField,
        detail: z.string(),
        /** Null, like the name, for somebody whom a restore has lost. */
        memberId: idField.nullable(),
        memberName: z.string().nullable(),
        bookingId: idField.nullable(),
        sessionId: idField.nullable(),
        providerId: z.string().nullable(),
        payoutId: idField.nullable(),
        refundId: idField.nullable(),
      })
    ),
  }),
  retry: defineRoute({
    method: 'POST',
    path: '/operator/money/concerns/:id/retry',
    summary: 'Tries the charge, refund or payout again, or asks the provider again',
    access: ['operator'],
    params: idParams,
    response: retryResultSchema,
  }),
  writeOff: defineRoute({
    method: 'POST',
    path: '/operator/money/concerns/:id/write-off',
    summary: 'Gives up on a debt, so that the client can book again',
    access: ['operator'],
    params: idParams,
    body: z.object({ reason: textField(500, 'Say why the debt is written off') }),
  }),
  keep: defineRoute({
    method: 'POST',
    path: '/operator/money/concerns/:id/keep',
    summary: "Accepts an unexpected capture as the session's payment",
    access: ['operator'],
    params: idParams,
    body: z.object({ reason: textField(500, 'Say how you know that it was due') }),
  }),
  settle: defineRoute({
    method: 'POST',
    path: '/operator/money/concerns/:id/settle',
    summary: 'Record that unclaimed earnings, or money that a restore lost, were settled by hand',
    access: ['operator'],
    params: idParams,
    body: z.object({ reason: textField(500, 'Say where the money went') }),
  }),
  recordCapture: defineRoute({
    method: 'POST',
    path: '/operator/money/concerns/:id/captured-amount',
    summary: 'Say how much a partial capture took, where the provider does not',
    access: ['operator'],
    params: idParams,
    body: z.object({
      amount: moneyField,
      reason: textField(500, 'Say where you found the amount'),
    }),
  }),
  pause: defineRoute({
    method: 'GET',
    path: '/operator/money/pause',
    summary: 'The time that a restore lost, for as long as money is paused',
    access: ['operator'],
    response: z.object({
      lostTime: z.object({ start: instantField, end: instantField }).nullable(),
    }),
  }),
  ledger: defineRoute({
    method: 'GET',
    path: '/operator/money/ledger',
    summary: "A period's ledger lines, newest first",
    access: ['operator'],
    query: ledgerPeriod.safeExtend(pageQuery.shape),
    response: pageOf(
      z.object({
        at: instantField,
        kind: z.string(),
        account: z.enum(Object.keys(ledgerAccountNames) as LedgerAccount[]),
        /** A debit is above zero and a credit below. */
        amount: signedMoneyField,
        memberName: z.string().nullable(),
        bookingId: idField.nullable(),
      })
    ),
  }),
  ledgerExport: defineRoute({
    method: 'GET',
    path: '/operator/money/ledger.csv',
    summary: 'Every ledger line of a period',
    access: ['operator'],
    query: ledgerPeriod,
    produces: 'text/csv',
  }),
};
