export { BookingsModule } from './bookings.module';
export { bookingConfirmed, sessionClosed } from './booking-events';
export { CareSession, type AttendanceMark } from './session.entity';
