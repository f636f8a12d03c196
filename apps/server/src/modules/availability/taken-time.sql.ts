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

const rowsOf = (table: Sql, period: CaregiverPeriod): Sql => sql`
  SELECT starts_at, ends_at FROM ${table} busy
  WHERE busy.caregiver_id = ${period.caregiverId} AND ${spans(period)}`;

const sessionsIn = (period: CaregiverPeriod): Sql => sql`${rowsOf(sql`reserved_time`, period)}
  UNION ALL SELECT starts_at, ends_at FROM (${promisedSessions(period)}) promised`;

const timeOffIn = (period: CaregiverPeriod): Sql => rowsOf(sql`time_off`, period);

const joined = (rows: Sql): Sql =>
  sql`(SELECT coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') FROM (${rows}) taken)`;

/** A multirange of the sessions, reserved or promised, that overlap the period. */
export const bookedHours = (period: CaregiverPeriod): Sql => joined(sessionsIn(period));

/** The same of time off. */
export const hoursOff = (period: CaregiverPeriod): Sql => joined(timeOffIn(period));

/** The same of both. */
export const busyHours = (period: CaregiverPeriod): Sql =>
  joined(sql`${sessionsIn(period)} UNION ALL ${timeOffIn(period)}`);

/** A multirange of the times within the period that the usual week covers. */
export function usualHours({ caregiverId, start, end }: CaregiverPeriod): Sql {
  return sql`coalesce((
    SELECT usual_hours(usual.minutes, ${start}, ${end}, home.time_zone)
    FROM usual_weeks usual JOIN caregivers home ON home.id = usual.caregiver_id
    WHERE usual.caregiver_id = ${caregiverId}), '{}')`;
}
