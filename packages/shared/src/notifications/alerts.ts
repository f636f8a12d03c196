import { z } from 'zod';
import { ANY_MEMBER, defineRoute, idParams } from '../contract';

const alertChannelField = z.enum(['mail', 'sms']);
export type AlertChannel = z.output<typeof alertChannelField>;

const alertKindField = z.enum([
  'urgent',
  'quick_care',
  'requests',
  'messages',
  'reminders',
  'visit_reports',
  'digest',
]);
export type AlertKind = z.output<typeof alertKindField>;
export const ALERT_KINDS = alertKindField.options;

export const alertKindNames: Record<AlertKind, string> = {
  urgent: 'Urgent updates',
  quick_care: 'Quick care requests',
  requests: 'Requests and answers',
  messages: 'Unread messages',
  reminders: 'Session reminders',
  visit_reports: 'Visit reports',
  digest: 'New jobs that fit',
};

export const alertRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/me/alerts',
    summary: 'The kinds of news wanted on each channel, while `/me` has that channel on',
    access: ANY_MEMBER,
    response: z.object({ mail: z.array(alertKindField), sms: z.array(alertKindField) }),
  }),
  choose: defineRoute({
    method: 'PUT',
    path: '/me/alerts',
    summary: 'Turn one kind of news on or off for one channel',
    access: ANY_MEMBER,
    body: z.object({ channel: alertChannelField, kind: alertKindField, wanted: z.boolean() }),
  }),
};

const unsubscribeLink = {
  path: '/unsubscribe/:token/:kind',
  access: 'public',
  params: z.object({ token: z.string().regex(/^[\w-]{1,100}$/), kind: alertKindField }),
  produces: 'text/html',
} as const;

export const alertPageRoutes = {
  open: defineRoute({
    method: 'GET',
    path: '/open/:id',
    summary: 'The page that a mail or SMS links to. It hands over to the app, and reveals nothing',
    access: 'public',
    params: idParams,
    produces: 'text/html',
  }),
  unsubscribePage: defineRoute({
    ...unsubscribeLink,
    method: 'GET',
    summary: 'The page that the foot of a mail links to. It changes nothing',
  }),
  unsubscribe: defineRoute({
    ...unsubscribeLink,
    method: 'POST',
    summary: "Stop mail of this kind, from that page or a mail program's own button (RFC 8058)",
  }),
};
