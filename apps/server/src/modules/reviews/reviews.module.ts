import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '#modules/accounts';
import { CaregiversModule } from '#modules/caregivers';
import { NotificationsModule } from '#modules/notifications';
import { AttendanceRecordsService } from './attendance-records.service';
import { FamilyServed } from './family-served.entity';
import { Incident } from './incident.entity';
import { ReviewErasureService } from './review-erasure.service';
import { OwnReviewViews } from './own-review.views';
import { ReviewPrompt } from './review-prompt.entity';
import { ReviewPromptsService } from './review-prompts.service';
import { PublicReviewViews } from './public-review.views';
import { ReviewTotals } from './review-totals.entity';
import { Review } from './review.entity';
import { ReviewsController } from './reviews.controller';
import { ReviewsService } from './reviews.service';
import { ReviewTotalsService } from './review-totals.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([FamilyServed, Incident, Review, ReviewPrompt, ReviewTotals]),
    AccountsModule,
    CaregiversModule,
    NotificationsModule,
  ],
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
  exports: [
    OwnReviewViews,
    ReviewErasureService,
    AttendanceRecordsService,
    PublicReviewViews,
    ReviewsService,
  ],
})
export class ReviewsModule {}
