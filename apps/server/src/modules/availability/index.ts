export { AvailabilityModule } from './availability.module';
export { clashReason, isFree } from './is-free.sql';
export { ReservationsService } from './reservations.service';
export { usualWeekChanged } from './availability.events';
