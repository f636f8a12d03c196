import { sqlMigration } from './sql-migration';

export const formerHomes = sqlMigration(
  'FormerHomes1799280000051',
  `ALTER TABLE client_profiles ADD COLUMN former_streets text[] NOT NULL DEFAULT '{}';`
);
