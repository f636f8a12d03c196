import { sqlMigration } from './sql-migration';

export const partingReceipts = sqlMigration(
  'PartingReceipts1799280000032',
  `CREATE TABLE parting_receipts (charge_id uuid PRIMARY KEY REFERENCES charges, email text NOT NULL);`
);
