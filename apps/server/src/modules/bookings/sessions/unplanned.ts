import { DAY_MS, PLANNED_WEEKS, shifted, type Interval } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { FURTHEST_START_MS, sessionsBetween, type Job } from '#modules/jobs';
import type { Queryable } from '#platform';
import type { Booking } from '../booking.entity';
import { hoursOf, retimed } from './retiming.rules';
import type { CareSession } from './session.entity';

export const PLANNED_MS = PLANNED_WEEKS * 7 * DAY_MS;

/** To the end of the first weeks of a job that starts as late as any may. */
const PROMISED_MS = FURTHEST_START_MS + PLANNED_MS + 14 * DAY_MS;

type UnplannedTime = Interval & { movedFrom?: Date };

interface Series {
  booking: Pick<Booking, 'breaks' | 'retimings' | 'extendAt'>;
  job: Job;
  last: Pick<CareSession, 'movedFrom' | 'startsAt'>;
}

/** The session that the timetable gave last, wherever it has been moved since. */
export function lastPlanned(db: Queryable, bookingId: string): Promise<CareSession> {
  return db.one(
    sql`
    SELECT * FROM sessions WHERE booking_id = ${bookingId}
    ORDER BY coalesce(moved_from, starts_at) DESC LIMIT 1`,
    { prepared: true }
  );
}

/** The timetable's sessions after `last` and before `before`, as the two sides have since agreed them. */
export function unplannedTimes(
  { booking, job, last }: Series,
  now: Date,
  before: Date
): { times: UnplannedTime[]; nextStart: Date | null } {
  const from = shifted(last.movedFrom ?? last.startsAt, 1);
  const { sessions, nextStart } = sessionsBetween(job, from, before);
  const isInBreak = (start: number): boolean =>
    booking.breaks.some(({ fromMs, beforeMs }) => start >= fromMs && start < beforeMs);
  const times = sessions
    .map((time) => {
      const retiming = booking.retimings[hoursOf(job, time.start)];
      return retiming ? { ...retimed(job, time, retiming), movedFrom: time.start } : time;
    })
    .filter(({ start }) => start > now && !isInBreak(start.getTime()));
  return { times, nextStart };
}

/** Every session still to be added that starts before `end`, and perhaps some after it. */
export function unplannedUntil(series: Series, now: Date, end: Date): UnplannedTime[] {
  // The timetable has later places for sessions that have since been brought forward.
  const daysForward = Object.values(series.booking.retimings).map((each) => -(each?.days ?? 0));
  const before = shifted(end, (1 + Math.max(0, ...daysForward)) * DAY_MS);
  return unplannedTimes(series, now, before).times;
}

/** Those that anyone could ask about before the booking is next extended. */
export function promisedTimes(series: Series, now: Date): UnplannedTime[] {
  const { extendAt } = series.booking;
  const renewedAt = extendAt && extendAt > now ? extendAt : now;
  return unplannedUntil(series, now, shifted(renewedAt, PROMISED_MS));
}

/** What it would promise with other retimings, each with the time that it has now. */
export function promisedIfRetimed(
  series: Series,
  retimings: Booking['retimings'],
  now: Date
): (Interval & { insteadOf?: Interval })[] {
  const placeOf = ({ movedFrom, start }: UnplannedTime): number => (movedFrom ?? start).getTime();
  const before = new Map(promisedTimes(series, now).map((time) => [placeOf(time), time]));
  const after = promisedTimes({ ...series, booking: { ...series.booking, retimings } }, now);
  return after.map((time) => ({ ...time, insteadOf: before.get(placeOf(time)) }));
}
