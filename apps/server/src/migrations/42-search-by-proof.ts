import { sqlMigration } from './sql-migration';

export const searchByProof = sqlMigration(
  'SearchByProof1799280000042',
  `
  ALTER TABLE caregivers ADD rates jsonb NOT NULL DEFAULT '{}';

  -- As it starts, the server writes the search rows of every listed caregiver who has no card.
  TRUNCATE search_entries;
  DROP TABLE search_cards;

  CREATE TABLE search_cards (
    caregiver_id uuid PRIMARY KEY,
    face text NOT NULL,
    facts text NOT NULL
  );

  CREATE TABLE search_words (
    caregiver_id uuid PRIMARY KEY,
    areas int[] NOT NULL,
    words tsvector NOT NULL
  );
  -- Every search by words reads the whole pending list, so it is kept short.
  CREATE INDEX search_by_words ON search_words USING gin (words, areas)
    WITH (gin_pending_list_limit = 256);
  `
);
