import sql, { empty, join, type Sql } from 'sql-template-tag';
import { recursIn, spans, type CaregiverPeriod, type Period } from './taken-time.sql';

export type ClashReason = 'booked' | 'time_off' | 'outside_week';

interface WantedTime extends CaregiverPeriod {
  timeZone: Sql | string;
  /** The zone that most rows share. A fixed interval is then converted for it once, not per row. */
  commonZone?: Sql | string;
}

/** What does not stand in a wanted time's way. */
export interface Disregarded {
  /** These sessions are the ones to be moved. */
  sessionIds?: string[];
  /** So is all that this booking has promised. */
  promisesOf?: string;
  /** This running booking asks, and gives way only to the promises of earlier ones. */
  promisesFrom?: string;
  /** The caregiver agrees to any hours outside it. */
  usualWeek?: boolean;
}

function hasRow(table: Sql, { caregiverId }: WantedTime, condition: Sql): Sql {
  // OFFSET 0 keeps this a probe by caregiver; the planner may otherwise hash the whole table.
  return sql`EXISTS (
    SELECT FROM ${table} busy WHERE busy.caregiver_id = ${caregiverId} AND ${condition} OFFSET 0)`;
}

/** Read once for a whole query, so that a time in the planned weeks probes nobody's promises. */
const FIRST_PROMISE = sql`(SELECT coalesce(min(starts_at), 'infinity') FROM promised_time)`;

function isBooked(wanted: WantedTime, only = { reserved: empty, promised: empty }): Sql {
  return sql`(${hasRow(sql`reserved_time`, wanted, sql`${spans(wanted)} ${only.reserved}`)}
    OR ${wanted.end} > ${FIRST_PROMISE}
      AND ${hasRow(sql`promised_time`, wanted, sql`${recursIn(wanted)} ${only.promised}`)})`;
}

const isAway = (wanted: WantedTime): Sql => hasRow(sql`time_off`, wanted, spans(wanted));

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

/**
 * SQL for the weightiest `ClashReason`, or NULL when the caregiver is free. A session that overlaps
 * `insteadOf`, whose parts may be NULL, is no new clash.
 */
export function clashReason(
  wanted: WantedTime,
  insteadOf: Period,
  { sessionIds = [], promisesOf, promisesFrom, usualWeek }: Disregarded
): Sql {
  const only = {
    reserved: sql`AND (busy.session_id = ANY(${sessionIds}) OR ${spans(insteadOf)}) IS NOT TRUE`,
    promised: sql`AND (busy.booking_id = ${promisesOf} OR busy.booking_id >= ${promisesFrom}
      OR ${recursIn(insteadOf)}) IS NOT TRUE`,
  };
  const outsideWeek = sql`WHEN NOT ${hasWeekWhere(wanted, covered(wanted))} THEN 'outside_week'`;
  return sql`CASE
    WHEN ${isBooked(wanted, only)} THEN 'booked'
    WHEN ${isAway(wanted)} THEN 'time_off'
    ${usualWeek ? empty : outsideWeek}
  END`;
}

/** SQL for "has a session or time off then", which no yes of theirs overrides. */
function isBusy(wanted: WantedTime): Sql {
  return sql`(${isBooked(wanted)} OR ${isAway(wanted)})`;
}

/** SQL for "no clash at one of these times", which asks first what rules most people out. */
export function isFree(wanted: WantedTime, otherTimes: readonly Period[] = []): Sql {
  const chances = [wanted, ...otherTimes.map(({ start, end }) => ({ ...wanted, start, end }))].map(
    (time) => sql`CASE WHEN ${covered(time)}
      THEN NOT ${isBusy(time)} END`
  );
  return hasWeekWhere(wanted, join(chances, ' OR '));
}
