import { sqlMigration } from './sql-migration';

export const accounts = sqlMigration(
  'Accounts1799280000002',
  `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    role text NOT NULL DEFAULT 'newcomer' CHECK (role IN ('newcomer', 'client', 'caregiver')),
    display_name text NOT NULL,
    photo_url text,
    email text CONSTRAINT users_email UNIQUE,
    email_confirmed boolean NOT NULL DEFAULT false,
    phone text CONSTRAINT users_phone UNIQUE,
    password_hash text,
    setup_finished boolean NOT NULL DEFAULT false,
    alerts_by_sms boolean NOT NULL DEFAULT true,
    alerts_by_mail boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    suspended_at timestamptz,
    deleted_at timestamptz,
    active boolean NOT NULL GENERATED ALWAYS AS (suspended_at IS NULL AND deleted_at IS NULL) STORED
  );

  CREATE TABLE logins (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    chain_digest text NOT NULL UNIQUE,
    access_digest text NOT NULL UNIQUE,
    access_expires_at timestamptz NOT NULL,
    refresh_digest text NOT NULL,
    refresh_expires_at timestamptz NOT NULL,
    retry_digest text,
    salt text NOT NULL,
    push_token text
  );
  CREATE INDEX ON logins (user_id);
  CREATE INDEX ON logins (refresh_expires_at);

  CREATE TABLE one_time_codes (
    key text PRIMARY KEY,
    code_hash text NOT NULL,
    tries int NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE email_confirmations (
    user_id uuid PRIMARY KEY REFERENCES users,
    email text NOT NULL,
    token_digest text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
  );
  CREATE INDEX ON blocks (blocked_id, blocker_id);

  CREATE TABLE outgoing_messages (
    id uuid PRIMARY KEY,
    channel text NOT NULL CHECK (channel IN ('mail', 'sms')),
    recipient text NOT NULL,
    subject text,
    text text NOT NULL,
    about_id uuid,
    attempts int NOT NULL DEFAULT 0,
    mail_at timestamptz CHECK ((mail_at IS NOT NULL) = (channel = 'mail')),
    sms_at timestamptz CHECK ((sms_at IS NOT NULL) = (channel = 'sms')),
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON outgoing_messages (mail_at) WHERE mail_at IS NOT NULL;
  CREATE INDEX ON outgoing_messages (sms_at) WHERE sms_at IS NOT NULL;
  `
);
