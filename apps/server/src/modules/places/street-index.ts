import type { Position } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { plainWords } from './spelling';
import type { Gazetteer } from './towns/gazetteer';

// A street is indexed under three kinds of word: those of its name, of its area, and its map cell.

const CELLS_PER_DEGREE = 4;

export function areaWord(word: string): string {
  return `@${word}`;
}

export function cellWord({ lat, lng }: Position, north = 0, east = 0): string {
  const row = Math.floor(lat * CELLS_PER_DEGREE) + north;
  const column = Math.floor(lng * CELLS_PER_DEGREE) + east;
  return `#${row}/${column}`;
}

/** "22 A", "22a" and "22-A" are one door; "1-3" and "13" are two. */
export function doorKey(number: string): string {
  return plainWords(number)
    .join(' ')
    .replace(/ (?!\d)/g, '');
}

export function streetsMatching(search: string, most: number): Sql {
  // Seeing the LIMIT, the planner would often read the whole table in hope of reaching it early.
  return sql`(
    WITH found AS MATERIALIZED (SELECT * FROM streets WHERE words @@ (SELECT ${search}::tsquery))
    SELECT * FROM found LIMIT ${raw(String(most))})`;
}

/** Some sources give a district's number as the city. */
export function townOfStreet(gazetteer: Gazetteer, street: Position & { town: string }): string {
  return /\p{L}/u.test(street.town) ? street.town : gazetteer.around(street).name;
}
