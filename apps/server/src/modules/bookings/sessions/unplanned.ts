import { DAY_MS, PLANNED_WEEKS, shifted, type Interval } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { PromisedTime } from '#modules/availability';
import { sessionsBetween, type Job } from '#modules/jobs';
import type { Queryable } from '#platform';
import type { Booking } from '../booking.entity';
import { hoursOf, retimed } from './retiming.rules';
import type { CareSession } from './session.entity';

export const PLANNED_MS = PLANNED_WEEKS * 7 * DAY_MS;

interface Series {
  booking: Pick<Booking, 'breaks' | 'retimings'>;
  job: Job;
  last: Pick<CareSession, 'movedFrom' | 'startsAt'>;
}

/** The session that the timetable gave last, wherever it has been moved since. */
export function lastPlanned(db: Queryable, bookingId: string): Promise<CareSession> {
  return db.one(sql`
    SELECT * FROM sessions WHERE booking_id = ${bookingId}
    ORDER BY coalesce(moved_from, starts_at) DESC LIMIT 1`);
}

/** The timetable's sessions after `last` and before `before`, as the two sides have since agreed them. */
export function unplannedTimes(
  { booking, job, last }: Series,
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

/** The sessions before `before` that these caregivers' repeating bookings have yet to add. */
export async function promisedTimes(
  db: Queryable,
  caregiverIds: string[],
  now: Date,
  before: Date
): Promise<PromisedTime[]> {
  if (before <= shifted(now, PLANNED_MS)) return [];
  const rows = await db.rows<
    Job & Series['booking'] & { seriesId: string; caregiverId: string; lastStart: Date }
  >(
    sql`SELECT j.*, b.id AS series_id, b.caregiver_id, b.breaks, b.retimings,
        (SELECT max(coalesce(s.moved_from, s.starts_at)) FROM sessions s
          WHERE s.booking_id = b.id) AS last_start
      FROM bookings b JOIN jobs j ON j.id = b.job_id
      WHERE b.caregiver_id = ANY(${caregiverIds}) AND b.extend_at IS NOT NULL`,
    { prepared: true }
  );
  return rows.flatMap(({ seriesId, caregiverId, breaks, retimings, lastStart, ...job }) => {
    const last = { startsAt: lastStart, movedFrom: null };
    const { times } = unplannedTimes({ booking: { breaks, retimings }, job, last }, now, before);
    return times.map(({ start, end }) => ({ start, end, caregiverId, bookingId: seriesId }));
  });
}
