export { InboxService } from './inbox.service';
export { NotificationsService, type Notice, type NoticeWithSubject } from './notifications.service';
export { NotificationsModule } from './notifications.module';
