import { sqlMigration } from './sql-migration';

export const operators = sqlMigration(
  'Operators1799280000001',
  `
  CREATE TABLE operators (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    email text NOT NULL CONSTRAINT operators_email UNIQUE,
    password_hash text NOT NULL,
    removed_at timestamptz
  );

  CREATE TABLE operator_logins (
    id uuid PRIMARY KEY,
    operator_id uuid NOT NULL REFERENCES operators,
    token_digest text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    at timestamptz NOT NULL,
    operator_id uuid NOT NULL REFERENCES operators,
    action text NOT NULL,
    summary text NOT NULL,
    subject_id uuid
  );
  CREATE INDEX ON audit_entries (subject_id, id);
  `
);
