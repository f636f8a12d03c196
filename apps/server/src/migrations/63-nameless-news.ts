import { sqlMigration } from './sql-migration';

export const namelessNews = sqlMigration(
  'NamelessNews1799280000063',
  `ALTER TABLE notifications ADD nameless_body text;
  ALTER TABLE outgoing_messages ADD nameless_text text`
);
