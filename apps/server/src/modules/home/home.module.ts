import { Module } from '@nestjs/common';
import { AdsModule } from '#modules/ads';
import { BookingRequestsModule } from '#modules/booking-requests';
import { JobsModule } from '#modules/jobs';
import { NotificationsModule } from '#modules/notifications';
import { ReviewsModule } from '#modules/reviews';
import { HomeController } from './home.controller';

@Module({
  imports: [AdsModule, BookingRequestsModule, JobsModule, NotificationsModule, ReviewsModule],
  controllers: [HomeController],
})
export class HomeModule {}
