import sql, { type Sql } from 'sql-template-tag';

/**
 * Whether a session left without a hold would be the second in a row, which ends its booking.
 * Looks both ways, since deadlines that passed during an outage can fire in any order.
 */
export function adjoinsUnsecured(sessionId: Sql): Sql {
  return sql`EXISTS (
    SELECT FROM (
      SELECT id, 'unsecured' IN (lag(cancel_reason) OVER run, lead(cancel_reason) OVER run) AS adjoins
      FROM sessions
      WHERE booking_id = (SELECT booking_id FROM sessions WHERE id = ${sessionId})
        AND coalesce(cancel_reason, 'unsecured') = 'unsecured'
      WINDOW run AS (ORDER BY starts_at)
    ) neighbours WHERE id = ${sessionId} AND adjoins)`;
}
