export { AttendanceRecordsService } from './attendance-records.service';
export { ReviewErasureService } from './review-erasure.service';
export { operatorsAddressed, reviewWorded } from './reviews.events';
export { ReviewsModule } from './reviews.module';
export { ReviewsService } from './reviews.service';
export { latestReviewJson } from './latest-review.sql';
export { PublicReviewViews } from './public-review.views';
export { OwnReviewViews } from './own-review.views';
