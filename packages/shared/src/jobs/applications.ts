import { z } from 'zod';
import { hourlyRateField, moneyField, personSchema } from '../basics';
import { caregiverSummarySchema } from '../caregivers';
import {
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  textField,
  versionField,
} from '../contract';
import { jobSummarySchema } from './job';
import { intervalSchema, quoteSchema } from './timing';

export const APPLICATION_NOTE_LENGTH = 500;

/**
 * An invited caregiver who says yes has `applied`. `accepted` and `declined` are the client's
 * answers, and `withdrawn` is the caregiver's no.
 */
export const applicationStatusField = z.enum([
  'invited',
  'applied',
  'accepted',
  'declined',
  'withdrawn',
]);
export type ApplicationStatus = z.output<typeof applicationStatusField>;

export const applicationNoteInput = z.object({ note: textField(APPLICATION_NOTE_LENGTH) });

export const applicationInput = applicationNoteInput.extend({
  /** Without one, the job's. */
  rate: hourlyRateField.optional(),
  /** The job's, as it was on screen. If its terms have changed since, nothing is sent. */
  termsVersion: versionField.optional(),
});

const applicationSchema = z.object({
  id: idField,
  jobId: idField,
  status: applicationStatusField,
  invited: z.boolean(),
  /** They had applied, and are `invited` again because the job's terms changed. */
  askedAgain: z.boolean(),
  /** What accepting it books. */
  rate: moneyField,
  note: z.string(),
  invitationNote: z.string(),
  createdAt: instantField,
});
export type JobApplication = z.input<typeof applicationSchema>;

const applicantSchema = applicationSchema.extend({
  caregiver: caregiverSummarySchema,
  distanceM: z.number().nullable(),
  /**
   * How many of the quote's sessions a booking would cover; null unless the job is open. While they
   * are only `invited`, those outside their usual week are left out.
   */
  freeSessions: z.int().nullable(),
});
export type JobApplicant = z.input<typeof applicantSchema>;

const ownApplicationSchema = applicationSchema.extend({
  job: jobSummarySchema,
  /** Accepted, and the client has confirmed and paid. */
  booked: z.boolean(),
});
export type OwnApplication = z.input<typeof ownApplicationSchema>;

const openJobSchema = jobSummarySchema.extend({
  application: applicationSchema.pick({ id: true, status: true, rate: true }).nullable(),
});
export type OpenJob = z.input<typeof openJobSchema>;

/** What a caregiver should know of their own calendar before saying yes. */
export const calendarFitSchema = z.object({
  clashes: z.array(
    intervalSchema.extend({ reason: z.enum(['booked', 'time_off', 'outside_week']) })
  ),
  /** Sessions with too little time to travel from the one before, or on to the one after. */
  tightJourneys: z.array(
    z.object({
      start: instantField,
      other: z.enum(['before', 'after']),
      distanceM: z.int(),
      gapMin: z.int(),
      travelMin: z.int(),
    })
  ),
});
export type CalendarFit = z.input<typeof calendarFitSchema>;

export const jobOfferSchema = jobSummarySchema.extend({
  description: z.string(),
  client: personSchema,
  distanceM: z.number().nullable(),
  /** The sessions still to start, with take-home pay. */
  quote: quoteSchema,
  /** How many of those sessions the caregiver is free for. */
  freeSessions: z.int(),
  ...calendarFitSchema.shape,
  termsVersion: versionField,
  /** What the caregiver must add before applying. */
  missing: z.enum(['profile', 'availability', 'care_type']).nullable(),
  application: applicationSchema.nullable(),
  booked: z.boolean(),
});
export type JobOffer = z.input<typeof jobOfferSchema>;

export const applicationRoutes = {
  offer: defineRoute({
    method: 'GET',
    path: '/jobs/:id/offer',
    summary: 'A job as a caregiver sees it, with take-home pay',
    access: ['caregiver'],
    params: idParams,
    response: jobOfferSchema,
  }),
  apply: defineRoute({
    method: 'POST',
    path: '/jobs/:id/applications',
    summary: 'Apply to a job, or say yes to an invitation',
    access: ['caregiver'],
    params: idParams,
    body: applicationInput,
    response: applicationSchema,
  }),
  withdraw: defineRoute({
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: 'Withdraw my application, or say no to an invitation',
    access: ['caregiver'],
    params: idParams,
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/applications',
    summary: 'My applications and invitations, newest first',
    access: ['caregiver'],
    query: pageQuery,
    response: pageOf(ownApplicationSchema),
  }),
  openJobs: defineRoute({
    method: 'GET',
    path: '/caregivers/:id/jobs',
    summary: "My open jobs, newest first, each with this caregiver's application or invitation",
    access: ['client'],
    params: idParams,
    response: z.object({ items: z.array(openJobSchema) }),
  }),
  invite: defineRoute({
    method: 'POST',
    path: '/jobs/:id/invitations',
    summary: 'Invite a caregiver to one of my open jobs',
    access: ['client'],
    params: idParams,
    body: applicationNoteInput.extend({ caregiverId: idField }),
    response: applicationSchema,
  }),
  applicants: defineRoute({
    method: 'GET',
    path: '/jobs/:id/applications',
    summary: 'Who applied or was invited to my job, earliest first',
    access: ['client'],
    params: idParams,
    query: pageQuery,
    response: pageOf(applicantSchema),
  }),
  decline: defineRoute({
    method: 'POST',
    path: '/applications/:id/decline',
    summary: 'Turn an applicant down, or take an invitation back',
    access: ['client'],
    params: idParams,
  }),
};
