import type { ScreensOf } from '@/navigation';
import { InboxScreen } from './screens/InboxScreen';

export type NotificationsScreens = {
  Notifications: undefined;
};

export const notificationsScreens: ScreensOf<NotificationsScreens> = { Notifications: InboxScreen };
