import { sqlMigration } from './sql-migration';

export const outboxAndCallouts = sqlMigration(
  'OutboxAndCallouts1799280000030',
  `
  ALTER TABLE outgoing_messages
    ADD COLUMN goes_first boolean NOT NULL DEFAULT false,
    ADD COLUMN fault text;
  CREATE INDEX ON outgoing_messages (goes_first DESC, mail_at) WHERE mail_at IS NOT NULL;
  CREATE INDEX ON outgoing_messages (goes_first DESC, sms_at) WHERE sms_at IS NOT NULL;

  CREATE TABLE abandoned_messages (
    id uuid PRIMARY KEY,
    channel text NOT NULL CHECK (channel IN ('mail', 'sms')),
    fault text NOT NULL,
    abandoned_at timestamptz NOT NULL
  );

  CREATE TABLE quick_care_callouts (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs,
    client_id uuid NOT NULL,
    caregiver_id uuid NOT NULL,
    planned_at timestamptz NOT NULL,
    due_at timestamptz
  );
  CREATE INDEX ON quick_care_callouts (client_id);
  CREATE INDEX ON quick_care_callouts (due_at) WHERE due_at IS NOT NULL;
  `
);
