import { spellingsOf, splitFlat, type Place, type Position } from '@tendnest/shared';
import sql, { empty, join, raw } from 'sql-template-tag';
import { arrayOf, type Queryable } from '#platform';
import { oneSlipFrom, plainWords } from './spelling';
import { areaWord, cellWord, doorKey, streetsMatching, townOfStreet } from './street-index';
import type { Gazetteer } from './towns/gazetteer';

const WORDS_READ = 12;
const NUMBERS_TRIED = 3;
const STREETS_WEIGHED = { nearby: 200, anywhere: 60 };
const HOUSE_NUMBER = /(?<![\p{L}\p{N}])\d+(?:\s?[¼½¾]| \d\/\d|-\d+|\p{L})?(?![\p{L}\p{N}])/gu;
const NUMBER_COMES_FIRST = new Set(
  'AU CA FR GB HK IE IL IN JM LK LU MY NZ PH PK PR SA SG TH US VN ZA'.split(' ')
);

/** A typed word, with what else it may have been meant as. */
interface Term {
  word: string;
  corrections: string[];
  unfinished: boolean;
}

/** One way to tell the house number from the rest, as digits may also be a postcode or a name. */
interface Reading {
  door?: string;
  terms: Term[];
}

interface StreetRow extends Position {
  name: string;
  town: string;
  region: string;
  postcode: string;
  country: string;
  number: string | null;
}

/** Completing "St" or a house number would read most of the index, and find nothing better. */
function mayBeUnfinished(word: string): boolean {
  return /^(\D{2}|\d{3})/.test(word) && spellingsOf(word).length === 1;
}

function readingsOf(terms: Term[]): Reading[] {
  const numbered = terms
    .flatMap(({ word }, at) => (/^\d+\D?$/.test(word) ? [at] : []))
    .slice(0, NUMBERS_TRIED)
    .flatMap((at) => {
      // "7", "7 A" or "527 1/2".
      const goesOn = (by: number): boolean => /^(\D|\d{1,4})$/.test(terms[at + by]?.word ?? '');
      const lengths = goesOn(1) ? [1, 2, ...(goesOn(2) ? [3] : [])] : [1];
      return lengths.map((length) => ({
        door: doorKey(
          terms
            .slice(at, at + length)
            .map(({ word }) => word)
            .join(' ')
        ),
        terms: terms.filter((_, index) => index < at || index >= at + length),
      }));
    });
  return [{ terms }, ...numbered].filter((reading) => reading.terms.length > 0);
}

// Words hold only letters and digits, so quoting them cannot change the query's shape.
function anySpelling(term: Term, mark = (word: string): string => word): string {
  const typed = `'${mark(term.word)}'${term.unfinished ? ':*' : ''}`;
  return [typed, ...term.corrections.map((word) => `'${mark(word)}'`)].join(' | ');
}

/** Every word is in the street's name or area, and at least one in its name. */
function textQuery({ terms }: Reading): string {
  const each = terms.map((term) => `(${anySpelling(term)} | ${anySpelling(term, areaWord)})`);
  return `(${each.join(' & ')} & (${terms.map((term) => anySpelling(term)).join(' | ')}))`;
}

function cellsAround(near: Position): string {
  const steps = [-1, 0, 1];
  return steps
    .flatMap((north) => steps.map((east) => `'${cellWord(near, north, east)}'`))
    .join('|');
}

