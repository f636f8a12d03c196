import { sqlMigration } from './sql-migration';

export const visits = sqlMigration(
  'Visits1799280000037',
  `
  ALTER TABLE jobs ADD visits jsonb, ADD fixed_end boolean NOT NULL DEFAULT false;
  `
);
