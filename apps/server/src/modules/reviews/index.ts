export { AttendanceRecords } from './attendance';
export { ReviewsModule } from './reviews.module';
export { Reviews } from './reviews.service';
