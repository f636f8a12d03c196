import { sqlMigration } from './sql-migration';

export const payments = sqlMigration('Payments1799280000009', `SELECT 1`);
