import { FURTHEST_SEARCH_KM, MINUTE_MS, shifted, type SearchFilters } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { isFree } from '#modules/availability';
import { circleColumns, NEARNESS } from './geometry.sql';
import { ANY_CARE, FLAG_TRAITS, maskOf, TRAIT_BITS } from './traits.sql';

// A search's values all go into one row called `ask`, with neutral ones for unused filters. The rest
// of the statement is then the same text every time, and PostgreSQL plans it once.

const HIGHEST_INT = 2 ** 31 - 1;

export function familyOf(clientId: string): Sql {
  return sql`
    SELECT user_id, area_lat AS lat, area_lng AS lng, time_zone, care_types, languages,
      wants_non_smoker, wants_car, budget_per_hour
    FROM client_profiles WHERE user_id = ${clientId}`;
}

/** Everyone who has blocked this member or been blocked by them. */
export function blockedWith(memberId: Sql): Sql {
  return sql`ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${memberId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${memberId})`;
}

/** `seeker` selects at least `user_id` and a snapped `lat` and `lng`. */
export function askRow(seeker: Sql, filters: SearchFilters): Sql {
  const { careType, language, start, durationMin = 0, maxKm = FURTHEST_SEARCH_KM } = filters;
  const traits = [careType, language, ...FLAG_TRAITS.filter((flag) => filters[flag])];
  return sql`
    SELECT seeker.*, chosen.*, ${DERIVED_COLUMNS}
    FROM (${seeker}) seeker, (SELECT
      ${careType ? TRAIT_BITS[careType] : ANY_CARE}::smallint AS care,
      ${maskOf(traits.filter((trait) => trait !== undefined))}::bigint AS traits,
      ${maxKm * 1000}::int AS max_metres,
      ${filters.minRate ?? 0}::int AS min_rate,
      ${filters.maxRate ?? HIGHEST_INT}::int AS max_rate,
      ${Math.round(10 * (filters.minRating ?? 0))}::smallint AS star_tenths,
      ${start}::timestamptz AS starts_at,
      ${start && shifted(start, durationMin * MINUTE_MS)}::timestamptz AS ends_at) chosen`;
}

const DERIVED_COLUMNS = sql`
  area_at(seeker.lat, seeker.lng) AS area, seeker.lng - floor(seeker.lng) AS east,
  ${circleColumns(sql`seeker.lat`, sql`seeker.lng`, sql`chosen.max_metres`)},
  ${blockedWith(sql`seeker.user_id`)} AS blocked`;

/** Always true. Each lets a query use one index of `search_entries`, and keeps it off the others. */
export const VIA = {
  rate: sql`e.hourly_rate > 0`,
  rating: sql`e.rating_key < 0`,
  position: sql`e.merit >= 0`,
};

/** Whether entry `e` passes every filter in `ask` but "when". */
export const MATCHES = sql`
  e.area = ask.area AND e.care = ask.care
  AND e.traits & ask.traits = ask.traits
  AND e.hourly_rate BETWEEN ask.min_rate AND ask.max_rate
  AND e.star_tenths >= ask.star_tenths
  AND ${NEARNESS} > greatest(e.reach, ask.reach)
  AND e.caregiver_id <> ALL(ask.blocked)`;

export const ENTRY_CALENDAR = {
  caregiverId: sql`e.caregiver_id`,
  timeZone: sql`e.time_zone`,
  commonZone: sql`ask.time_zone`,
};

export const FREE_WHEN_ASKED = isFree({
  ...ENTRY_CALENDAR,
  start: sql`ask.starts_at`,
  end: sql`ask.ends_at`,
});
