import { sqlMigration } from './sql-migration';

export const familyRecords = sqlMigration(
  'FamilyRecords1799280000048',
  `
  CREATE TABLE family_questions (
    session_id uuid PRIMARY KEY REFERENCES sessions,
    booking_id uuid NOT NULL,
    client_id uuid NOT NULL,
    caregiver_id uuid NOT NULL,
    session_start timestamptz NOT NULL,
    closes_at timestamptz NOT NULL,
    open boolean NOT NULL DEFAULT true
  );
  CREATE INDEX family_questions_of_client ON family_questions (client_id, booking_id, session_start);
  CREATE INDEX family_questions_of_caregiver ON family_questions (caregiver_id, closes_at);

  CREATE TABLE family_answers (
    client_id uuid NOT NULL REFERENCES users,
    caregiver_id uuid NOT NULL REFERENCES users,
    session_start timestamptz NOT NULL,
    would_return boolean NOT NULL,
    tags text[] NOT NULL,
    counted boolean NOT NULL DEFAULT false,
    PRIMARY KEY (client_id, caregiver_id)
  );
  CREATE INDEX family_answers_of_caregiver ON family_answers (caregiver_id);

  CREATE TABLE family_praise (
    client_id uuid PRIMARY KEY REFERENCES users,
    tags text[] NOT NULL
  );
  `
);
