import { sqlMigration } from './sql-migration';

export const accountClosure = sqlMigration('AccountClosure1799280000019', `SELECT 1`);
