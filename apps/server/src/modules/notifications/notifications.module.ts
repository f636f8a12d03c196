import { Module } from '@nestjs/common';
import { InboxService } from './inbox.service';
import { NotificationsService } from './notifications.service';
import { NotificationsController } from './notifications.controller';

@Module({
  controllers: [NotificationsController],
  providers: [InboxService, NotificationsService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
