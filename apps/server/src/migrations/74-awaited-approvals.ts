import { sqlMigration } from './sql-migration';

export const awaitedApprovals = sqlMigration(
  'AwaitedApprovals1799280000074',
  `
  ALTER TABLE charges ADD awaits_approval boolean NOT NULL DEFAULT false;
  UPDATE charges SET awaits_approval = true WHERE status = 'failed' AND EXISTS (
    SELECT FROM holds WHERE charge_id = charges.id
      AND purpose IN ('ahead', 'fresh', 'debt') AND state = 'challenged' AND wanted = 'hold');
  `
);
