import { DAY_MS, shifted } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';

/** One row with the figures of a `WeeklyTotal`, as docs/console.md defines them. */
export function totalsOfWeek(firstDay: string): Sql {
  const start = new Date(firstDay);
  const inWeek = (time: Sql): Sql =>
    sql`${time} >= ${start} AND ${time} < ${shifted(start, 7 * DAY_MS)}`;
  return sql`
    WITH bookers AS (
      SELECT client_id, count(*) AS bookings, max(confirmed_at) AS last_booked_at
      FROM bookings WHERE ${inWeek(sql`confirmed_at`)} GROUP BY client_id
    ), posted AS MATERIALIZED (
      SELECT status, (SELECT bool_or(confirmed_at IS NOT NULL) FROM bookings WHERE job_id = j.id)
        IS TRUE AS filled
      FROM jobs j WHERE ${inWeek(sql`created_at`)} AND NOT urgent AND NOT direct
    )
    SELECT * FROM (
      SELECT coalesce(sum(bookings), 0)::int AS bookings, count(*) AS families,
        count(*) FILTER (WHERE EXISTS (
          SELECT FROM sessions s
          WHERE s.client_id = bookers.client_id AND s.status = 'completed'
            AND s.closed_at <= last_booked_at)) AS returning_families
      FROM bookers
    ) booked, (
      SELECT count(*) AS jobs_posted, count(*) FILTER (WHERE filled) AS jobs_filled,
        count(*) FILTER (WHERE status = 'open' AND NOT filled) AS jobs_open
      FROM posted
    ) hired, (
      SELECT coalesce(-sum(amount), 0)::bigint AS fees
      FROM ledger_lines WHERE ${inWeek(sql`at`)} AND account = 'fees'
    ) earned`;
}
