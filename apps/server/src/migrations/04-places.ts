import { sqlMigration } from './sql-migration';

export const places = sqlMigration('Places1799280000004', `SELECT 1`);
