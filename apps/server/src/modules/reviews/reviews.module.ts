import { Module } from '@nestjs/common';
import { AccountsModule } from '#modules/accounts';
import { CaregiversModule } from '#modules/caregivers';
import { NotificationsModule } from '#modules/notifications';
import { AttendanceRecordsService } from './attendance-records.service';
import { ReviewErasureService } from './review-erasure.service';
import { OwnReviewViews } from './own-review.views';
import { ReviewPromptsService } from './review-prompts.service';
import { PublicReviewViews } from './public-review.views';
import { ReviewsController } from './reviews.controller';
import { ReviewsService } from './reviews.service';
import { ReviewTotalsService } from './review-totals.service';

@Module({
  imports: [AccountsModule, CaregiversModule, NotificationsModule],
  controllers: [ReviewsController],
  providers: [
    AttendanceRecordsService,
    ReviewErasureService,
    OwnReviewViews,
    ReviewPromptsService,
    PublicReviewViews,
    ReviewsService,
    ReviewTotalsService,
  ],
  exports: [AttendanceRecordsService, ReviewsService],
})
export class ReviewsModule {}
