import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { AvailabilityModule } from '#modules/availability';
import { JobsModule } from '#modules/jobs';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { PaymentsModule } from '#modules/payments';
import { Attendance } from './attendance';
import { BookingFiles } from './booking-files';
import { BookingNotices } from './booking-notices';
import { Bookings } from './bookings';
import { BookingsController } from './bookings.controller';
import { Cancellations } from './cancellations';
import { Checkouts } from './checkouts';
import { Lifecycle } from './lifecycle';
import { Schedules } from './schedules';
import { SessionMoney } from './session-money';
import { SessionPlanner } from './session-planner';
import { SessionsController } from './sessions.controller';

const shared = [BookingFiles, BookingNotices, Bookings, Cancellations, Lifecycle];

@Module({
  imports: [
    AccountsModule,
    AvailabilityModule,
    JobsModule,
    NotificationsModule,
    OperatorsModule,
    PaymentsModule,
  ],
  controllers: [BookingsController, SessionsController],
  providers: [...shared, Attendance, Checkouts, Schedules, SessionMoney, SessionPlanner],
  exports: shared,
})
export class BookingsModule {}
