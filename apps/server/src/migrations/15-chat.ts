import { sqlMigration } from './sql-migration';

export const chat = sqlMigration('Chat1799280000015', `SELECT 1`);
