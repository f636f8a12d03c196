import type { FeedJob, Interval } from '@tendnest/shared';
import type { ClashReason } from '#modules/availability';
import { firstTwelveWeeks, nextWeekOf, sessionsPerWeek, type Timetable } from '#modules/jobs';

/**
 * A few sessions that fit a caregiver just as the job's twelve weeks do: for each time of the week,
 * the first that meets their `busy` times, which are in order and apart, and the first that does not.
 */
export function sessionsToFit(job: Timetable, now: Date, busy: Interval[]): Interval[] {
  // Quick care that is wanted now has a start that has passed.
  if (!job.weekdays) return nextWeekOf(job.startsAt > now ? job : { ...job, startsAt: now }, now);
  if (busy.length === 0) return nextWeekOf(job, now);
  const samples = new Map<number, Interval>();
  let next = 0;
  for (const [index, session] of firstTwelveWeeks(job, now).sessions.entries()) {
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
