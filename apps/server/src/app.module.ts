import { Module } from '@nestjs/common';
import { AccountClosureModule } from '#modules/account-closure';
import { AccountRecoveryModule } from '#modules/account-recovery';
import { AccountsModule } from '#modules/accounts';
import { AdsModule } from '#modules/ads';
import { AvailabilityModule } from '#modules/availability';
import { BookingRequestsModule } from '#modules/booking-requests';
import { BookingsModule } from '#modules/bookings';
import { CaregiversModule } from '#modules/caregivers';
import { ChatModule } from '#modules/chat';
import { DisputesModule } from '#modules/disputes';
import { ExtrasModule } from '#modules/extras';
import { FamiliesModule } from '#modules/families';
import { FamilyRecordsModule } from '#modules/family-records';
import { HomeModule } from '#modules/home';
import { JobsModule } from '#modules/jobs';
import { MatchingModule } from '#modules/matching';
import { MediaModule } from '#modules/media';
import { ModerationModule } from '#modules/moderation';
import { NotificationsModule } from '#modules/notifications';
import { OperatorsModule } from '#modules/operators';
import { OverviewModule } from '#modules/overview';
import { PaymentsModule } from '#modules/payments';
import { PlacesModule } from '#modules/places';
import { QuickCareModule } from '#modules/quick-care';
import { RecordsModule } from '#modules/records';
import { RemindersModule } from '#modules/reminders';
import { ReviewsModule } from '#modules/reviews';
import { VisitReportsModule } from '#modules/visit-reports';

@Module({
  imports: [
    OperatorsModule,
    AccountsModule,
    MediaModule,
    PlacesModule,
    NotificationsModule,
    AdsModule,
    FamiliesModule,
    CaregiversModule,
    PaymentsModule,
    AvailabilityModule,
    JobsModule,
    BookingsModule,
    ReviewsModule,
    FamilyRecordsModule,
    VisitReportsModule,
    DisputesModule,
    ChatModule,
    ExtrasModule,
    RecordsModule,
    MatchingModule,
    QuickCareModule,
    BookingRequestsModule,
    RemindersModule,
    ModerationModule,
    OverviewModule,
    HomeModule,
    AccountClosureModule,
    AccountRecoveryModule,
  ],
})
export class AppModule {}
