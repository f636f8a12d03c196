import {
  dependantKindForCare,
  FURTHEST_SEARCH_KM,
  MINUTE_MS,
  shifted,
  snapPosition,
  type SearchFilters,
} from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { suitedProofs } from '#modules/families';
import { timeZoneAt } from '#modules/places';
import { circleColumns, NEARNESS } from './geometry.sql';
import { ANY_CARE, FLAG_TRAITS, maskOf, TRAIT_BITS } from './traits.sql';
import { timingOf } from './timing.sql';
import { wordsWanted } from './words.sql';

// A search's values all go into one row called `ask`, with neutral ones for unused filters. The rest
// of the statement is then the same text every time, and PostgreSQL plans it once.

const HIGHEST_INT = 2 ** 31 - 1;

/** A family, at home or at the place that it searches. */
export function familyOf(clientId: string, now: Date, filters: SearchFilters = {}): Sql {
  const { careType, lat, lng } = filters;
  const place = lat === undefined || lng === undefined ? undefined : snapPosition({ lat, lng });
  return sql`
    SELECT user_id, coalesce(${place?.lat}, area_lat) AS lat, coalesce(${place?.lng}, area_lng) AS lng,
      coalesce(${place && timeZoneAt(place)}, time_zone) AS time_zone, care_types, languages,
      wants_non_smoker, wants_car, budget_per_hour,
      ${suitedProofs(clientId, now, careType && dependantKindForCare[careType])} AS suited
    FROM client_profiles WHERE user_id = ${clientId} OFFSET 0`;
}

/** Everyone who has blocked this member or been blocked by them. */
export function blockedWith(memberId: Sql): Sql {
  return sql`ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${memberId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${memberId})`;
}

type Limits = Record<'care' | 'maxMetres' | 'minRate' | 'maxRate' | 'starTenths', number> & {
  traits: string;
};

/** The filters that an entry alone answers, in the units that it stores. */
export function limitsOf(filters: SearchFilters): Limits {
  const { careType, language, proven = [], maxKm = FURTHEST_SEARCH_KM } = filters;
  const traits = [careType, language, ...proven, ...FLAG_TRAITS.filter((flag) => filters[flag])];
  return {
    care: careType ? TRAIT_BITS[careType] : ANY_CARE,
    traits: maskOf(traits.filter((trait) => trait !== undefined)),
    maxMetres: maxKm * 1000,
    minRate: filters.minRate ?? 0,
    maxRate: filters.maxRate ?? HIGHEST_INT,
    starTenths: Math.round(10 * (filters.minRating ?? 0)),
  };
}

/** `seeker` selects at least `user_id` and a snapped `lat` and `lng`. */
export function askRow(seeker: Sql, filters: SearchFilters, timing = timingOf(filters)): Sql {
  const { q, weekdays, start, durationMin = 0 } = filters;
  const { care, traits, maxMetres, minRate, maxRate, starTenths } = limitsOf(filters);
  return sql`
    SELECT seeker.*, chosen.*, ${DERIVED_COLUMNS} ${timing.columns}
      ${q ? sql`, ${wordsWanted(q)} AS words` : empty}
    FROM (${seeker}) seeker, (SELECT
      ${care}::smallint AS care,
      ${traits}::bigint AS traits,
      ${maxMetres}::int AS max_metres,
      ${minRate}::int AS min_rate,
      ${maxRate}::int AS max_rate,
      ${starTenths}::smallint AS star_tenths,
      ${weekdays}::int[] AS weekdays,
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

/** Whether entry `e` suits the seeker in `ask`, and keeps to the limits in the row named. */
export function keepsTo(limits: Sql): Sql {
  return sql`
    e.area = ask.area AND e.care = ${limits}.care
    AND e.traits & ${limits}.traits = ${limits}.traits
    AND e.hourly_rate BETWEEN ${limits}.min_rate AND ${limits}.max_rate
    AND e.star_tenths >= ${limits}.star_tenths
    AND ${NEARNESS} > greatest(e.reach, ${limits}.reach)
    AND e.caregiver_id <> ALL(ask.blocked)`;
}

/** Whether entry `e` passes every filter in `ask` but its time and words. */
export const MATCHES = keepsTo(sql`ask`);
