import { sqlMigration } from './sql-migration';

export const sentPayouts = sqlMigration(
  'SentPayouts1799280000067',
  `
  ALTER TABLE payouts ADD sent_amounts integer[] NOT NULL DEFAULT '{}';
  UPDATE payouts SET sent_amounts = ARRAY[amount] WHERE state = 'unsent' AND amount > 0;
  `
);
