import { sqlMigration } from './sql-migration';

export const secondFactor = sqlMigration(
  'SecondFactor1799280000027',
  `
  ALTER TABLE operators ADD totp_secret text, ADD totp_used_step int NOT NULL DEFAULT 0;
  `
);
