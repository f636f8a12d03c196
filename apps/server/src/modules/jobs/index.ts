export { CalendarFitViews } from './views/calendar-fit.views';
export { CaregiverJobViews } from './views/caregiver-job.views';
export { ClientJobViews } from './views/client-job.views';
export { contactOpened, jobEdited, jobStatusChanged } from './jobs.events';
export { HeldJobsService } from './lifecycle/held-jobs.service';
export { HiringService } from './applications/hiring.service';
export { Job } from './job.entity';
export { isOpenRequest, jobSummaryAt } from './views/job.sql';
export { isOpen, JobLifecycleService } from './lifecycle/job-lifecycle.service';
export { JobsModule } from './jobs.module';
export { assertStartsAhead, JobsService } from './jobs.service';
export { nameOfHours, type Retiming, type Retimings } from './timetable/agreed-terms.rules';
export { quoteFor, quoteOf } from './timetable/quote.rules';
export {
  assertWithinCalendar,
  FURTHEST_START_MS,
  readInstant,
  readTimetable,
} from './timetable/timetable.rules';
export {
  firstTwelveWeeks,
  firstWeeks,
  plannedHorizon,
  sessionsBetween,
  type Timetable,
} from './timetable/recurrence.rules';
export { instantAt, wallTimeOf } from './timetable/wall-clock.rules';
