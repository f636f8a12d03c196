import { sqlMigration } from './sql-migration';

export const lostPayments = sqlMigration(
  'LostPayments1799280000052',
  'ALTER TABLE charges ADD lost_payments int NOT NULL DEFAULT 0'
);
