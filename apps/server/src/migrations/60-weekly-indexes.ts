import { sqlMigration } from './sql-migration';

export const weeklyIndexes = sqlMigration(
  'WeeklyIndexes1799280000060',
  `
  CREATE INDEX sessions_completed_for ON sessions (client_id, closed_at) WHERE status = 'completed';
  CREATE INDEX ledger_lines_fees ON ledger_lines (at) INCLUDE (amount) WHERE account = 'fees';
  `
);
