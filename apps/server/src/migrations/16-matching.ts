import { sqlMigration } from './sql-migration';

export const matching = sqlMigration('Matching1799280000016', `SELECT 1`);
