import { z } from 'zod';
import { personSchema } from '../basics';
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

export const REPORT_DETAILS_LIMIT = 1000;

/** A report of a `session` is about what the other side did there. */
const kindField = z.enum([
  'profile',
  'photo',
  'video',
  'job',
  'message',
  'review',
  'reply',
  'session',
]);
export type ReportKind = z.output<typeof kindField>;

/** The rules that content can break. A low rating is not among them. */
export const contentRuleNames = {
  unsafe: 'Puts someone at risk',
  abusive: 'Abusive or hateful',
  sexual: 'Sexual or violent',
  private: 'Shares private details',
  dishonest: 'Fake or misleading',
  spam: 'Spam or a scam',
};
export const reportReasonNames = { ...contentRuleNames, other: 'Something else' };
export type ContentRule = keyof typeof contentRuleNames;
export type ReportReason = keyof typeof reportReasonNames;

const ruleField = z.enum(
  Object.keys(contentRuleNames) as ContentRule[],
  'Choose the rule it breaks'
);
export const reportReasonField = z.enum(
  Object.keys(reportReasonNames) as ReportReason[],
  "Choose what's wrong"
);

export const moderationReason = z.object({ reason: textField(500, 'Give a reason') });

const reportSummarySchema = z.object({
  id: idField,
  kind: kindField,
  reason: reportReasonField,
  status: z.enum(['open', 'removed', 'dismissed', 'restored']),
  author: personSchema,
  /** The caregiver of a reported review, or the family that a reported reply answers. */
  counterpart: personSchema.nullable(),
  reporter: personSchema,
  /** The screening of public text raised it, so its reporter is no member. */
  automatic: z.boolean(),
  createdAt: instantField,
});
export type ReportSummary = z.output<typeof reportSummarySchema>;

const reportDetailSchema = reportSummarySchema.extend({
  details: z.string(),
  /** As it stood when reported. */
  text: z.string(),
  stars: z.int().nullable(),
  mediaUrl: z.string().nullable(),
  /** Null where it no longer shows. */
  currentText: z.string().nullable(),
  /** For a report of a session. */
  session: z
    .object({ id: idField, bookingId: idField, start: instantField, timeZone: z.string() })
    .nullable(),
  /** For a report of a review or of its reply: both as they stand now. */
  review: z
    .object({ sessionId: idField, stars: z.int(), text: z.string(), reply: z.string().nullable() })
    .nullable(),
  /** Of the session that was reported or reviewed. */
  disputeId: idField.nullable(),
  /** Whether the chat between its author and its reporter can be read. */
  opensChat: z.boolean(),
  openReports: z.int(),
  removable: z.boolean(),
  restorable: z.boolean(),
  decision: z.string().nullable(),
  decidedAt: instantField.nullable(),
});
export type ReportDetail = z.output<typeof reportDetailSchema>;

export const reportRoutes = {
  file: defineRoute({
    method: 'POST',
    path: '/reports',
    summary: 'Report a person, something they wrote or uploaded, or an ad',
    access: EITHER_SIDE,
    body: z
      .object({
        kind: z.enum([...kindField.options, 'ad']),
        subjectId: idField,
        reason: reportReasonField,
        details: textField(REPORT_DETAILS_LIMIT).default(''),
      })
      .refine(({ reason, details }) => reason !== 'other' || details, {
        path: ['details'],
        error: "Tell us what's wrong",
      }),
    response: z.object({ id: idField }),
  }),
  queue: defineRoute({
    method: 'GET',
    path: '/operator/reports',
    summary: 'Open reports, those about safety and then the oldest first; or closed ones',
    access: ['operator'],
    query: pageQuery.extend({
      view: z.enum(['open', 'closed']).default('open'),
      authorId: idField.optional(),
    }),
    response: pageOf(reportSummarySchema),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/operator/reports/:id',
    summary: 'A report with the content it is about',
    access: ['operator'],
    params: idParams,
    response: reportDetailSchema,
  }),
  remove: defineRoute({
    method: 'POST',
    path: '/operator/reports/:id/remove',
    summary: 'Remove the content and close every report of it',
    access: ['operator'],
    params: idParams,
    body: moderationReason.extend({ rule: ruleField }),
  }),
  dismiss: defineRoute({
    method: 'POST',
    path: '/operator/reports/:id/dismiss',
    summary: 'Close this report and leave the content',
    access: ['operator'],
    params: idParams,
    body: moderationReason,
  }),
  restore: defineRoute({
    method: 'POST',
    path: '/operator/reports/:id/restore',
    summary: 'Put back a removed review or reply',
    access: ['operator'],
    params: idParams,
    body: moderationReason,
  }),
};
