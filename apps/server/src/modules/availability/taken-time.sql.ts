import sql, { type Sql } from 'sql-template-tag';

/** Each part is a value, or an expression over the surrounding query's columns. */
export interface Period {
  start: Sql | Date;
  end: Sql | Date;
}

export interface CaregiverPeriod extends Period {
  caregiverId: Sql | string;
}

const WEEK = sql`interval '168 hours'`;
const TICK = sql`interval '1 microsecond'`;
const PROMISED_LENGTH = sql`make_interval(mins => busy.minutes)`;

/** Whether the row `busy` overlaps the period, from its first start to its last end. */
export const spans = ({ start, end }: Period): Sql =>
  sql`busy.ends_at > ${start} AND busy.starts_at < ${end}`;

/** Whether a session of the promised row `busy` does. Only the last to start in time can. */
export const recursIn = (period: Period): Sql => sql`${spans(period)}
  AND date_bin(${WEEK}, ${period.end}::timestamptz - ${TICK}, busy.starts_at) + ${PROMISED_LENGTH}
    > ${period.start}`;

/** Selects each session in the period that is promised, and not yet on the schedule. */
export function promisedSessions(period: CaregiverPeriod): Sql {
  return sql`
    SELECT busy.booking_id, busy.client_id, opens AS starts_at, opens + ${PROMISED_LENGTH} AS ends_at
    FROM promised_time busy,
      generate_series(busy.starts_at, least(busy.ends_at, ${period.end}) - ${TICK}, ${WEEK}) opens
    WHERE busy.caregiver_id = ${period.caregiverId} AND ${spans(period)}
      AND opens + ${PROMISED_LENGTH} > ${period.start}`;
}

/** A multirange of the sessions, reserved or promised, and the time off that overlap the period. */
export function busyHours(period: CaregiverPeriod): Sql {
  const rowsOf = (table: Sql): Sql => sql`SELECT starts_at, ends_at FROM ${table} busy
    WHERE busy.caregiver_id = ${period.caregiverId} AND ${spans(period)}`;
  return sql`(
    SELECT coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') FROM (
      ${rowsOf(sql`reserved_time`)} UNION ALL ${rowsOf(sql`time_off`)}
      UNION ALL SELECT starts_at, ends_at FROM (${promisedSessions(period)}) promised) taken)`;
}
