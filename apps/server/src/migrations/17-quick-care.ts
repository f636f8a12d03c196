import { sqlMigration } from './sql-migration';

export const quickCare = sqlMigration('QuickCare1799280000017', `SELECT 1`);
