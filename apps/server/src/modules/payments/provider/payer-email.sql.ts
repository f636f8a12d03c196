import sql, { type Sql } from 'sql-template-tag';

/**
 * Some processors take no payment without an email address. One that is unconfirmed may be a
 * stranger's, so an address that can't exist goes in its place.
 */
export function payerEmail(payerId: Sql): Sql {
  return sql`(
    SELECT coalesce(CASE WHEN email_confirmed THEN email END, id || '@members.invalid')
    FROM users WHERE id = ${payerId})`;
}
