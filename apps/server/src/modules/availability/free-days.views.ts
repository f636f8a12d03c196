import { Injectable } from '@nestjs/common';
import { SESSION_MINUTES, type FreeDay } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Clock, DatabaseService } from '#platform';
import { busyHours } from './taken-time.sql';

const DAYS_AHEAD = 14;
/** Written out: for an unknown number of days, PostgreSQL would plan each request afresh. */
const LAST_DAY = raw(String(DAYS_AHEAD - 1));

/** The instant at which the caregiver's clocks show this minute of the week, on `day`. */
const instantAt = (minute: Sql): Sql =>
  sql`(day + (${minute} - midnight) * interval '1 minute') AT TIME ZONE c.time_zone`;

/** Tells families which days are open, and never whether work or time off fills the others. */
@Injectable()
export class FreeDaysViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  nextTwoWeeks(caregiverId: string): Promise<FreeDay[]> {
    const now = sql`${this.clock.now()}::timestamptz`;
    const end = sql`(${now} + make_interval(days => ${DAYS_AHEAD + 1}))`;
    return this.database.rows(
      sql`
        SELECT day, CASE
          WHEN NOT EXISTS (
            SELECT FROM unnest(usual.hours - busy.hours) gap
            WHERE upper(gap) - lower(gap) >= make_interval(mins => ${SESSION_MINUTES.min})) THEN 'none'
          WHEN usual.hours && busy.hours THEN 'part' ELSE 'all' END AS free
        FROM caregivers c LEFT JOIN usual_weeks week ON week.caregiver_id = c.id,
          (SELECT ${busyHours({ caregiverId, start: now, end })} AS hours OFFSET 0) busy,
          generate_series(0, ${LAST_DAY}) ahead,
          LATERAL (SELECT (${now} AT TIME ZONE c.time_zone)::date + ahead AS day) dated,
          LATERAL (SELECT 1440 * date_part('dow', day)::int AS midnight) placed,
          LATERAL (
            SELECT range_agg(tstzrange(least(opens, closes), closes))
              * tstzmultirange(tstzrange(${now}, NULL)) AS hours
            FROM unnest(week.minutes * int4multirange(int4range(midnight, midnight + 1440))) span,
              LATERAL (SELECT ${instantAt(sql`lower(span)`)} AS opens,
                ${instantAt(sql`upper(span)`)} AS closes) clocked) usual
        WHERE c.id = ${caregiverId} ORDER BY day`,
      { prepared: true }
    );
  }
}
