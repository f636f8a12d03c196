import { z } from 'zod';
import {
  ANY_MEMBER,
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  type SocketEvent,
} from '../contract';

export * from './alerts';

/**
 * What a notification opens. A dispute, receipt or review request goes by its session's id, and a
 * chat by the other person's.
 */
const notificationSubjectSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum([
      'job',
      'quick_care',
      'booking_request',
      'session',
      'dispute',
      'receipt',
      'review_request',
      'chat',
      'caregiver',
      'caregiver_reviews',
    ]),
    id: idField,
  }),
  z.object({
    type: z.enum([
      'applications',
      'earnings',
      'my_profile',
      'my_reviews',
      'jobs_feed',
      'support',
      'account',
    ]),
  }),
]);
export type NotificationSubject = z.output<typeof notificationSubjectSchema>;

const notificationSchema = z.object({
  id: idField,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  subject: notificationSubjectSchema.nullable(),
  urgent: z.boolean(),
  read: z.boolean(),
  createdAt: instantField,
});
export type InboxNotification = z.output<typeof notificationSchema>;

export const notificationArrived = {
  name: 'notification:new',
  payload: notificationSchema,
} satisfies SocketEvent;

/** Earlier notifications have been corrected or taken back. */
export const inboxUpdateEvent = {
  name: 'inbox:update',
  payload: z.object({}),
} satisfies SocketEvent;

/** The unread count stops here, and the app shows "99+". */
export const MOST_UNREAD_NOTIFICATIONS = 100;

export const notificationRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: "The caller's notifications, newest first",
    access: ANY_MEMBER,
    query: pageQuery,
    response: pageOf(notificationSchema),
  }),
  unread: defineRoute({
    method: 'GET',
    path: '/notifications/unread',
    summary: `How many are unread, up to ${MOST_UNREAD_NOTIFICATIONS}`,
    access: ANY_MEMBER,
    response: z.object({
      count: z.int(),
      /** Those that go by mail or SMS too. The app marks each as seen once it shows its subject. */
      unseen: z.array(z.object({ id: idField, subject: notificationSubjectSchema })),
    }),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/notifications/:id',
    summary: 'The one that a mail or SMS links to. Fetching it does not mark it',
    access: ANY_MEMBER,
    params: idParams,
    response: notificationSchema,
  }),
  markSeen: defineRoute({
    method: 'POST',
    path: '/notifications/seen',
    summary: 'Mark several as read, which stops the mail and SMS that would follow them',
    access: ANY_MEMBER,
    body: z.object({ ids: z.array(idField).max(MOST_UNREAD_NOTIFICATIONS) }),
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one as read',
    access: ANY_MEMBER,
    params: idParams,
  }),
  markAllRead: defineRoute({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all as read',
    access: ANY_MEMBER,
  }),
};
