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

export const SUPPORT_TEXT_LIMIT = 2000;
export const CLOSED_SUPPORT_REQUEST_DAYS = 180;

const supportRequestSchema = z.object({
  id: idField,
  /** An operator wrote first. Their words are the `answer`, and `text` is empty. */
  letter: z.boolean(),
  /** The operator's words to which this replies. */
  inReplyTo: z.string().nullable(),
  text: z.string(),
  /** For a report of an ad, as it stood then. */
  ad: z.object({ id: idField, title: z.string(), link: z.string() }).nullable(),
  createdAt: instantField,
  /** Empty while it waits, or if it was closed without one. */
  answer: z.string(),
  closedAt: instantField.nullable(),
});
export type OwnSupportRequest = z.input<typeof supportRequestSchema>;

const queuedRequestSchema = supportRequestSchema.extend({
  member: personSchema.nullable(),
  /** As typed on the web page, by someone who was not signed in. Nothing proves that it is theirs. */
  email: z.string().nullable(),
});
export type QueuedSupportRequest = z.output<typeof queuedRequestSchema>;

export const supportRoutes = {
  write: defineRoute({
    method: 'POST',
    path: '/me/support-requests',
    summary: 'Write to the operators',
    access: EITHER_SIDE,
    adds: 'message',
    body: z.object({
      text: textField(SUPPORT_TEXT_LIMIT, 'Write your message'),
      /** A letter, or a request that has been answered. */
      replyTo: idField.optional(),
    }),
    response: z.object({ id: idField }),
  }),
  mine: defineRoute({
    method: 'GET',
    path: '/me/support-requests',
    summary: 'What I wrote to the operators and their answers, newest first',
    access: EITHER_SIDE,
    query: pageQuery,
    response: pageOf(supportRequestSchema),
  }),
  page: defineRoute({
    method: 'GET',
    path: '/support',
    summary: 'How to reach the operators without signing in',
    access: 'public',
    produces: 'text/html',
  }),
  submitPage: defineRoute({
    method: 'POST',
    path: '/support',
    summary: 'Write to the operators without signing in',
    access: 'public',
    body: z.object({ email: z.string().default(''), text: z.string().default('') }),
    consumes: 'application/x-www-form-urlencoded',
    produces: 'text/html',
  }),
  queue: defineRoute({
    method: 'GET',
    path: '/operator/support-requests',
    summary:
      'Open requests for help and reports of ads from the oldest, or closed ones from the newest',
    access: ['operator'],
    query: pageQuery.extend({ view: z.enum(['open', 'closed']).default('open') }),
    response: pageOf(queuedRequestSchema),
  }),
  ofMember: defineRoute({
    method: 'GET',
    path: '/operator/members/:id/support-requests',
    summary: 'What a member and the operators have written to each other, newest first',
    access: ['operator'],
    params: idParams,
    query: pageQuery,
    response: pageOf(queuedRequestSchema),
  }),
  sendLetter: defineRoute({
    method: 'POST',
    path: '/operator/members/:id/letters',
    summary: 'Write to a member, in the app and by mail',
    access: ['operator'],
    adds: 'message',
    params: idParams,
    body: z.object({ text: textField(SUPPORT_TEXT_LIMIT, 'Write your message') }),
    response: z.object({ id: idField }),
  }),
  close: defineRoute({
    method: 'POST',
    path: '/operator/support-requests/:id/close',
    summary: 'Close a request, and send its writer the answer if there is one',
    access: ['operator'],
    params: idParams,
    body: z.object({ answer: textField(SUPPORT_TEXT_LIMIT, 'Write your answer').optional() }),
  }),
};
