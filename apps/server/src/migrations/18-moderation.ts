import { sqlMigration } from './sql-migration';

export const moderation = sqlMigration('Moderation1799280000018', `SELECT 1`);