function findStreets(
  database: Queryable,
  terms: Term[],
  near: Position | undefined,
  limit: number
): Promise<StreetRow[]> {
  const readings = readingsOf(terms);
  const wanted = readings.map(textQuery).join(' | ');
  const candidates = [streetsMatching(wanted, STREETS_WEIGHED.anywhere)];
  if (near)
    candidates.push(
      streetsMatching(`(${wanted}) & (${cellsAround(near)})`, STREETS_WEIGHED.nearby)
    );
  const inName = terms.map((term) => sql`(s.words @@ ${anySpelling(term)}::tsquery)::int`);
  const doors = readings.flatMap(({ door }) => door ?? []);
  const remoteness = near
    ? sql`- log(1 + 111 * sqrt((s.lat - ${near.lat}) ^ 2 + ((s.lng - ${near.lng}) * cosd(s.lat)) ^ 2))`
    : empty;
  return database.rows<StreetRow>(
    sql`
    SELECT s.name, s.town, s.region, s.postcode, s.country, d.number,
      coalesce(d.lat, s.lat) AS lat, coalesce(d.lng, s.lng) AS lng
    FROM (${join(candidates, ' UNION ')}) s
    LEFT JOIN LATERAL (
      SELECT * FROM doors
      WHERE street_id = s.id AND number_key = ANY(${arrayOf('text', doors)})
      ORDER BY length(number_key) DESC LIMIT 1
    ) d ON true
    ORDER BY ${join(inName, ' + ')} + coalesce(2 + 0.3 * length(d.number_key), 0)
      - 0.02 * length(s.name) ${remoteness} DESC, s.id
    LIMIT ${raw(String(limit))}`,
    { prepared: true }
  );
}

async function withCorrections(database: Queryable, terms: Term[]): Promise<Term[]> {
  const slips = terms.map(({ word }) => oneSlipFrom(word));
  const rows = await database.rows<{ word: string }>(
    sql`SELECT word FROM street_words WHERE word = ANY(${arrayOf('text', slips.flat())})`,
    { prepared: true }
  );
  const known = new Set(rows.map(({ word }) => word));
  return terms.map((term, at) => ({
    ...term,
    corrections: slips[at]?.filter((word) => known.has(word)) ?? [],
  }));
}

function asPlace(row: StreetRow, typedNumber: string | undefined, flat: string): Place {
  const number = row.number ?? typedNumber;
  const numberFirst = NUMBER_COMES_FIRST.has(row.country);
  const spaced = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' ');
  const street = numberFirst ? spaced(number, row.name, flat) : spaced(row.name, number, flat);
  const area = numberFirst
    ? spaced(row.town, row.region, row.postcode)
    : spaced(row.postcode, row.town);
  return {
    label: `${street}, ${area}`,
    precision: row.number ? 'door' : 'street',
    street,
    town: row.town,
    lat: row.lat,
    lng: row.lng,
  };
}

/** Imported streets and doors. Typos are considered only when the text as typed finds nothing. */
export async function searchStreets(
  database: Queryable,
  gazetteer: Gazetteer,
  text: string,
  near: Position | undefined,
  limit: number
): Promise<Place[]> {
  const { door, flat } = splitFlat(text);
  // "The Bronx" is "Bronx" in its own files.
  const words = plainWords(door)
    .filter((word) => word !== 'the')
    .slice(0, WORDS_READ);
  if (!words.some((word) => /\p{L}{2}/u.test(word))) return [];
  const terms = words.map((word, at) => ({
    word,
    corrections: [],
    unfinished: at === words.length - 1 && mayBeUnfinished(word),
  }));
  let rows = await findStreets(database, terms, near, limit);
  if (rows.length === 0) {
    // A last word of one letter that matched nothing has only been begun.
    const isBegun = words.at(-1)?.length === 1;
    const corrected = await withCorrections(database, isBegun ? terms.slice(0, -1) : terms);
    if (isBegun || corrected.some(({ corrections }) => corrections.length > 0)) {
      rows = await findStreets(database, corrected, near, limit);
    }
  }
  return rows.map((row) => {
    const its = plainWords(`${row.name} ${row.postcode}`);
    const typedNumber = door
      .match(HOUSE_NUMBER)
      ?.find((number) => !its.includes(plainWords(number)[0] ?? ''));
    return asPlace(
      { ...row, town: townOfStreet(gazetteer, row) },
      typedNumber?.toUpperCase(),
      flat
    );
  });
}
