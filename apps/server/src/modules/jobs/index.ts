export { CaregiverJobViews } from './views/caregiver-job.views';
export { ClientJobViews } from './views/client-job.views';
export { contactOpened, jobStatusChanged } from './jobs.events';
export { HiringService } from './applications/hiring.service';
export { Job } from './job.entity';
export { jobSummaryAt } from './views/job.sql';
export { isOpen, JobLifecycleService } from './lifecycle/job-lifecycle.service';
export { JobsModule } from './jobs.module';
export { JobsService } from './jobs.service';
export { quoteFor } from './timetable/quote.rules';
export { readTimetable } from './timetable/timetable.rules';
export {
  firstTwelveWeeks,
  nextWeekOf,
  sessionsBetween,
  sessionsPerWeek,
  type Timetable,
} from './timetable/recurrence.rules';
