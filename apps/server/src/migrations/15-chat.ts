import { sqlMigration } from './sql-migration';

export const chat = sqlMigration(
  'Chat1799280000015',
  `
  CREATE TABLE threads (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL REFERENCES users,
    caregiver_id uuid NOT NULL REFERENCES users,
    message_count int NOT NULL DEFAULT 0,
    -- When the thread was opened, until it has a message.
    last_message_at timestamptz(3) NOT NULL,
    UNIQUE (client_id, caregiver_id)
  );
  CREATE INDEX threads_of_client ON threads (client_id, last_message_at, id);
  CREATE INDEX threads_of_caregiver ON threads (caregiver_id, last_message_at, id);

  CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads,
    position int NOT NULL,
    sender_id uuid NOT NULL REFERENCES users,
    recipient_id uuid NOT NULL REFERENCES users,
    local_id text NOT NULL,
    text text NOT NULL,
    image jsonb,
    removed boolean NOT NULL DEFAULT false,
    sent_at timestamptz NOT NULL,
    read_at timestamptz,
    UNIQUE (thread_id, position),
    UNIQUE (sender_id, recipient_id, local_id)
  );
  CREATE INDEX messages_unread ON messages (recipient_id, sender_id, position)
    WHERE read_at IS NULL AND NOT removed;
  `
);
