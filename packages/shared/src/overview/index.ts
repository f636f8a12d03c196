import { z } from 'zod';
import { careTypeField, personSchema, signedMoneyField } from '../basics';
import { sessionStatusField } from '../bookings';
import {
  dayField,
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  queryNumber,
  weekdayField,
} from '../contract';
import { jobSummarySchema } from '../jobs';

/** Counting stops here, so that it takes no longer in a large marketplace. */
export const WATCHLIST_COUNT_LIMIT = 200;

const sessionListField = z.enum(['live', 'missed', 'unsecured']);
const jobListField = z.enum(['requests', 'jobs']);
export type SessionWatchlist = z.output<typeof sessionListField>;
export type JobWatchlist = z.output<typeof jobListField>;
export type Watchlist = SessionWatchlist | JobWatchlist;
export const WATCHLISTS: Watchlist[] = [...sessionListField.options, ...jobListField.options];

const watchedSessionSchema = z.object({
  id: idField,
  bookingId: idField,
  careType: careTypeField,
  client: personSchema,
  caregiver: personSchema,
  town: z.string(),
  timeZone: z.string(),
  start: instantField,
  end: instantField,
  status: sessionStatusField,
  checkInAt: instantField.nullable(),
  closedAt: instantField.nullable(),
});
export type WatchedSession = z.output<typeof watchedSessionSchema>;

const watchedJobSchema = jobSummarySchema
  .pick({ id: true, urgent: true, direct: true, title: true, town: true, timeZone: true })
  .extend({
    client: personSchema,
    start: instantField,
    createdAt: instantField,
    expiresAt: instantField.nullable(),
  });
export type WatchedJob = z.output<typeof watchedJobSchema>;

const operatorJobSchema = jobSummarySchema.extend({
  ...watchedJobSchema.shape,
  description: z.string(),
  /** Whom a booking request is for. */
  asked: personSchema.nullable(),
  /** Both count those that wait for an answer. */
  invitations: z.int(),
  applications: z.int(),
  bookingId: idField.nullable(),
});
export type OperatorJob = z.output<typeof operatorJobSchema>;

const weekSchema = z.object({
  firstDay: dayField,
  lastDay: dayField,
  /** Confirmed in the week. */
  bookings: z.int(),
  /** What the ledger's fees account gained, after refunds. */
  fees: signedMoneyField,
  jobsPosted: z.int(),
  /** Those of them for which a booking has been confirmed since. */
  jobsFilled: z.int(),
  /** Those of the rest that are still open. */
  jobsOpen: z.int(),
  /** Who had a booking confirmed in the week. */
  families: z.int(),
  /** Those of them who had completed a session by then. */
  returningFamilies: z.int(),
});

export const overviewRoutes = {
  counts: defineRoute({
    method: 'GET',
    path: '/operator/today',
    summary: `How long each of today's lists is, up to ${WATCHLIST_COUNT_LIMIT}`,
    access: ['operator'],
    response: z.object({
      live: z.int(),
      missed: z.int(),
      unsecured: z.int(),
      requests: z.int(),
      jobs: z.int(),
    }),
  }),
  sessions: defineRoute({
    method: 'GET',
    path: '/operator/today/sessions',
    summary: 'Sessions that are under way, were just missed, or are near and have no hold',
    access: ['operator'],
    query: pageQuery.extend({ list: sessionListField.default('live') }),
    response: pageOf(watchedSessionSchema),
  }),
  jobs: defineRoute({
    method: 'GET',
    path: '/operator/today/jobs',
    summary: 'Requests that wait for a caregiver, or open jobs to which nobody has applied',
    access: ['operator'],
    query: pageQuery.extend({ list: jobListField.default('jobs') }),
    response: pageOf(watchedJobSchema),
  }),
  weeks: defineRoute({
    method: 'GET',
    path: '/operator/today/weeks',
    summary: 'Totals of the last 12 weeks, newest first. Asking has stale ones counted again',
    access: ['operator'],
    query: z.object({ firstWeekday: queryNumber(weekdayField).default(1) }),
    response: z.object({
      /** A week is left out until its first count. */
      weeks: z.array(weekSchema),
      /** When the stalest of them was counted. */
      countedAt: instantField.nullable(),
      /** Newer totals are on their way, so ask again in a moment. */
      counting: z.boolean(),
    }),
  }),
  job: defineRoute({
    method: 'GET',
    path: '/operator/jobs/:id',
    summary: 'A job, booking request or quick-care request',
    access: ['operator'],
    params: idParams,
    response: operatorJobSchema,
  }),
};
