import { sqlMigration } from './sql-migration';

export const reviews = sqlMigration('Reviews1799280000013', `SELECT 1`);
