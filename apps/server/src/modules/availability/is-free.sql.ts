import type { Interval } from '@tendnest/shared';
import sql, { join, type Sql } from 'sql-template-tag';

export type ClashReason = 'booked' | 'time_off' | 'outside_week';

/** Each part is a value, or an expression over the surrounding query's columns. */
interface WantedTime {
  caregiverId: Sql | string;
  timeZone: Sql | string;
  start: Sql | Date;
  end: Sql | Date;
  /** The zone that most rows share. A fixed interval is then converted for it once, not per row. */
  commonZone?: Sql | string;
}

function overlaps(table: Sql, { caregiverId, start, end }: WantedTime): Sql {
  // OFFSET 0 keeps this a probe by caregiver; the planner may otherwise hash the whole table.
  return sql`EXISTS (
    SELECT FROM ${table} busy
    WHERE busy.caregiver_id = ${caregiverId} AND busy.ends_at > ${start} AND busy.starts_at < ${end}
    OFFSET 0)`;
}

function covered({ timeZone, start, end, commonZone }: WantedTime): Sql {
  const inOwnZone = sql`week_minutes(${start}, ${end}, ${timeZone})`;
  return commonZone
    ? sql`usual.minutes @> CASE WHEN ${timeZone} = ${commonZone}
        THEN (SELECT week_minutes(${start}, ${end}, ${commonZone})) ELSE ${inOwnZone} END`
    : sql`usual.minutes @> ${inOwnZone}`;
}

function hasWeekWhere({ caregiverId }: WantedTime, condition: Sql): Sql {
  return sql`EXISTS (
    SELECT FROM usual_weeks usual WHERE usual.caregiver_id = ${caregiverId} AND (${condition})
    OFFSET 0)`;
}

/** SQL for the weightiest `ClashReason`, or NULL when the caregiver is free. */
export function clashReason(wanted: WantedTime, exceptSessionIds?: string[]): Sql {
  const reserved = exceptSessionIds
    ? sql`(SELECT * FROM reserved_time WHERE session_id <> ALL(${exceptSessionIds}))`
    : sql`reserved_time`;
  return sql`CASE
    WHEN ${overlaps(reserved, wanted)} THEN 'booked'
    WHEN ${overlaps(sql`time_off`, wanted)} THEN 'time_off'
    WHEN NOT ${hasWeekWhere(wanted, covered(wanted))} THEN 'outside_week'
  END`;
}

/** SQL for "has a session or time off then", which no yes of theirs overrides. */
export function isBusy(wanted: WantedTime): Sql {
  return sql`(${overlaps(sql`reserved_time`, wanted)} OR ${overlaps(sql`time_off`, wanted)})`;
}

/** SQL for "no clash at one of these times", which asks first what rules most people out. */
export function isFree(wanted: WantedTime, otherTimes: readonly Interval[] = []): Sql {
  const chances = [wanted, ...otherTimes.map(({ start, end }) => ({ ...wanted, start, end }))].map(
    (time) => sql`CASE WHEN ${covered(time)}
      THEN NOT ${isBusy(time)} END`
  );
  return hasWeekWhere(wanted, join(chances, ' OR '));
}
