import { alertRoutes, notificationRoutes } from '@tendnest/shared';
import { amend, type Amendment } from '../amendments';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

/** Without ids, all of them. */
function readMark(ids?: string[]): Amendment[] {
  const isLeft = ({ id }: { id: string }): boolean => ids !== undefined && !ids.includes(id);
  return [
    amend(notificationRoutes.list, (list) => ({
      ...list,
      items: list.items.map((item) => (isLeft(item) ? item : { ...item, read: true })),
    })),
    amend(notificationRoutes.unread, ({ count, unseen }) => ({
      count: ids ? Math.max(0, count - ids.length) : 0,
      unseen: unseen.filter(isLeft),
    })),
  ];
}

export const useInbox = readsPages(notificationRoutes.list, { shows: ['inbox', 'people'] });
export const useUnreadNotifications = reads(notificationRoutes.unread, {
  shows: ['inbox'],
  fresh: 'minutes',
});
export const useMarkNotificationRead = writes(notificationRoutes.markRead, {
  changes: ['inbox'],
  atOnce: ({ params }) => readMark([params.id]),
});
export const useMarkInboxRead = writes(notificationRoutes.markAllRead, {
  changes: ['inbox'],
  atOnce: () => readMark(),
});
export const useOneNotification = reads(notificationRoutes.read, { shows: [] });
export const useMarkSeen = writes(notificationRoutes.markSeen, { changes: ['inbox'] });

export const useAlertChoices = reads(alertRoutes.read, { shows: ['account'] });
export const useChooseAlert = writes(alertRoutes.choose, {
  changes: ['account'],
  atOnce: ({ body: { channel, kind, wanted } }) => [
    amend(alertRoutes.read, (choices) => ({
      ...choices,
      [channel]: choices[channel].filter((other) => other !== kind).concat(wanted ? kind : []),
    })),
  ],
});
