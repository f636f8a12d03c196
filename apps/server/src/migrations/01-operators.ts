import { sqlMigration } from './sql-migration';

export const operators = sqlMigration('Operators1799280000001', `SELECT 1`);
