import type { Place, Position } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Queryable } from '#platform';
import { areaWord, streetsMatching, townOfStreet } from './street-index';
import type { Area } from './towns/areas';
import { evidenceAfter, townOfZipCode } from './towns/evidence';
import type { Gazetteer, Town } from './towns/gazetteer';
import { townPlace } from './towns/town-search';
import { keyOf, piecesOf, streetBefore, type Piece } from './towns/typed-address';

const STREETS_AVERAGED = 100;
const LONGEST_REGION_IN_WORDS = 3;

interface Postcode {
  town: Town;
  start: number;
  end: number;
}

/** A postcode is one or two pieces, among them the last with a digit. */
async function importedPostcodes(
  database: Queryable,
  gazetteer: Gazetteer,
  pieces: Piece[],
  last: number
): Promise<Postcode[]> {
  const spans = [
    { start: Math.max(0, last - 1), end: last + 1 },
    { start: last, end: last + 2 },
    { start: last, end: last + 1 },
  ].map((span) => ({ ...span, key: keyOf(pieces.slice(span.start, span.end)) }));
  const search = spans.map(({ key }) => `'${areaWord(key)}'`).join(' | ');
  const rows = await database.rows<Position & { town: string; postcode: string }>(
    sql`
    SELECT town, postcode, avg(lat) AS lat, avg(lng) AS lng
    FROM ${streetsMatching(search, STREETS_AVERAGED)} s
    GROUP BY town, postcode, country ORDER BY count(*) DESC, town`,
    { prepared: true }
  );
  return rows.flatMap((row) => {
    const span = spans.find(({ key }) => key === keyOf(piecesOf(row.postcode)));
    const name = townOfStreet(gazetteer, row);
    const town = { ...gazetteer.around(row), name, lat: row.lat, lng: row.lng };
    return span ? [{ ...span, town }] : [];
  });
}

function regionLength({ areas }: Gazetteer, area: Area, before: Piece[]): number {
  for (let length = Math.min(before.length, LONGEST_REGION_IN_WORDS); length > 0; length -= 1) {
    if (areas.keysAt(area, 'region').has(keyOf(before.slice(-length)))) return length;
  }
  return 0;
}

/** For an address that names no known town: the town of its ZIP code, or of an imported postcode. */
export async function searchPostcodes(
  database: Queryable,
  gazetteer: Gazetteer,
  text: string,
  home: string
): Promise<Place[]> {
  const pieces = piecesOf(text);
  const last = pieces.findLastIndex(({ hasDigit }) => hasDigit);
  if (!pieces[last]) return [];
  const found = await importedPostcodes(database, gazetteer, pieces, last);
  const zipCode = townOfZipCode(gazetteer, pieces[last]);
  if (zipCode) found.push({ town: zipCode, start: last, end: last + 1 });
  return found.flatMap(({ town, start, end }) => {
    const region = regionLength(gazetteer, town, pieces.slice(0, start));
    const evidence = region + evidenceAfter(gazetteer, town, pieces.slice(end));
    // Elsewhere, five digits are a ZIP code only beside a state or the country.
    const needed = town === zipCode && town.country !== home ? 1 : 0;
    if (evidence < needed) return [];
    const street = streetBefore(text, pieces[start - region]);
    return [townPlace(street, town, gazetteer.areas.label(town))];
  });
}
