import { sqlMigration } from './sql-migration';

export const enquiries = sqlMigration(
  'Enquiries1799280000040',
  `
  ALTER TABLE threads ADD COLUMN enquired_at timestamptz;
  CREATE INDEX threads_enquired ON threads (client_id, enquired_at) WHERE enquired_at IS NOT NULL;

  CREATE TABLE unread_chats (
    id uuid PRIMARY KEY,
    recipient_id uuid NOT NULL REFERENCES users,
    sender_id uuid NOT NULL REFERENCES users,
    due_at timestamptz,
    UNIQUE (recipient_id, sender_id)
  );
  CREATE INDEX ON unread_chats (sender_id);
  CREATE INDEX ON unread_chats (due_at) WHERE due_at IS NOT NULL;
  `
);
