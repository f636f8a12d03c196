import { sqlMigration } from './sql-migration';

export const plainSpellings = sqlMigration(
  'PlainSpellings1799280000026',
  `
  CREATE EXTENSION IF NOT EXISTS unaccent;
  -- An index needs an immutable function, which unaccent itself does not claim to be.
  CREATE FUNCTION without_accents(name text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN unaccent('unaccent'::regdictionary, name);
  DROP INDEX users_by_name_part;
  CREATE INDEX users_by_name_part ON users USING gin (without_accents(display_name) gin_trgm_ops);

  -- "527½" was keyed "5271 2", and is now "527 1 2".
  WITH mended AS (
    DELETE FROM doors WHERE number ~ '[0-9][¼½¾]$'
    RETURNING street_id, lat, lng, regexp_replace(number_key, '(. .)$', ' \\1'), number)
  INSERT INTO doors SELECT * FROM mended ON CONFLICT DO NOTHING;
  `
);
