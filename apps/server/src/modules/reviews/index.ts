export { AttendanceRecordsService } from './attendance-records.service';
export { ReviewsModule } from './reviews.module';
export { ReviewsService } from './reviews.service';
