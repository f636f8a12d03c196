import { sqlMigration } from './sql-migration';

export const coveringIndexes = sqlMigration(
  'CoveringIndexes1799280000065',
  String.raw`
  -- Any part of a word begins one of its endings: "rena" gives rena, ena, na and a.
  -- The cost keeps PostgreSQL from working this out for every member when the index would do.
  CREATE FUNCTION word_endings(name text) RETURNS tsvector
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 5000
    RETURN array_to_tsvector(ARRAY(
      SELECT substr(word, place) FROM string_to_table(lower(without_accents(name)), ' ') word,
        generate_series(1, length(word)) place));
  -- Every character is escaped. No name has 500, and a longer word might not fit a query.
  CREATE FUNCTION word_beginnings(typed text) RETURNS tsquery
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN (
      SELECT string_agg(regexp_replace(left(word, 500), '.', '\\\&', 'g') || ':*', ' & ')::tsquery
      FROM string_to_table(lower(without_accents(typed)), ' ') word WHERE word <> '');
  DROP INDEX users_by_name_part;
  CREATE INDEX users_by_name_part ON users USING gin (word_endings(display_name));
  ANALYZE users;

  DROP INDEX notifications_unread;
  CREATE INDEX notifications_unread ON notifications (user_id, id) INCLUDE (read_on_sight, subject)
    WHERE NOT read;
  CREATE INDEX favourites_of_client ON favourites (client_id, id) INCLUDE (caregiver_id);
  CREATE INDEX applications_waiting ON applications (job_id) WHERE status = 'applied';

  DROP INDEX payouts_payee_id_created_at_id_idx;
  CREATE INDEX payouts_of_payee ON payouts (payee_id, created_at, id) INCLUDE (amount, state, last4);
  CREATE INDEX payouts_under_way ON payouts (payee_id) WHERE state IN ('unsent', 'waiting', 'doubtful');
  `
);
