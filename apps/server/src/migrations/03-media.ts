import { sqlMigration } from './sql-migration';

export const media = sqlMigration('Media1799280000003', `SELECT 1`);
