import { sqlMigration } from './sql-migration';

export const honestReviews = sqlMigration(
  'HonestReviews1799280000043',
  `
  ALTER TABLE reviews
    ADD shortcomings text[] NOT NULL DEFAULT '{}',
    ADD private_note text NOT NULL DEFAULT '',
    ADD word_to_operators text NOT NULL DEFAULT '',
    ADD names_family boolean NOT NULL DEFAULT false,
    ADD words_withdrawn boolean NOT NULL DEFAULT false;

  -- The names of families who have left are gone, so nobody can tell which replies hold them.
  UPDATE reviews SET words_withdrawn = true
  WHERE client_id IN (SELECT id FROM users WHERE deleted_at IS NOT NULL)
    AND (reply IS NOT NULL OR text ~ '([0-9][ ().-]{0,3}){7}|@[^ ]+[.]');
  -- A card may quote one of those. The server rebuilds them as it starts.
  TRUNCATE search_cards;
  `
);
