import { sqlMigration } from './sql-migration';

export const disputes = sqlMigration(
  'Disputes1799280000014',
  `
  CREATE TABLE disputes (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions,
    client_id uuid NOT NULL REFERENCES users,
    caregiver_id uuid NOT NULL REFERENCES users,
    reason text NOT NULL,
    opened_at timestamptz NOT NULL,
    client_account text NOT NULL,
    caregiver_account text,
    answered_at timestamptz,
    outcome text CHECK (outcome IN ('client', 'caregiver', 'split')),
    returned integer CHECK (returned >= 0),
    decision_note text,
    decided_at timestamptz,
    CHECK ((outcome IS NULL) = (decided_at IS NULL))
  );
  CREATE INDEX open_disputes ON disputes (id) WHERE decided_at IS NULL;
  CREATE INDEX decided_disputes ON disputes (id) WHERE decided_at IS NOT NULL;
  CREATE INDEX disputes_of_client ON disputes (client_id);
  CREATE INDEX disputes_of_caregiver ON disputes (caregiver_id);
  `
);
