export { AvailabilityModule } from './availability.module';
export { clashReason, isFree } from './is-free';
export { Reservations } from './reservations';
export { usualWeekChanged } from './usual-weeks';
