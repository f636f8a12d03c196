import { DAY_MS, PLANNED_WEEKS, type FeedJob, type Interval } from '@tendnest/shared';
import type { ClashReason, ClosedTimes, Stretch } from '#modules/availability';
import { firstWeeks, type Timetable } from '#modules/jobs';

const WEIGHTIEST_FIRST: ClashReason[] = ['booked', 'time_off', 'outside_week'];

/** Up to the first that is wholly free, with a day to spare for a change of the clocks. */
function weeksThatDiffer(closed: ClosedTimes, now: Date): number {
  const days = [closed.booked, closed.time_off].map((stretches) => {
    const [, end] = stretches.at(-1) ?? [];
    return end ? (end - now.getTime()) / DAY_MS + 1 : 0;
  });
  return Math.min(PLANNED_WEEKS, Math.ceil(Math.max(...days) / 7) + 1);
}

/** Both lists are in order, so one pass over each will do. */
function clearOf(stretches: Stretch[], sessions: Interval[]): Interval[] {
  let next = 0;
  return sessions.filter(({ start, end }) => {
    const opens = start.getTime();
    while ((stretches[next]?.[1] ?? Infinity) <= opens) next += 1;
    return (stretches[next]?.[0] ?? Infinity) >= end.getTime();
  });
}

/** How a job's first twelve weeks suit a caregiver's calendar. */
export function fitOf(job: Timetable, now: Date, closed: ClosedTimes): FeedJob['fit'] {
  // Quick care that is wanted now has a start that has passed.
  const timetable = job.weekdays || job.startsAt > now ? job : { ...job, startsAt: now };
  let free = firstWeeks(timetable, now, weeksThatDiffer(closed, now)).sessions;
  let weightiest: ClashReason | undefined;
  for (const reason of WEIGHTIEST_FIRST) {
    const left = clearOf(closed[reason], free);
    if (left.length < free.length) weightiest ??= reason;
    free = left;
  }
  if (!weightiest) return 'free';
  return free.length > 0 ? 'partly' : weightiest;
}
