import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { CaregiversModule } from '#modules/caregivers';
import { ChatModule } from '#modules/chat';
import { JobsModule } from '#modules/jobs';
import { MediaModule } from '#modules/media';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { ReviewsModule } from '#modules/reviews';
import { Content } from './content';
import { Decisions } from './decisions';
import { MemberActions } from './member-actions';
import { MemberViews } from './member-views';
import { MembersController } from './members.controller';
import { ReportViews } from './report-views';
import { ReportsController } from './reports.controller';
import { Reports } from './reports.service';

@Module({
  imports: [
    AccountsModule,
    CaregiversModule,
    ChatModule,
    JobsModule,
    MediaModule,
    NotificationsModule,
    OperatorsModule,
    ReviewsModule,
  ],
  controllers: [MembersController, ReportsController],
  providers: [Content, Decisions, MemberActions, MemberViews, Reports, ReportViews],
  exports: [Reports],
})
export class ModerationModule {}
