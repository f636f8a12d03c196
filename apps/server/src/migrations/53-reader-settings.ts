import { sqlMigration } from './sql-migration';

export const readerSettings = sqlMigration(
  'ReaderSettings1799280000053',
  "ALTER TABLE users ADD distance_unit text NOT NULL DEFAULT 'km', ADD phone_time_zone text"
);
