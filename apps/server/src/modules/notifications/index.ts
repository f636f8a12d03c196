export { InboxService } from './inbox.service';
export type { Notice, NoticeWithSubject } from './notice';
export { NotificationsService } from './notifications.service';
export { NotificationsModule } from './notifications.module';
export { alertChosen } from './alerts/alerts.events';
export { nextMorning } from './alerts/timing.rules';
