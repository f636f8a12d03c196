import type { Interval, SearchFilters } from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { isFree } from '#modules/availability';

const ENTRY_CALENDAR = {
  caregiverId: sql`e.caregiver_id`,
  timeZone: sql`e.time_zone`,
  commonZone: sql`ask.time_zone`,
};

/** One way of saying when care is wanted. */
export interface Timing {
  /** What it adds to `ask`, after a comma. */
  columns: Sql;
  /** A condition that the index can test, and that all who are free meet. */
  mayBeFree: Sql;
  isFree: Sql;
  /** What a card says of someone who is free. */
  reason: Sql;
}

const ANY_TIME: Timing = {
  columns: empty,
  mayBeFree: sql`true`,
  isFree: sql`true`,
  reason: sql`NULL`,
};

const blocksOf = (start: Sql, end: Sql): Sql =>
  sql`week_blocks(week_minutes(${start}, ${end}, seeker.time_zone))`;

// The day turns at 05:00, so that 01:00 on Sunday is "Saturday night".
const LOCAL_START = sql`(ask.starts_at AT TIME ZONE ask.time_zone - interval '5 hours')`;

const ONCE: Timing = {
  columns: sql`, ${blocksOf(sql`chosen.starts_at`, sql`chosen.ends_at`)} AS week_blocks`,
  mayBeFree: sql`(e.week_blocks & ask.week_blocks = ask.week_blocks OR e.time_zone <> ask.time_zone)`,
  isFree: isFree({ ...ENTRY_CALENDAR, start: sql`ask.starts_at`, end: sql`ask.ends_at` }),
  reason: sql`'Free ' || to_char(${LOCAL_START}, 'FMDay ') ||
    (ARRAY['morning', 'afternoon', 'evening', 'night'])
      [width_bucket(date_part('hour', ${LOCAL_START}) + 5, '{5, 12, 17, 22}'::float8[])]`,
};

/** The first session on each chosen weekday, at the start's time on the family's clocks. */
const FIRST_WEEK = sql`
  FROM generate_series(0, 6) ahead,
    LATERAL (SELECT chosen.starts_at AT TIME ZONE seeker.time_zone + ahead * interval '1 day' AS wall) dated,
    LATERAL (
      SELECT CASE ahead WHEN 0 THEN chosen.starts_at ELSE wall AT TIME ZONE seeker.time_zone END AS opens,
        make_interval(secs => date_part('epoch', chosen.ends_at - chosen.starts_at)) AS lasts) timed
  WHERE date_part('dow', wall)::int = ANY(chosen.weekdays)`;

const WEEKLY: Timing = {
  columns: sql`, ARRAY(SELECT tstzrange(opens, opens + lasts) ${FIRST_WEEK}) AS sessions,
    (SELECT bit_or(${blocksOf(sql`opens`, sql`opens + lasts`)}) ${FIRST_WEEK}) AS week_blocks`,
  mayBeFree: ONCE.mayBeFree,
  isFree: sql`NOT EXISTS (
    SELECT FROM unnest(ask.sessions) wanted
    WHERE NOT ${isFree({ ...ENTRY_CALENDAR, start: sql`lower(wanted)`, end: sql`upper(wanted)` })}
    OFFSET 0)`,
  reason: sql`'Fits your week'`,
};

/** Free for at least one of these. */
export function anyOf(intervals: readonly Interval[]): Timing {
  const [first, ...others] = intervals.map((_, index) => ({
    start: raw(`ask.starts[${index + 1}]`),
    end: raw(`ask.ends[${index + 1}]`),
  }));
  const starts = sql`${intervals.map(({ start }) => start)}::timestamptz[]`;
  const ends = sql`${intervals.map(({ end }) => end)}::timestamptz[]`;
  return {
    columns: sql`, ${starts} AS starts, ${ends} AS ends, (
      SELECT bit_and(${blocksOf(sql`opens`, sql`closes`)})
      FROM unnest(${starts}, ${ends}) chance (opens, closes)) AS week_blocks`,
    mayBeFree: ONCE.mayBeFree,
    isFree: first ? isFree({ ...first, ...ENTRY_CALENDAR }, others) : sql`false`,
    reason: sql`NULL`,
  };
}

export function timingOf({ start, weekdays }: SearchFilters): Timing {
  if (!start) return ANY_TIME;
  return weekdays?.length ? WEEKLY : ONCE;
}
