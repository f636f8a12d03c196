import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { AvailabilityModule } from '#modules/availability';
import { BookingsModule } from '#modules/bookings';
import { JobsModule } from '#modules/jobs';
import { NotificationsModule } from '#modules/notifications';
import { PaymentsModule } from '#modules/payments';
import { BookingRequest } from './booking-request.entity';
import { BookingRequestsController } from './booking-requests.controller';
import { BookingRequestsService } from './booking-requests.service';
import { RegularViews } from './regular.views';
import { RegularsController } from './regulars.controller';
import { RequestAnswersService } from './request-answers.service';
import { RequestLifecycleService } from './request-lifecycle.service';
import { RequestNoticesService } from './request-notices.service';
import { RequestViews } from './request.views';

@Module({
  imports: [
    TypeOrmModule.forFeature([BookingRequest]),
    AccountsModule,
    AvailabilityModule,
    BookingsModule,
    JobsModule,
    NotificationsModule,
    PaymentsModule,
  ],
  controllers: [BookingRequestsController, RegularsController],
  providers: [
    BookingRequestsService,
    RegularViews,
    RequestAnswersService,
    RequestLifecycleService,
    RequestNoticesService,
    RequestViews,
  ],
  exports: [RequestViews],
})
export class BookingRequestsModule {}
