import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { CaregiversModule } from '#modules/caregivers';
import { ChatModule } from '#modules/chat';
import { JobsModule } from '#modules/jobs';
import { MediaModule } from '#modules/media';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { ReviewsModule } from '#modules/reviews';
import { ConversationsController } from './conversations/conversations.controller';
import { ConversationsService } from './conversations/conversations.service';
import { ReasonErasureService } from './members/reason-erasure.service';
import { StandingReason } from './members/standing-reason.entity';
import { Report } from './reports/report.entity';
import { ReportedContentService } from './reports/reported-content.service';
import { ReportDecisionsService } from './reports/report-decisions.service';
import { ReportNoticesService } from './reports/report-notices.service';
import { MemberActionsService } from './members/member-actions.service';
import { MemberFileController } from './members/member-file.controller';
import { MemberFileViews } from './members/member-file.views';
import { MemberNote } from './members/member-note.entity';
import { MemberNotesService } from './members/member-notes.service';
import { MemberViews } from './members/member.views';
import { MembersController } from './members/members.controller';
import { ReportViews } from './reports/report.views';
import { ReportsController } from './reports/reports.controller';
import { ReportsService } from './reports/reports.service';
import { ScreeningService } from './reports/screening.service';
import { HelpPagesController } from './support/help-pages.controller';
import { LettersService } from './support/letters.service';
import { SupportRequest } from './support/support-request.entity';
import { SupportController } from './support/support.controller';
import { SupportService } from './support/support.service';
import { SupportViews } from './support/support.views';

@Module({
  imports: [
    TypeOrmModule.forFeature([MemberNote, Report, StandingReason, SupportRequest]),
    AccountsModule,
    CaregiversModule,
    ChatModule,
    JobsModule,
    MediaModule,
    NotificationsModule,
    OperatorsModule,
    ReviewsModule,
  ],
  controllers: [
    ConversationsController,
    HelpPagesController,
    MemberFileController,
    MembersController,
    ReportsController,
    SupportController,
  ],
  providers: [
    ReasonErasureService,
    ConversationsService,
    ReportedContentService,
    ReportDecisionsService,
    ReportNoticesService,
    MemberActionsService,
    MemberFileViews,
    MemberNotesService,
    MemberViews,
    ReportsService,
    ReportViews,
    ScreeningService,
    LettersService,
    SupportService,
    SupportViews,
  ],
  exports: [ReportsService],
})
export class ModerationModule {}
