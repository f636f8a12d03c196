import { sqlMigration } from './sql-migration';

export const chargesOfExtras = sqlMigration(
  'ChargesOfExtras1799280000073',
  'ALTER TABLE extras ADD charge_position int'
);
