import { z } from 'zod';
import { DAY_MS, moneyField, UNKNOWN_STATUS, withFallback } from '../basics';
import {
  defineRoute,
  EITHER_SIDE,
  idField,
  idParams,
  instantField,
  textField,
  type RouteReply,
} from '../contract';
import { durationText, type Tone } from '../display';
import { accountStages, priceItemNames, sessionAccountSchema } from '../payments';

export const SETTLE_UP_DAYS = 7;
export const SETTLE_UP_MS = SETTLE_UP_DAYS * DAY_MS;
export const MOST_EXTRA_MINUTES = 12 * 60;
/** For each side of one session. */
export const MOST_EXTRAS = 20;
export const EXTRA_NOTE_LENGTH = 200;

/** The code of the 409 for time or a tip that repeats what its sender has not seen agreed. */
export const AGREED_SINCE_SEEN = 'agreed_since_seen';

/** `care` says that a missed session took place after all. */
const extraKindField = z.enum(
  ['time', 'expense', 'tip', 'care'],
  'Choose time, expense, tip or care'
);
export type ExtraKind = z.output<typeof extraKindField>;

const extraStatuses = withFallback(
  {
    pending: { label: 'Waiting', tone: 'warning' },
    approved: { label: 'Agreed', tone: 'success' },
    declined: { label: 'Declined', tone: 'neutral' },
    withdrawn: { label: 'Withdrawn', tone: 'neutral' },
    lapsed: { label: 'Not answered', tone: 'neutral' },
  } satisfies Record<string, { label: string; tone: Tone }>,
  UNKNOWN_STATUS
);
export type ExtraStatus = keyof typeof extraStatuses;

const extraSchema = z.object({
  id: idField,
  kind: extraKindField,
  askedBy: z.enum(EITHER_SIDE),
  status: z.enum(Object.keys(extraStatuses) as ExtraStatus[]),
  /** How the charge that it is part of stands. Null until there is one. */
  paymentStage: sessionAccountSchema.shape.stage.nullable(),
  amount: moneyField,
  minutes: z.int().nullable(),
  note: z.string(),
  /** Needs the token of either side, or an operator's. */
  photoUrl: z.string().nullable(),
  createdAt: instantField,
});
export type SessionExtra = z.input<typeof extraSchema>;

/** "Extra time, 40 min", or "Tip". */
export function extraText({ kind, minutes }: Pick<SessionExtra, 'kind' | 'minutes'>): string {
  return `${priceItemNames[kind]}${minutes ? `, ${durationText(minutes)}` : ''}`;
}

/** "Waiting", then "Agreed", then "Paid" or whatever else became of its charge. */
export function extraStanding({ status, paymentStage }: SessionExtra): {
  label: string;
  tone: Tone;
} {
  return paymentStage ? accountStages[paymentStage] : extraStatuses[status];
}

const minutesField = z
  .int('Enter whole minutes')
  .min(1, 'Enter at least a minute')
  .max(MOST_EXTRA_MINUTES, `Enter up to ${durationText(MOST_EXTRA_MINUTES)}`);
const amountField = moneyField.refine((cents) => cents > 0, 'Enter an amount above zero');
/** The extras that the sender has seen agreed. */
const seenAgreedField = z
  .array(idField)
  .max(MOST_EXTRAS * EITHER_SIDE.length)
  .optional();

const extraInput = z
  .object({
    kind: extraKindField,
    minutes: minutesField.optional(),
    amount: amountField.optional(),
    note: textField(EXTRA_NOTE_LENGTH).optional(),
    /** An upload with the purpose `expense_photo`. */
    photoId: idField.optional(),
    expectedCost: moneyField.optional(),
    seenAgreed: seenAgreedField,
  })
  .superRefine(({ kind, minutes, amount, note }, context) => {
    const need = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (kind === 'time' && minutes === undefined) need('minutes', 'Enter the minutes');
    if ((kind === 'tip' || kind === 'expense') && amount === undefined)
      need('amount', 'Enter an amount');
    if (kind === 'expense' && !note) need('note', 'Say what it was for');
  });

const answerSchema = extraSchema.pick({ id: true, status: true, amount: true });

const phaseField = z.enum(['during', 'after', 'missed', 'closed']);
export type ExtrasPhase = z.output<typeof phaseField>;

export const extraRoutes = {
  ofSession: defineRoute({
    method: 'GET',
    path: '/sessions/:id/extras',
    summary: "A session's extras from the oldest, and what can still be added",
    access: [...EITHER_SIDE, 'operator'],
    params: idParams,
    response: z.object({
      items: z.array(extraSchema),
      phase: phaseField,
      /** When what is unanswered lapses, and nothing more can be added. */
      openUntil: instantField.nullable(),
      /** The other side. */
      personName: z.string(),
      price: moneyField,
      rate: moneyField,
      /** How late the check-out was, until either side has brought that up. */
      lateMinutes: z.int(),
      /** What tips and expenses can still come to. */
      allowance: moneyField,
      /** Whether the client has given their stars. */
      rated: z.boolean(),
      /** For the client: the card that would be charged. */
      cardLabel: z.string().nullable(),
    }),
  }),
  ask: defineRoute({
    method: 'POST',
    path: '/sessions/:id/extras',
    summary: 'Ask for an extra. One that the client makes after the session is charged at once',
    access: EITHER_SIDE,
    adds: 'extra',
    params: idParams,
    body: extraInput,
    response: answerSchema,
  }),
  approve: defineRoute({
    method: 'POST',
    path: '/extras/:id/approve',
    summary: 'Agree to what the other side asked for',
    access: EITHER_SIDE,
    params: idParams,
    body: z.object({ expectedCost: moneyField.optional() }).prefault({}),
    response: answerSchema,
  }),
  decline: defineRoute({
    method: 'POST',
    path: '/extras/:id/decline',
    summary: 'Decline what the other side asked for, or withdraw your own request',
    access: EITHER_SIDE,
    params: idParams,
    response: answerSchema,
  }),
  settleUp: defineRoute({
    method: 'POST',
    path: '/sessions/:id/settle-up',
    summary: "Pay for the caregiver's requests, more time and a tip, all in one charge",
    access: ['client'],
    adds: 'payment',
    params: idParams,
    body: z.object({
      approve: z.array(idField).max(MOST_EXTRAS).default([]),
      minutes: minutesField.optional(),
      tip: moneyField.nullish(),
      expectedCost: moneyField.optional(),
      seenAgreed: seenAgreedField,
    }),
    response: z.object({
      account: sessionAccountSchema,
      /** How this payment stands, whatever became of the session's earlier ones. */
      paymentStage: sessionAccountSchema.shape.stage,
    }),
  }),
};

export type ExtrasOfSession = RouteReply<typeof extraRoutes.ofSession>;
