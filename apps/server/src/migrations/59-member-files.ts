import { sqlMigration } from './sql-migration';

export const memberFiles = sqlMigration(
  'MemberFiles1799280000059',
  `
  CREATE TABLE member_notes (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES users,
    operator_id uuid NOT NULL REFERENCES operators,
    text text NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX member_notes_of_member ON member_notes (member_id, id);

  ALTER TABLE support_requests
    ADD COLUMN letter boolean NOT NULL DEFAULT false,
    ADD COLUMN reply_to uuid REFERENCES support_requests ON DELETE SET NULL;
  CREATE INDEX support_requests_replies ON support_requests (reply_to) WHERE reply_to IS NOT NULL;
  `
);
