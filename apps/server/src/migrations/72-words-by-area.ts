import { sqlMigration } from './sql-migration';

export const wordsByArea = sqlMigration(
  'WordsByArea1799280000072',
  `
  -- Near a pole one radius touches hundreds of areas, so those share a prefix.
  CREATE FUNCTION word_prefix(area int) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN CASE WHEN area / 360 BETWEEN 10 AND 169 THEN area::text ELSE 'pole' END || ':';

  -- Nobody can type more than 100 letters. The cost keeps a plan from working this out for each row.
  CREATE FUNCTION prefixed_words(words tsvector, areas int[]) RETURNS tsvector
    LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
    RETURN array_to_tsvector(ARRAY(
      SELECT prefix || left(word, 100)
      FROM (SELECT DISTINCT word_prefix(area) FROM unnest(areas) area) served (prefix),
        unnest(tsvector_to_array(words)) word));

  DROP INDEX search_by_words;
  CREATE INDEX search_by_words ON search_words USING gin (prefixed_words(words, areas))
    WITH (gin_pending_list_limit = 256);
  `
);
