export { AvailabilityModule } from './availability.module';
export { ClosedTimesViews, type ClosedTimes, type Stretch } from './closed-times.views';
export { isFree, type ClashReason } from './is-free.sql';
export { overlap } from './overlap.rules';
export { lockCalendar, ReservationsService } from './reservations.service';
export { busyHours, promisedSessions, usualHours } from './taken-time.sql';
export { usualWeekChanged } from './availability.events';
export { FreeDaysViews } from './free-days.views';
export { UsualWeeksService } from './usual-weeks.service';
