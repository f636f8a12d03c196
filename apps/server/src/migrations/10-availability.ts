import { sqlMigration } from './sql-migration';

export const availability = sqlMigration('Availability1799280000010', `SELECT 1`);
