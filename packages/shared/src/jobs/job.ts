import { z } from 'zod';
import { careTypeField, hourlyRateField, moneyField, personSchema, withFallback } from '../basics';
import {
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  textField,
  type SocketEvent,
} from '../contract';
import { dependantOutlineSchema, DEPENDANTS_PER_FAMILY, dependantSchema } from '../families';
import { addressSchema } from '../places';
import { jobTimingInput, quoteSchema, recurrenceSchema } from './timing';

export const JOB_TITLE_LENGTH = 80;
export const JOB_DESCRIPTION_LENGTH = 2000;

export const JOB_KINDS = ['one_off', 'recurring', 'long_term'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

export const jobKindNames: Record<JobKind, string> = withFallback(
  {
    one_off: 'One-off',
    recurring: 'Recurring',
    long_term: 'Long-term',
  },
  'Other'
);

/**
 * Quick care and booking requests start as `awaiting_hold`, which nobody else sees. A booking
 * request is then `requested`, and never `open`.
 */
export const jobStatusField = z.enum([
  'awaiting_hold',
  'requested',
  'open',
  'filled',
  'closed',
  'expired',
]);
export type JobStatus = z.output<typeof jobStatusField>;

/** What a posted job and a quick-care request both say. */
export const careNeedInput = z.object({
  careType: careTypeField,
  description: textField(JOB_DESCRIPTION_LENGTH),
  dependantIds: z.array(idField).min(1, 'Choose who needs care').max(DEPENDANTS_PER_FAMILY),
  address: addressSchema,
  rate: hourlyRateField,
  /** Made by the caller. Sending it again, after a lost reply, gives the same job. */
  requestKey: z.string().min(8).max(64).optional(),
});

export const jobInput = careNeedInput
  .extend({
    ...jobTimingInput.shape,
    kind: z.enum(JOB_KINDS, 'Choose how often'),
    title: textField(JOB_TITLE_LENGTH, 'Give the job a title'),
  })
  .superRefine(({ kind, recurrence }, context) => {
    const refuse = (path: string[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    if (kind === 'one_off') {
      if (recurrence) refuse(['kind'], 'A one-off job does not repeat');
    } else if (!recurrence) refuse(['recurrence', 'weekdays'], 'Choose at least one day');
    else if (kind === 'recurring' && !recurrence.until) {
      refuse(['recurrence', 'until'], 'Choose the last day');
    }
  });

/** What any caregiver may know of a job: no street, position, names or notes. */
export const jobSummarySchema = z.object({
  id: idField,
  careType: careTypeField,
  kind: z.enum(JOB_KINDS),
  urgent: z.boolean(),
  /** Asked of one caregiver, as a booking request. */
  direct: z.boolean().default(false),
  status: jobStatusField,
  title: z.string(),
  town: z.string(),
  timeZone: z.string(),
  start: instantField,
  /** Where visits differ, the longest. */
  durationMin: z.int(),
  recurrence: recurrenceSchema.nullable(),
  rate: moneyField,
  dependants: z.array(dependantOutlineSchema),
  createdAt: instantField,
});
export type JobSummary = z.input<typeof jobSummarySchema>;

const ownJobSchema = jobSummarySchema.extend({
  /** Applications that wait for the client's answer. */
  applicantCount: z.int(),
  hire: z
    .object({ bookingId: idField, confirmed: z.boolean(), caregiver: personSchema })
    .nullable(),
});
export type OwnJob = z.input<typeof ownJobSchema>;

export const ownJobDetailSchema = ownJobSchema.extend({
  description: z.string(),
  address: addressSchema,
  dependants: z.array(dependantSchema),
  /** The sessions still to start. */
  quote: quoteSchema,
  /** Whether an operator took the job down. */
  removed: z.boolean(),
});
export type OwnJobDetail = z.input<typeof ownJobDetailSchema>;

export const jobRoutes = {
  post: defineRoute({
    method: 'POST',
    path: '/jobs',
    summary: 'Post a job',
    access: ['client'],
    adds: 'job',
    keyField: 'requestKey',
    body: jobInput,
    response: ownJobDetailSchema,
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/jobs',
    summary: 'My jobs, newest first',
    access: ['client'],
    query: pageQuery.extend({ show: z.enum(['current', 'past']).default('current') }),
    response: pageOf(ownJobSchema),
  }),
  detail: defineRoute({
    method: 'GET',
    path: '/jobs/:id',
    summary: 'One of my jobs',
    access: ['client'],
    params: idParams,
    response: ownJobDetailSchema,
  }),
  edit: defineRoute({
    method: 'PUT',
    path: '/jobs/:id',
    summary: 'Change an open job. If more than its words change, its applicants are asked again',
    access: ['client'],
    params: idParams,
    body: jobInput,
    response: ownJobDetailSchema,
  }),
  close: defineRoute({
    method: 'POST',
    path: '/jobs/:id/close',
    summary: 'Stop looking, and tell the applicants',
    access: ['client'],
    params: idParams,
  }),
};

/** Sent to a job's client and its applicants when it, or an application to it, changes. */
export const jobUpdateEvent = {
  name: 'job:update',
  payload: z.object({ jobId: idField }),
} satisfies SocketEvent;
