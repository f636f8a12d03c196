import { Module } from '@nestjs/common';
import { AvailabilityModule } from '#modules/availability';
import { BookingsModule } from '#modules/bookings';
import { JobsModule } from '#modules/jobs';
import { MatchingModule } from '#modules/matching';
import { NotificationsModule } from '#modules/notifications';
import { PaymentsModule } from '#modules/payments';
import { PlacesModule } from '#modules/places';
import { Alerts } from './alerts';
import { Offers } from './offers';
import { QuickCareController } from './quick-care.controller';
import { Requests } from './requests';

@Module({
  imports: [
    AvailabilityModule,
    BookingsModule,
    JobsModule,
    MatchingModule,
    NotificationsModule,
    PaymentsModule,
    PlacesModule,
  ],
  controllers: [QuickCareController],
  providers: [Alerts, Offers, Requests],
})
export class QuickCareModule {}
