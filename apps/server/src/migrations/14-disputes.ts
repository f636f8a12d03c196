import { sqlMigration } from './sql-migration';

export const disputes = sqlMigration('Disputes1799280000014', `SELECT 1`);
