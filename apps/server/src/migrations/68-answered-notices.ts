import { sqlMigration } from './sql-migration';

export const answeredNotices = sqlMigration(
  'AnsweredNotices1799280000068',
  `
  ALTER TABLE notifications ADD key text;
  CREATE INDEX ON notifications (key) WHERE key IS NOT NULL AND NOT read;
  `
);
