export { InboxService } from './inbox.service';
export { NotificationsService, type Notice } from './notifications.service';
export { NotificationsModule } from './notifications.module';
