import { sqlMigration } from './sql-migration';

export const proposals = sqlMigration(
  'Proposals1799280000039',
  `
  ALTER TABLE sessions
    ADD rate integer CHECK (rate > 0),
    ADD address jsonb,
    ADD moved_from timestamptz,
    ADD moved_late boolean NOT NULL DEFAULT false,
    DROP CONSTRAINT sessions_booking_id_starts_at_key;
  UPDATE sessions SET rate = b.rate FROM bookings b WHERE b.id = booking_id;
  ALTER TABLE sessions ALTER rate SET NOT NULL;
  CREATE INDEX sessions_of_booking ON sessions (booking_id, starts_at, id);
  CREATE UNIQUE INDEX sessions_planned_once ON sessions (booking_id, coalesce(moved_from, starts_at));

  ALTER TABLE bookings
    ADD retimings jsonb NOT NULL DEFAULT '{}',
    ADD breaks jsonb NOT NULL DEFAULT '[]';

  CREATE TABLE proposals (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions,
    booking_id uuid NOT NULL REFERENCES bookings,
    client_id uuid NOT NULL,
    caregiver_id uuid NOT NULL,
    proposed_by text NOT NULL CHECK (proposed_by IN ('client', 'caregiver')),
    scope text NOT NULL CHECK (scope IN ('session', 'rest')),
    session_start timestamptz NOT NULL,
    starts_at timestamptz,
    duration_min integer,
    rate integer,
    address jsonb,
    status text NOT NULL CHECK (
      status IN ('open', 'securing', 'accepted', 'declined', 'withdrawn', 'replaced', 'lapsed')),
    payment jsonb,
    created_at timestamptz NOT NULL,
    lapses_at timestamptz NOT NULL,
    closed_at timestamptz,
    due_at timestamptz,
    CHECK ((closed_at IS NULL) = (status IN ('open', 'securing'))),
    CHECK (closed_at IS NULL OR address IS NULL)
  );
  CREATE UNIQUE INDEX proposals_one_open ON proposals (booking_id, session_id) WHERE closed_at IS NULL;
  CREATE INDEX proposals_due ON proposals (due_at) WHERE due_at IS NOT NULL;

  ALTER TABLE charges ADD change_id uuid;
  CREATE INDEX charges_changing ON charges (change_id) WHERE change_id IS NOT NULL;
  ALTER TABLE holds
    DROP CONSTRAINT holds_purpose_check,
    ADD CONSTRAINT holds_purpose_check
      CHECK (purpose IN ('confirmation', 'ahead', 'fresh', 'debt', 'change'));
  `
);
