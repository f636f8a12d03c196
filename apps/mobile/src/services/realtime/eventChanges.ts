import {
  accountChanged,
  contactUpdateEvent,
  feedUpdateEvent,
  inboxUpdateEvent,
  jobUpdateEvent,
  messagesReadEvent,
  moneyUpdateEvent,
  newMessageEvent,
  notificationArrived,
  sessionUpdateEvent,
  writeElsewhereEvent,
  type NotificationSubject,
  type SocketEvent,
} from '@tendnest/shared';
import type { z } from 'zod';
import { TOPICS, type Change, type Topic } from '../api/topics';
import { changesOf } from '../api/writes';

/** What a notification tells that no event of its own does. Any other subject may be anything. */
const NOTIFIED: Partial<Record<NotificationSubject['type'], Topic[]>> = {
  job: ['jobs'],
  quick_care: ['jobs'],
  booking_request: ['jobs'],
  applications: ['jobs'],
  support: ['support'],
  session: [],
  dispute: ['disputes', 'money'],
  receipt: ['money'],
  earnings: ['money'],
  review_request: ['reviews'],
  my_reviews: ['reviews'],
  my_profile: ['profile'],
};

function on<Payload extends z.ZodType>(
  { name }: SocketEvent<Payload>,
  change: (payload: z.input<Payload>) => Change
): [string, (payload: never) => Change] {
  return [name, change];
}

/** What each of the server's events changes, by its name. */
export const eventChanges = new Map([
  on(writeElsewhereEvent, (route) => ({ topics: changesOf(route) })),
  on(contactUpdateEvent, () => ({ topics: ['people'] })),
  on(accountChanged, () => ({ topics: ['account'] })),
  on(jobUpdateEvent, () => ({ topics: ['jobs'] })),
  on(feedUpdateEvent, () => ({ topics: ['feed'] })),
  on(sessionUpdateEvent, ({ sessionId }) => ({ topics: ['sessions'], id: sessionId })),
  on(moneyUpdateEvent, () => ({ topics: ['money'] })),
  on(inboxUpdateEvent, () => ({ topics: ['inbox'] })),
  // Chat writes these two into the messages that it holds.
  on(newMessageEvent, () => ({ topics: ['chats'] })),
  on(messagesReadEvent, () => ({ topics: ['chats'] })),
  on(notificationArrived, ({ subject }) => ({
    topics: ['inbox', ...((subject && NOTIFIED[subject.type]) ?? TOPICS)],
  })),
]);
