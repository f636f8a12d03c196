import { sqlMigration } from './sql-migration';

export const notifications = sqlMigration(
  'Notifications1799280000005',
  `
  -- Everyone who is told the same thing shares its id, so one socket event serves them all.
  CREATE TABLE notifications (
    user_id uuid NOT NULL REFERENCES users,
    id uuid NOT NULL,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    subject jsonb,
    urgent boolean NOT NULL,
    read boolean NOT NULL DEFAULT false,
    about_id uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX ON notifications (user_id) WHERE NOT read;
  CREATE INDEX ON notifications (created_at);
  CREATE INDEX ON notifications (about_id) WHERE about_id IS NOT NULL;
  `
);
