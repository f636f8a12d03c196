import { z } from 'zod';
import { defineRoute, pageOf, pageQuery, type SocketEvent } from '../contract';
import { applicationStatusField, jobSummarySchema } from '../jobs';

const feedJobSchema = jobSummarySchema.extend({
  distanceM: z.int(),
  /** Whether the caregiver is free for the job's first twelve weeks, or what stands in the way. */
  fit: z.enum(['free', 'partly', 'booked', 'time_off', 'outside_week']),
  applicationStatus: applicationStatusField.nullable(),
});
export type FeedJob = z.input<typeof feedJobSchema>;

export const feedRoute = defineRoute({
  method: 'GET',
  path: '/feed',
  summary: 'Open jobs for me: urgent ones, then invitations, then the newest within my radius',
  access: ['caregiver'],
  query: pageQuery,
  response: pageOf(feedJobSchema).extend({
    /** Without a complete profile there are no jobs; without availability, no applying. */
    missing: z.enum(['profile', 'availability']).nullable(),
    paused: z.boolean(),
    radiusKm: z.int(),
  }),
});

/** Sent to the caregivers near a job when it is posted, filled or closed. */
export const feedUpdateEvent = { name: 'feed:update', payload: z.object({}) } satisfies SocketEvent;
