import { sqlMigration } from './sql-migration';

export const alerts = sqlMigration(
  'Alerts1799280000035',
  `
  ALTER TABLE outgoing_messages ADD COLUMN unsubscribe_url text;
  ALTER TABLE notifications ADD COLUMN read_on_sight boolean NOT NULL DEFAULT false;
  DROP INDEX notifications_user_id_idx;
  CREATE INDEX notifications_unread ON notifications (user_id, id) WHERE NOT read;

  CREATE TABLE pending_alerts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    notification_id uuid NOT NULL,
    kind text NOT NULL,
    key text,
    vital boolean NOT NULL,
    mailed boolean NOT NULL DEFAULT false,
    deadline timestamptz,
    useful_for_ms integer NOT NULL,
    due_at timestamptz,
    UNIQUE (user_id, notification_id),
    FOREIGN KEY (user_id, notification_id) REFERENCES notifications ON DELETE CASCADE
  );
  CREATE INDEX ON pending_alerts (key) WHERE key IS NOT NULL;
  CREATE INDEX ON pending_alerts (due_at) WHERE due_at IS NOT NULL;

  CREATE TABLE alert_choices (
    user_id uuid NOT NULL REFERENCES users,
    channel text NOT NULL CHECK (channel IN ('mail', 'sms')),
    kind text NOT NULL,
    wanted boolean NOT NULL,
    PRIMARY KEY (user_id, channel, kind)
  );

  CREATE TABLE unsubscribe_links (
    token text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    email_digest text NOT NULL,
    disowned boolean NOT NULL DEFAULT false,
    UNIQUE (user_id, email_digest)
  );
  `
);
