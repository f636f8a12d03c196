import { ARRIVAL_CHOICES, MINUTE_MS, shifted, type Interval } from '@tendnest/shared';
import type { Job } from '#modules/jobs';

type Wanted = Pick<Job, 'startsAt' | 'durationMin'>;

export function isWantedNow({ startsAt }: Pick<Job, 'startsAt'>, now: Date): boolean {
  return startsAt <= now;
}

/** Care wanted now starts when the caregiver arrives, and keeps its length. */
export function sessionFor(wanted: Wanted, now: Date, arrivalMin: number): Interval {
  const start = isWantedNow(wanted, now) ? shifted(now, arrivalMin * MINUTE_MS) : wanted.startsAt;
  return { start, end: shifted(start, wanted.durationMin * MINUTE_MS) };
}

export function possibleSessions(wanted: Wanted, now: Date): (Interval & { arrivalMin: number })[] {
  const arrivals = isWantedNow(wanted, now) ? ARRIVAL_CHOICES : [0];
  return arrivals.map((arrivalMin) => ({ ...sessionFor(wanted, now, arrivalMin), arrivalMin }));
}
