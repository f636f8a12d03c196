import { shifted, type Interval } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { sessionsBetween, type Job } from '#modules/jobs';
import type { Queryable } from '#platform';
import type { Booking } from '../booking.entity';
import { hoursOf, retimed } from './retiming.rules';
import type { CareSession } from './session.entity';

/** The session that the timetable gave last, wherever it has been moved since. */
export function lastPlanned(db: Queryable, bookingId: string): Promise<CareSession> {
  return db.one(sql`
    SELECT * FROM sessions WHERE booking_id = ${bookingId}
    ORDER BY coalesce(moved_from, starts_at) DESC LIMIT 1`);
}

/** The timetable's sessions after `last` and before `before`, as the two sides have since agreed them. */
export function unplannedTimes(
  { booking, job, last }: { booking: Booking; job: Job; last: CareSession },
  now: Date,
  before: Date
): { times: (Interval & { movedFrom?: Date })[]; nextStart: Date | null } {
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
