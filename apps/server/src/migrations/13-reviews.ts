import { sqlMigration } from './sql-migration';

export const reviews = sqlMigration(
  'Reviews1799280000013',
  `
  CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL CONSTRAINT reviews_one_per_session UNIQUE REFERENCES sessions,
    client_id uuid NOT NULL REFERENCES users,
    caregiver_id uuid NOT NULL REFERENCES users,
    care_type text NOT NULL,
    stars int NOT NULL CHECK (stars BETWEEN 1 AND 5),
    highlights text[] NOT NULL DEFAULT '{}',
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    edited boolean NOT NULL DEFAULT false,
    removed boolean NOT NULL DEFAULT false,
    reply text,
    replied_at timestamptz,
    reply_removed boolean NOT NULL DEFAULT false
  );
  CREATE INDEX reviews_by_date ON reviews (caregiver_id, id);
  CREATE INDEX reviews_highest_first ON reviews (caregiver_id, stars, id) WHERE NOT removed;
  CREATE INDEX reviews_lowest_first ON reviews (caregiver_id, (-stars), id) WHERE NOT removed;
  CREATE INDEX reviews_by_care_type ON reviews (caregiver_id, care_type, id) WHERE NOT removed;
  CREATE INDEX reviews_of_client ON reviews (client_id, id);

  CREATE TABLE review_prompts (
    session_id uuid PRIMARY KEY REFERENCES sessions,
    booking_id uuid NOT NULL,
    client_id uuid NOT NULL,
    session_start timestamptz NOT NULL,
    open boolean NOT NULL DEFAULT true
  );
  CREATE INDEX review_prompts_of_booking ON review_prompts (booking_id, session_start);
  CREATE INDEX review_prompts_open ON review_prompts (client_id, session_start) WHERE open;

  CREATE TABLE families_served (
    caregiver_id uuid NOT NULL REFERENCES users,
    client_id uuid NOT NULL REFERENCES users,
    sessions int NOT NULL,
    bookings int NOT NULL,
    PRIMARY KEY (caregiver_id, client_id)
  );

  CREATE TABLE incidents (
    id uuid PRIMARY KEY REFERENCES sessions,
    caregiver_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('late', 'no_show', 'late_cancellation')),
    occurred_at timestamptz NOT NULL,
    lapses_at timestamptz,
    excuse text
  );
  CREATE INDEX incidents_of_caregiver ON incidents (caregiver_id, occurred_at, id);
  CREATE INDEX incidents_lapsing ON incidents (lapses_at) WHERE lapses_at IS NOT NULL;

  CREATE TABLE reputations (
    id uuid PRIMARY KEY REFERENCES users,
    star_counts int[] NOT NULL,
    reviewing_families int NOT NULL,
    highlights jsonb NOT NULL,
    care_types text[] NOT NULL,
    record jsonb NOT NULL
  );
  `
);
