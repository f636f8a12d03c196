import { sqlMigration } from './sql-migration';

export const sentCaptures = sqlMigration(
  'SentCaptures1799280000055',
  `
  ALTER TABLE holds ADD partial_capture_sent boolean NOT NULL DEFAULT false;
  UPDATE holds SET partial_capture_sent = true
    WHERE state <> 'captured' AND capture_amount BETWEEN 1 AND amount - 1;
  `
);
