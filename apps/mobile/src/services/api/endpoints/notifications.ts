import { notificationRoutes } from '@tendnest/shared';
import { reads, readsPages, writes } from '../hooks';

const refreshes = [notificationRoutes.list, notificationRoutes.unread];

export const useInbox = readsPages(notificationRoutes.list);
export const useUnreadNotifications = reads(notificationRoutes.unread);
export const useMarkNotificationRead = writes(notificationRoutes.markRead, { refreshes });
export const useMarkInboxRead = writes(notificationRoutes.markAllRead, { refreshes });
