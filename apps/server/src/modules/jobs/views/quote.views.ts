import { PLATFORM_FEE_PERCENT } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Queryable } from '#platform';
import type { Job } from '../job.entity';
import { quoteFor, quoteOf, type Quote, type QuotedTime } from '../timetable/quote.rules';

/** A job's sessions that are still to start: those of a booking, or else of its timetable. */
export async function readQuote(
  source: Queryable,
  job: Job,
  { now, bookingId }: { now: Date; bookingId: string | null }
): Promise<Quote> {
  const planned = quoteFor(job, job.weekdays ? now : job.startsAt);
  if (!bookingId) return planned;
  const booked = await source.rows<QuotedTime>(
    sql`SELECT starts_at AS start, ends_at AS "end", amount, cancel_reason IS NOT NULL AS left_out,
        coalesce((SELECT fee_percent FROM charges WHERE reference = sessions.id AND position = 0),
          ${PLATFORM_FEE_PERCENT}) AS fee_percent
      FROM sessions WHERE booking_id = ${bookingId} AND starts_at >= ${job.weekdays ? now : new Date(0)}
      ORDER BY starts_at`,
    { prepared: true }
  );
  return quoteOf(job, booked, planned.continues);
}
