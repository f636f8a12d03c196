import { sqlMigration } from './sql-migration';

export const notifications = sqlMigration('Notifications1799280000005', `SELECT 1`);
