import { sqlMigration } from './sql-migration';

export const emailClaims = sqlMigration(
  'EmailClaims1799280000031',
  `
  ALTER TABLE users ADD released_email text;
  CREATE INDEX ON users (released_email) WHERE released_email IS NOT NULL;

  CREATE TABLE email_claims (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    email text NOT NULL,
    created_at timestamptz NOT NULL
  );
  `
);
