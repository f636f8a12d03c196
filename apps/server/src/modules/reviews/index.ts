export { AttendanceRecordsService } from './attendance-records.service';
export { ReviewsModule } from './reviews.module';
export { ReviewsService } from './reviews.service';
export { latestReviewJson } from './latest-review.sql';
export { PublicReviewViews } from './public-review.views';
