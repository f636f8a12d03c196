import { sqlMigration } from './sql-migration';

export const bookings = sqlMigration('Bookings1799280000012', `SELECT 1`);
