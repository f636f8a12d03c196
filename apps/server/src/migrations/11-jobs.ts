import { sqlMigration } from './sql-migration';

export const jobs = sqlMigration('Jobs1799280000011', `SELECT 1`);
