import { sqlMigration } from './sql-migration';

export const caregivers = sqlMigration('Caregivers1799280000008', `SELECT 1`);
