import { sqlMigration } from './sql-migration';

export const families = sqlMigration('Families1799280000007', `SELECT 1`);
