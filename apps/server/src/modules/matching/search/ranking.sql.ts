import type { SearchFilters, SearchSort } from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { NIL } from 'uuid';
import { askRow, MATCHES, VIA } from './criteria.sql';
import { closeness, FIT, HIGHEST_MERIT, WISH_COLUMNS } from './best-match.sql';
import { bandAt, METRES_AWAY } from './geometry.sql';
import { timingOf } from './timing.sql';
import { HAS_WORDS } from './words.sql';

/** Every sort is by a whole number, lowest first, and then by id. */
type Rank = [key: number, id: string];
const BEFORE_ALL: Rank = [-(2 ** 30), NIL];
/** Doubling, it ends a ring just past 5, 10, 25 and 50 km, so no usual limit leaves a sliver. */
const FIRST_STRIDE = sql`1700`;
const AFTER_ALL = sql`1 << 30`;

/** What a search asks beyond `MATCHES`. */
interface Conditions {
  /** Tested as the index is read. */
  quick: Sql;
  /** Tested last, and only until the page is full. */
  isFree: Sql;
}

/** Reads an index that is already in order, and stops when the page is full. */
function alongIndex(index: Sql, key: Sql, { quick, isFree }: Conditions): Sql {
  return sql`
    SELECT ${key} AS key, e.caregiver_id AS id FROM search_entries e
    WHERE ${index} AND ${MATCHES} AND ${quick}
      AND (${key}, e.caregiver_id) > (ask.after_key, ask.after_id) AND ${isFree}
    ORDER BY key, id LIMIT ask.size`;
}

/** Whether entry `e` is in the box around `ring`, which has a `lat_span` and a `lng_span`. */
export const AROUND_RING = sql`
  ${VIA.position} AND e.band = ANY(ARRAY(SELECT generate_series(
    ${bandAt(sql`ask.lat - ring.lat_span`)}, ${bandAt(sql`ask.lat + ring.lat_span`)})::smallint))
  AND e.east BETWEEN ask.east - ring.lng_span AND ask.east + ring.lng_span`;

interface OutwardOrder {
  key: Sql;
  /** Nobody at this distance or nearer can be on the page. */
  skipMetres: Sql;
  /** The lowest key that anyone beyond `walk.metres` could have. */
  bestBeyond: Sql;
  /** A condition that the index can test, and that all who beat `walk.worst` meet. */
  mayBeatWorst: Sql;
}

/** Reads ever wider rings, keeping the best page so far, until nobody further out could join it. */
function outwards(
  { key, skipMetres, bestBeyond, mayBeatWorst }: OutwardOrder,
  { quick, isFree }: Conditions
): Sql {
  return sql`
    WITH RECURSIVE walk (metres, stride, keys, ids, worst) AS (
      SELECT ${skipMetres}, ${FIRST_STRIDE}, '{}'::int[], '{}'::uuid[], ${AFTER_ALL}
      UNION ALL
      SELECT ring.metres, walk.stride * 2, kept.keys, kept.ids,
        coalesce(kept.keys[ask.size], walk.worst)
      FROM walk,
        LATERAL (
          SELECT metres, lat_span(metres), lng_span(ask.lat, metres)
          FROM (SELECT least(walk.metres + walk.stride, ask.max_metres) AS metres OFFSET 0) next
          OFFSET 0) ring,
        LATERAL (
          SELECT array_agg(key) AS keys, array_agg(id) AS ids FROM (
            SELECT unnest(walk.keys) AS key, unnest(walk.ids) AS id
            UNION ALL (
              SELECT key, caregiver_id FROM (
                SELECT * FROM (
                  SELECT ${key} AS key, e.caregiver_id, e.time_zone FROM (
                    SELECT caregiver_id, time_zone, merit, traits, hourly_rate, ${METRES_AWAY} AS metres
                    FROM search_entries e
                    WHERE ${AROUND_RING} AND ${MATCHES} AND ${mayBeatWorst} AND ${quick}
                    OFFSET 0) e
                  WHERE e.metres > walk.metres AND e.metres <= ring.metres
                  OFFSET 0) e
                WHERE key <= walk.worst AND (key, caregiver_id) > (ask.after_key, ask.after_id)
                ORDER BY key, caregiver_id OFFSET 0) e
              WHERE ${isFree} ORDER BY key, caregiver_id LIMIT ask.size)
            ORDER BY key, id LIMIT ask.size) best
        ) kept
      WHERE walk.metres < ask.max_metres AND ${bestBeyond} <= walk.worst)
    SELECT unnest(keys) AS key, unnest(ids) AS id
    FROM (SELECT keys, ids FROM walk ORDER BY metres DESC LIMIT 1) widest`;
}

const NEAREST: OutwardOrder = {
  key: sql`e.metres`,
  skipMetres: sql`greatest(ask.after_key, 0) - 1`,
  bestBeyond: sql`walk.metres + 1`,
  mayBeatWorst: sql`true`,
};

const MOST_BESIDE_MERIT = sql`(ask.highest_fit + ${closeness(sql`walk.metres + 1`)})`;
const BEST_MATCH: OutwardOrder = {
  key: sql`-(e.merit + ${FIT} + ${closeness(sql`e.metres`)})`,
  skipMetres: sql`-1`,
  bestBeyond: sql`-(${HIGHEST_MERIT} + ${MOST_BESIDE_MERIT})`,
  mayBeatWorst: sql`e.merit >= -walk.worst - ${MOST_BESIDE_MERIT}`,
};

const PAGE_QUERIES: Record<SearchSort, (conditions: Conditions) => Sql> = {
  best: (conditions) => outwards(BEST_MATCH, conditions),
  distance: (conditions) => outwards(NEAREST, conditions),
  rating: (conditions) => alongIndex(VIA.rating, sql`e.rating_key`, conditions),
  rate: (conditions) => alongIndex(VIA.rate, sql`e.hourly_rate`, conditions),
};

interface WantedPage {
  sort: SearchSort;
  size: number;
  after?: Rank;
}

/** `ask` is a FROM item of one row. `ranked` reads it, and selects the page's `key` and `id`. */
export function ranking(
  seeker: Sql,
  filters: SearchFilters,
  { sort, size, after: [afterKey, afterId] = BEFORE_ALL }: WantedPage
): { ask: Sql; ranked: Sql } {
  const { mayBeFree, isFree } = timingOf(filters);
  const quick = filters.q ? sql`${mayBeFree} AND ${HAS_WORDS}` : mayBeFree;
  return {
    ask: sql`(
      SELECT *, ${size}::int AS size, ${afterKey}::int AS after_key, ${afterId}::uuid AS after_id
        ${sort === 'best' ? sql`, ${WISH_COLUMNS}` : empty}
      FROM (${askRow(seeker, filters)}) seeker OFFSET 0) ask`,
    ranked: PAGE_QUERIES[sort]({ quick, isFree }),
  };
}
