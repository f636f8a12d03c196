import { notificationRoutes } from '@tendnest/shared';
import { amend, type Amendment } from '../amendments';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

/** Without an id, all of them. */
function readMark(id?: string): Amendment[] {
  return [
    amend(notificationRoutes.list, (list) => ({
      ...list,
      items: list.items.map((item) => (id && item.id !== id ? item : { ...item, read: true })),
    })),
    amend(notificationRoutes.unread, ({ count }) => ({ count: id ? Math.max(0, count - 1) : 0 })),
  ];
}

export const useInbox = readsPages(notificationRoutes.list, { shows: ['inbox', 'people'] });
export const useUnreadNotifications = reads(notificationRoutes.unread, {
  shows: ['inbox'],
  fresh: 'minutes',
});
export const useMarkNotificationRead = writes(notificationRoutes.markRead, {
  changes: ['inbox'],
  atOnce: ({ params }) => readMark(params.id),
});
export const useMarkInboxRead = writes(notificationRoutes.markAllRead, {
  changes: ['inbox'],
  atOnce: () => readMark(),
});
