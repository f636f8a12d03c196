import { DAY_MS, PLANNED_WEEKS, type FeedJob, type Interval } from '@tendnest/shared';
import type { ClashReason } from '#modules/availability';
import { firstWeeks, nextWeekOf, sessionsPerWeek, type Timetable } from '#modules/jobs';

/** Up to the first that is wholly free, with a day to spare for a change of the clocks. */
function weeksThatDiffer(busy: Interval[], now: Date): number {
  const last = busy.at(-1);
  const days = last ? (last.end.getTime() - now.getTime()) / DAY_MS + 1 : 0;
  return Math.min(PLANNED_WEEKS, Math.ceil(days / 7) + 1);
}

/**
 * A few sessions that fit a caregiver just as the job's twelve weeks do: for each time of the week,
 * the first that meets their `busy` times, which are in order and apart, and the first that does not.
 */
export function sessionsToFit(job: Timetable, now: Date, busy: Interval[]): Interval[] {
  // Quick care that is wanted now has a start that has passed.
  if (!job.weekdays) return nextWeekOf(job.startsAt > now ? job : { ...job, startsAt: now }, now);
  const samples = new Map<number, Interval>();
  let next = 0;
  for (const [index, session] of firstWeeks(
    job,
    now,
    weeksThatDiffer(busy, now)
  ).sessions.entries()) {
    while ((busy[next]?.end.getTime() ?? Infinity) <= session.start.getTime()) next += 1;
    const meets = (busy[next]?.start.getTime() ?? Infinity) < session.end.getTime();
    const sort = 2 * (index % sessionsPerWeek(job)) + Number(meets);
    if (!samples.has(sort)) samples.set(sort, session);
  }
  return [...samples.values()];
}

export function fitOf(sessions: number, clashes: ClashReason[]): FeedJob['fit'] {
  const [reason] = clashes.toSorted();
  if (!reason) return 'free';
  return clashes.length === sessions ? reason : 'partly';
}
