import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AlertChoice } from './alerts/alert-choice.entity';
import { AlertChoicesService } from './alerts/alert-choices.service';
import { AlertsController } from './alerts/alerts.controller';
import { AlertsService } from './alerts/alerts.service';
import { PendingAlert } from './alerts/pending-alert.entity';
import { UnsubscribeLink } from './alerts/unsubscribe-link.entity';
import { UnsubscribeService } from './alerts/unsubscribe.service';
import { InboxService } from './inbox.service';
import { Notification } from './notification.entity';
import { NotificationsService } from './notifications.service';
import { NotificationsController } from './notifications.controller';

@Module({
  imports: [TypeOrmModule.forFeature([AlertChoice, Notification, PendingAlert, UnsubscribeLink])],
  controllers: [AlertsController, NotificationsController],
  providers: [
    AlertChoicesService,
    AlertsService,
    InboxService,
    NotificationsService,
    UnsubscribeService,
  ],
  exports: [InboxService, NotificationsService],
})
export class NotificationsModule {}
