import type { ScreensOf } from '@/navigation';
import { InboxScreen } from './screens/InboxScreen';
import { LinkedNotificationScreen } from './screens/LinkedNotificationScreen';

export type NotificationsScreens = {
  Notifications: undefined;
  LinkedNotification: { notificationId: string };
};

export const notificationsScreens: ScreensOf<NotificationsScreens> = {
  Notifications: InboxScreen,
  LinkedNotification: LinkedNotificationScreen,
};
