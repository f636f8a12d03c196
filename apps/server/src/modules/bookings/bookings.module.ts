import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { AvailabilityModule } from '#modules/availability';
import { JobsModule } from '#modules/jobs';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { PaymentsModule } from '#modules/payments';
import { AttendanceChangesService } from './attendance/attendance-changes.service';
import { PlacesModule } from '#modules/places';
import { AttendanceService } from './attendance/attendance.service';
import { KeptPaymentsService } from './attendance/kept-payments.service';
import { LostAttendanceService } from './attendance/lost-attendance.service';
import { Booking } from './booking.entity';
import { OperatorBookingViews } from './operator-booking.views';
import { BookingNoticesService } from './lifecycle/booking-notices.service';
import { CareSheetNoticesService } from './lifecycle/care-sheet-notices.service';
import { BookingsService } from './bookings.service';
import { BookingsController } from './bookings.controller';
import { CancellationsService } from './cancellations/cancellations.service';
import { RangeCancellationsController } from './cancellations/range-cancellations.controller';
import { RangeCancellationsService } from './cancellations/range-cancellations.service';
import { ConfirmationViews } from './confirmation.views';
import { BookingLifecycleService } from './lifecycle/booking-lifecycle.service';
import { ProposalLifecycleService } from './proposals/proposal-lifecycle.service';
import { ProposalNoticesService } from './proposals/proposal-notices.service';
import { Proposal } from './proposals/proposal.entity';
import { ProposalViews } from './proposals/proposal.views';
import { ProposalsController } from './proposals/proposals.controller';
import { ProposalsService } from './proposals/proposals.service';
import { SessionChangesService } from './proposals/session-changes.service';
import { PromisesService } from './sessions/promises.service';
import { CareSession } from './sessions/session.entity';
import { SessionViews } from './sessions/session.views';
import { SessionPaymentsService } from './sessions/session-payments.service';
import { SessionPlannerService } from './sessions/session-planner.service';
import { SessionsController } from './sessions/sessions.controller';

const shared = [
  AttendanceChangesService,
  OperatorBookingViews,
  BookingNoticesService,
  BookingsService,
  CancellationsService,
  BookingLifecycleService,
];

@Module({
  imports: [
    TypeOrmModule.forFeature([Booking, CareSession, Proposal]),
    AccountsModule,
    AvailabilityModule,
    JobsModule,
    NotificationsModule,
    OperatorsModule,
    PaymentsModule,
    PlacesModule,
  ],
  controllers: [
    BookingsController,
    ProposalsController,
    RangeCancellationsController,
    SessionsController,
  ],
  providers: [
    ...shared,
    AttendanceService,
    KeptPaymentsService,
    LostAttendanceService,
    CareSheetNoticesService,
    ConfirmationViews,
    PromisesService,
    ProposalLifecycleService,
    ProposalNoticesService,
    ProposalsService,
    ProposalViews,
    RangeCancellationsService,
    SessionChangesService,
    SessionViews,
    SessionPaymentsService,
    SessionPlannerService,
  ],
  exports: shared,
})
export class BookingsModule {}
