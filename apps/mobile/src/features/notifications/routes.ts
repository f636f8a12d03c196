import type { ScreensOf } from '@/navigation';

export type NotificationsScreens = {
  Notifications: undefined;
};

export const notificationsScreens: ScreensOf<NotificationsScreens> = {};
