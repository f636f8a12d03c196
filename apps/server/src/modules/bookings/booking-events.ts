import { DomainEvent } from '#platform';
import type { Booking } from './booking.entity';
import type { CareSession } from './session.entity';

export const bookingConfirmed = new DomainEvent<{ booking: Booking }>();

/** Once per session, when its `status` and `attendance` are final. */
export const sessionClosed = new DomainEvent<{ session: CareSession }>();
