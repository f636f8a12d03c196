export { sessionClosed } from './bookings.events';
export { OperatorBookingViews } from './operator-booking.views';
export { BookingNoticesService } from './lifecycle/booking-notices.service';
export { BookingsService } from './bookings.service';
export { BookingsModule } from './bookings.module';
export { CancellationsService } from './cancellations/cancellations.service';
export { BookingLifecycleService } from './lifecycle/booking-lifecycle.service';
export { CareSession } from './sessions/session.entity';
