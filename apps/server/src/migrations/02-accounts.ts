import { sqlMigration } from './sql-migration';

export const accounts = sqlMigration('Accounts1799280000002', `SELECT 1`);
