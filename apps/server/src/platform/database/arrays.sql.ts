import sql, { raw, type Sql } from 'sql-template-tag';

/** An array for a prepared statement. Seeing its length, PostgreSQL would often plan each run afresh. */
export function arrayOf(type: string, values: readonly unknown[]): Sql {
  return sql`(SELECT ${values}::${raw(type)}[])::${raw(type)}[]`;
}
