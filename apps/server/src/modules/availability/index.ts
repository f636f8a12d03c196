export { AvailabilityModule } from './availability.module';
export { clashReason, isFree, type ClashReason } from './is-free';
export { Reservations } from './reservations';
export { usualWeekChanged } from './usual-weeks';
