import sql, { type Sql } from 'sql-template-tag';

const plain = (text: Sql | string | null): Sql =>
  sql`regexp_replace(without_accents(${text}), '[[:punct:]]', ' ', 'g')`;

/** Each word of a text as it is spelt, and its English stem. */
export function wordsIn(text: Sql): Sql {
  return sql`(SELECT strip(to_tsvector('simple', written) || to_tsvector('english', written))
    FROM ${plain(text)} written)`;
}

/** Asks that each typed word begins a word, or that each but the small ones shares a stem with one. */
export function wordsWanted(typed: string | null): Sql {
  return sql`(
    SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
      || plainto_tsquery('english', ${plain(typed)})
    FROM unnest(to_tsvector('simple', ${plain(typed)})))`;
}

/** Selects the caregivers who serve the area in `ask` and have its words. */
export const WITH_WORDS = sql`
  SELECT caregiver_id FROM search_words WHERE words @@ ask.words AND areas @> ARRAY[ask.area]`;

/** IS TRUE has the matches looked up once and hashed; a join would probe for each entry. */
export const HAS_WORDS = sql`(e.caregiver_id IN (${WITH_WORDS})) IS TRUE`;
