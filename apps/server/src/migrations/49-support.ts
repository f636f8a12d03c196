import { sqlMigration } from './sql-migration';

export const support = sqlMigration(
  'Support1799280000049',
  `
  ALTER TABLE reports ALTER reporter_id DROP NOT NULL;
  CREATE UNIQUE INDEX reports_one_open_flag ON reports (subject_id, kind)
    WHERE status = 'open' AND reporter_id IS NULL;

  CREATE TABLE support_requests (
    id uuid PRIMARY KEY,
    member_id uuid REFERENCES users,
    email text CHECK ((email IS NULL) <> (member_id IS NULL)),
    text text NOT NULL,
    ad jsonb,
    created_at timestamptz NOT NULL,
    answer text NOT NULL DEFAULT '',
    closed_at timestamptz
  );
  CREATE INDEX support_requests_queue ON support_requests (id) WHERE closed_at IS NULL;
  CREATE INDEX support_requests_closed ON support_requests (closed_at) WHERE closed_at IS NOT NULL;
  CREATE INDEX support_requests_of_member ON support_requests (member_id, id);
  CREATE INDEX support_requests_of_email ON support_requests (email) WHERE email IS NOT NULL;
  `
);
