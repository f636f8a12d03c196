import type { SearchFilters } from '@tendnest/shared';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { askRow, keepsTo, limitsOf, VIA } from './criteria.sql';
import { bandAt, reachOf } from './geometry.sql';
import { timingOf } from './timing.sql';
import { maskOf } from './traits.sql';
import { WITH_WORDS, wordsWanted } from './words.sql';

// A search that finds nobody would read its whole area, and so would most of its loosenings. Each
// count therefore starts from the filter that leaves the fewest: a language, the words or the place.

export interface WantedCount {
  /** Those of the whole search, or some of them. */
  filters: SearchFilters;
  most: number;
}

type Start = 'words' | 'language' | 'place';

/** The traits in the index `search_by_language`, which leaves out English. */
const INDEXED_LANGUAGES = 549755812864n;
const SPOKEN = raw(`(e.traits & ${INDEXED_LANGUAGES})`);
/** Within these distances, fewer live than have a common language or word in the whole area. */
const NARROWER_KM = { language: 10, words: 3 };

function startOf({ q, language, maxKm = Infinity }: SearchFilters): Start {
  const isIndexed = language && (BigInt(maskOf([language])) & INDEXED_LANGUAGES) > 0n;
  if (isIndexed) return maxKm > NARROWER_KM.language ? 'language' : 'place';
  return q && maxKm > NARROWER_KM.words ? 'words' : 'place';
}

/** Each selects the entries `e` that pass, from those that it can reach. */
const ENTRIES: Record<Start, (passes: Sql) => Sql> = {
  words: (passes) => sql`SELECT FROM worded e WHERE ${passes}`,
  // A mask that holds a bit is at least that bit.
  language: (passes) => sql`
    SELECT FROM search_entries e
    WHERE ${SPOKEN} > 0 AND ${SPOKEN} >= wish.traits & ${raw(String(INDEXED_LANGUAGES))} AND ${passes}`,
  place: (passes) => sql`
    SELECT FROM (
      SELECT band FROM generate_series(
        ${bandAt(sql`ask.lat - wish.lat_span`)}, ${bandAt(sql`ask.lat + wish.lat_span`)}) band
      ORDER BY abs(band - ${bandAt(sql`ask.lat`)})) nearest_first,
    LATERAL (
      SELECT FROM search_entries e
      WHERE ${VIA.position} AND e.band = nearest_first.band
        AND e.east BETWEEN ask.east - wish.lng_span AND ask.east + wish.lng_span AND ${passes}
      OFFSET 0) in_band`,
};

/** Looked up once for all the counts, and only as far as they read. */
const WORDED = sql`WITH worded AS MATERIALIZED (
  SELECT e.* FROM (${WITH_WORDS}) named, LATERAL (
    SELECT * FROM search_entries WHERE caregiver_id = named.caregiver_id AND area = ask.area OFFSET 0) e)`;

const OWN_WORDS = sql`(SELECT words FROM search_words WHERE caregiver_id = e.caregiver_id)`;

/** Selects `counts`: how many caregivers each finds, up to its `most`. */
export function countsOf(seeker: Sql, whole: SearchFilters, wanted: WantedCount[]): Sql {
  const wishes = wanted.map(({ filters, most }) => ({
    most,
    start: startOf(filters),
    timed: filters.start !== undefined,
    words: !!filters.q && startOf(filters) !== 'words',
    ...limitsOf(filters),
  }));
  const { mayBeFree, isFree } = timingOf(whole);
  const passes = sql`${keepsTo(sql`wish`)} AND (NOT wish.timed OR ${mayBeFree} AND ${isFree})
    AND (NOT wish.words OR ${OWN_WORDS} @@ ask.words)`;
  // Every part is always there, so that so rare a request has few statements to plan.
  const found = Object.entries(ENTRIES).map(
    ([start, entries]) =>
      sql`SELECT FROM (${entries(passes)} OFFSET 0) passing WHERE wish.start = ${raw(`'${start}'`)}`
  );
  return sql`
    SELECT ARRAY(${WORDED}
      SELECT (SELECT count(*)::int FROM (${join(found, ' UNION ALL ')} LIMIT wish.most) found)
      FROM (
        SELECT most, start, timed, words, care, traits, "minRate" AS min_rate, "maxRate" AS max_rate,
          "starTenths" AS star_tenths, ${reachOf(sql`"maxMetres"`)} AS reach,
          lat_span("maxMetres"), lng_span(ask.lat, "maxMetres")
        FROM json_to_recordset(${JSON.stringify(wishes)}) AS wished (most int, start text, timed boolean,
          words boolean, care smallint, traits bigint,
          "maxMetres" int, "minRate" int, "maxRate" int, "starTenths" smallint)
        OFFSET 0) wish
    ) AS counts FROM (
      SELECT *, ${wordsWanted(whole.q || null)} AS words
      FROM (${askRow(seeker, { ...whole, q: undefined })}) asked OFFSET 0) ask`;
}
