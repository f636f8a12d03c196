import { sqlMigration } from './sql-migration';

export const extras = sqlMigration(
  'Extras1799280000038',
  `
  ALTER TABLE charges
    ADD position int NOT NULL DEFAULT 0,
    DROP CONSTRAINT charges_reference_key,
    ADD UNIQUE (reference, position);
  CREATE INDEX charges_maturing ON charges (payee_id, payout_due_at)
    WHERE NOT matured AND payout_due_at IS NOT NULL;

  CREATE TABLE extras (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions,
    client_id uuid NOT NULL REFERENCES users,
    caregiver_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('time', 'expense', 'tip', 'care')),
    asked_by text NOT NULL CHECK (asked_by IN ('client', 'caregiver')),
    status text NOT NULL
      CHECK (status IN ('pending', 'approved', 'declined', 'withdrawn', 'lapsed')),
    amount int NOT NULL CHECK (amount > 0),
    minutes int,
    note text NOT NULL,
    photo_id uuid,
    created_at timestamptz NOT NULL,
    remind_at timestamptz,
    lapses_at timestamptz
  );
  CREATE INDEX extras_of_session ON extras (session_id, id);
  CREATE INDEX extras_of_client ON extras (client_id);
  CREATE INDEX extras_of_caregiver ON extras (caregiver_id);
  CREATE INDEX extras_to_remind ON extras (remind_at) WHERE remind_at IS NOT NULL;
  CREATE INDEX extras_lapsing ON extras (lapses_at) WHERE lapses_at IS NOT NULL;

  CREATE TABLE statement_links (
    id uuid PRIMARY KEY REFERENCES users,
    digest text NOT NULL UNIQUE,
    year int NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE calendar_feeds (
    id uuid PRIMARY KEY REFERENCES users,
    token text NOT NULL UNIQUE
  );
  `
);
