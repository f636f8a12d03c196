import { sqlMigration } from './sql-migration';

export const outdatedNotices = sqlMigration(
  'OutdatedNotices1799280000061',
  `
  ALTER TABLE notifications ADD postscript text, ADD hidden boolean NOT NULL DEFAULT false;
  ALTER TABLE outgoing_messages ADD notification_id uuid, ADD key text;
  CREATE INDEX ON outgoing_messages (notification_id) WHERE notification_id IS NOT NULL;
  CREATE INDEX ON outgoing_messages (key) WHERE key IS NOT NULL;

  ALTER TABLE quick_care_alerts ADD over_allowance boolean NOT NULL DEFAULT false;
  ALTER TABLE client_profiles DROP former_streets;
  `
);
