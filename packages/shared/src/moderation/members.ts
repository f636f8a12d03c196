import { z } from 'zod';
import { personSchema } from '../basics';
import {
  ANY_MEMBER,
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  textField,
} from '../contract';
import { attendanceRecordSchema } from '../reviews';
import { moderationReason } from './reports';

export const incidentNames = {
  late: 'Late arrival',
  no_show: 'No-show',
  late_cancellation: 'Late cancellation',
};
export type IncidentKind = keyof typeof incidentNames;

const memberEntrySchema = personSchema.extend({
  role: z.enum(ANY_MEMBER),
  standing: z.enum(['active', 'suspended', 'deleted']),
  town: z.string().nullable(),
  createdAt: instantField,
});
export type MemberEntry = z.output<typeof memberEntrySchema>;

const operatorMemberSchema = memberEntrySchema.extend({
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  record: attendanceRecordSchema.nullable(),
  emailUnconfirmed: z.boolean(),
  upcomingSessions: z.int(),
  openReports: z.int(),
  removals: z.int(),
  /** Why they were last suspended or reinstated. */
  standingReason: z.string().nullable(),
});
export type OperatorMember = z.output<typeof operatorMemberSchema>;

const suspensionPreviewSchema = z.object({
  sessions: z.int(),
  /** How many of those belong to a booking that awaits payment. */
  unpaid: z.int(),
  firstStart: instantField.nullable(),
  /** A session has begun, and will run to its end. */
  inProgress: z.boolean(),
});
export type SuspensionPreview = z.output<typeof suspensionPreviewSchema>;

/** The refusal of a suspension that would not cancel `expectedSessions`. */
export const SESSIONS_CHANGED = 'sessions_changed';

export const memberOperatorRoutes = {
  find: defineRoute({
    method: 'GET',
    path: '/operator/members',
    summary: 'Members by part of a name, or a whole email address or phone number',
    access: ['operator'],
    query: pageQuery.extend({ q: textField(254).default('') }),
    response: pageOf(memberEntrySchema),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/operator/members/:id',
    summary: "A member's standing and record",
    access: ['operator'],
    params: idParams,
    response: operatorMemberSchema,
  }),
  suspensionPreview: defineRoute({
    method: 'GET',
    path: '/operator/members/:id/suspension',
    summary: 'The sessions that suspending a member would cancel',
    access: ['operator'],
    params: idParams,
    response: suspensionPreviewSchema,
  }),
  suspend: defineRoute({
    method: 'POST',
    path: '/operator/members/:id/suspend',
    summary: 'Sign a member out, hide them and cancel their future sessions',
    access: ['operator'],
    params: idParams,
    body: moderationReason.extend({ expectedSessions: z.int().min(0).optional() }),
  }),
  reinstate: defineRoute({
    method: 'POST',
    path: '/operator/members/:id/reinstate',
    summary: 'End a suspension',
    access: ['operator'],
    params: idParams,
    body: moderationReason,
  }),
  confirmEmail: defineRoute({
    method: 'POST',
    path: '/operator/members/:id/confirm-email',
    summary: "Vouch for a member's email, so that it can reset their password",
    access: ['operator'],
    params: idParams,
    body: moderationReason,
  }),
  incidents: defineRoute({
    method: 'GET',
    path: '/operator/members/:id/incidents',
    summary: "A caregiver's late arrivals, no-shows and late cancellations",
    access: ['operator'],
    params: idParams,
    query: pageQuery,
    response: pageOf(
      z.object({
        id: idField,
        kind: z.enum(Object.keys(incidentNames) as IncidentKind[]),
        occurredAt: instantField,
        excuse: z.string().nullable(),
      })
    ),
  }),
  excuse: defineRoute({
    method: 'POST',
    path: '/operator/incidents/:id/excuse',
    summary: "Take an incident, named by its session, off a caregiver's record",
    access: ['operator'],
    params: idParams,
    body: moderationReason,
  }),
};
