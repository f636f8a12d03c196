import { sqlMigration } from './sql-migration';

export const ads = sqlMigration('Ads1799280000006', `SELECT 1`);
