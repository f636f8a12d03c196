import { sqlMigration } from './sql-migration';

export const restores = sqlMigration(
  'Restores1799280000033',
  `
  CREATE TABLE restores (
    id uuid PRIMARY KEY,
    backed_up_at timestamptz NOT NULL,
    restored_at timestamptz NOT NULL,
    reconciled_at timestamptz
  );

  ALTER TABLE money_concerns ALTER member_id DROP NOT NULL;
  `
);
