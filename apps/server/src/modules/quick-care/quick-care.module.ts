import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AvailabilityModule } from '#modules/availability';
import { BookingsModule } from '#modules/bookings';
import { Job, JobsModule } from '#modules/jobs';
import { MatchingModule } from '#modules/matching';
import { NotificationsModule } from '#modules/notifications';
import { PaymentsModule } from '#modules/payments';
import { PlacesModule } from '#modules/places';
import { Callout } from './callout.entity';
import { CalloutsService } from './callouts.service';
import { QuickCareAlert } from './quick-care-alert.entity';
import { QuickCareAlertsService } from './quick-care-alerts.service';
import { QuickCareOffersService } from './quick-care-offers.service';
import { QuickCareController } from './quick-care.controller';
import { QuickCareRequestsService } from './quick-care-requests.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([Callout, Job, QuickCareAlert]),
    AvailabilityModule,
    BookingsModule,
    JobsModule,
    MatchingModule,
    NotificationsModule,
    PaymentsModule,
    PlacesModule,
  ],
  controllers: [QuickCareController],
  providers: [
    CalloutsService,
    QuickCareAlertsService,
    QuickCareOffersService,
    QuickCareRequestsService,
  ],
})
export class QuickCareModule {}
