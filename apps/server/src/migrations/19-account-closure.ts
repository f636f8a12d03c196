import { sqlMigration } from './sql-migration';

export const accountClosure = sqlMigration(
  'AccountClosure1799280000019',
  `
  CREATE TABLE pending_purges (
    id uuid PRIMARY KEY REFERENCES users,
    check_at timestamptz
  );
  CREATE INDEX ON pending_purges (check_at) WHERE check_at IS NOT NULL;
  `
);
