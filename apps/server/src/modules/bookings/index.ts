export { sessionClosed } from './booking-events';
export { BookingFiles } from './booking-files';
export { BookingNotices } from './booking-notices';
export { Bookings } from './bookings';
export { BookingsModule } from './bookings.module';
export { Cancellations } from './cancellations';
export { Lifecycle } from './lifecycle';
export { CareSession } from './session.entity';
