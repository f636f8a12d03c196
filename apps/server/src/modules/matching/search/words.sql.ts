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

/** The index holds each word behind its area, so a common one is not read for the whole world. */
const WORDS_IN_AREA = sql`regexp_replace(
  ask.words::text, '''([^'']+'')', '''' || word_prefix(ask.area) || '\\1', 'g')::tsquery`;

/** Selects the caregivers who serve the area in `ask` and have its words. */
export const WITH_WORDS = sql`
  SELECT caregiver_id FROM search_words
  WHERE prefixed_words(words, areas) @@ ${WORDS_IN_AREA} AND areas @> ARRAY[ask.area]`;

/** IS TRUE has the matches looked up once and hashed; a join would probe for each entry. */
export const HAS_WORDS = sql`(e.caregiver_id IN (${WITH_WORDS})) IS TRUE`;
