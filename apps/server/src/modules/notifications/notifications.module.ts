import { Module } from '@nestjs/common';
import { NotificationInbox } from './notification-inbox';
import { Notifications } from './notifications';
import { NotificationsController } from './notifications.controller';

@Module({
  controllers: [NotificationsController],
  providers: [NotificationInbox, Notifications],
  exports: [Notifications],
})
export class NotificationsModule {}
