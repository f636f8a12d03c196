import { sqlMigration } from './sql-migration';

export const relayWithoutTable = sqlMigration(
  'RelayWithoutTable1799280000024',
  'DROP TABLE socket_io_attachments'
);
