export { Notifications, type Notice } from './notifications';
export { NotificationsModule } from './notifications.module';
