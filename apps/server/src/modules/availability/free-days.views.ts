import { Injectable } from '@nestjs/common';
import { SESSION_MINUTES, type FreeDay } from '@tendnest/shared';
import sql, { raw } from 'sql-template-tag';
import { Clock, DatabaseService } from '#platform';
import { busyHours, usualHours } from './taken-time.sql';

const DAYS_AHEAD = 14;
/** Written out: for an unknown number of days, PostgreSQL would plan each request afresh. */
const LAST_DAY = raw(String(DAYS_AHEAD - 1));

const AHEAD = {
  caregiverId: sql`c.id`,
  start: sql`now`,
  end: sql`(now + ${raw(`interval '${DAYS_AHEAD + 1} days'`)})`,
};
const CALENDAR = sql`now, c.time_zone, ${usualHours(AHEAD)} AS usual, ${busyHours(AHEAD)} AS busy`;

/** Tells families which days are open, and never whether work or time off fills the others. */
@Injectable()
export class FreeDaysViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  nextTwoWeeks(caregiverId: string): Promise<FreeDay[]> {
    return this.database.rows(
      sql`
        SELECT day, CASE
          WHEN NOT EXISTS (
            SELECT FROM unnest(hours - busy) gap
            WHERE upper(gap) - lower(gap) >= make_interval(mins => ${SESSION_MINUTES.min})) THEN 'none'
          WHEN hours && busy THEN 'part' ELSE 'all' END AS free
        FROM (
            SELECT ${CALENDAR} FROM caregivers c, (SELECT ${this.clock.now()}::timestamptz AS now) clock
            WHERE c.id = ${caregiverId} OFFSET 0) calendar,
          generate_series(0, ${LAST_DAY}) ahead,
          LATERAL (SELECT (now AT TIME ZONE time_zone)::date + ahead AS day) dated,
          LATERAL (
            SELECT usual * multirange(tstzrange(
              day::timestamp AT TIME ZONE time_zone, (day + 1)::timestamp AT TIME ZONE time_zone)) AS hours
            OFFSET 0) that_day
        ORDER BY day`,
      { prepared: true }
    );
  }
}
