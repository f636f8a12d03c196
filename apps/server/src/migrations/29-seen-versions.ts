import { sqlMigration } from './sql-migration';

export const seenVersions = sqlMigration(
  'SeenVersions1799280000029',
  `
  ALTER TABLE ads ADD version integer NOT NULL DEFAULT 1;
  ALTER TABLE reviews ADD version integer NOT NULL DEFAULT 1;
  `
);
