export { AvailabilityModule } from './availability.module';
export { clashReason, isFree } from './is-free.sql';
export { lockCalendar, ReservationsService } from './reservations.service';
export { usualWeekChanged } from './availability.events';
