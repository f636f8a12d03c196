import sql, { type Sql } from 'sql-template-tag';

/** SQL for the members whom each of these rows concerns, and the matter that the console can open. */
export function contextOf(ids: string[]): Sql {
  const named = sql`id = ANY(${ids}::uuid[])`;
  return sql`
    SELECT ARRAY[id] AS member_ids, NULL AS type, id FROM users WHERE ${named}
    UNION ALL SELECT ARRAY[client_id, caregiver_id], NULL, id FROM threads WHERE ${named}
    UNION ALL SELECT ARRAY[client_id, caregiver_id], 'session', id FROM sessions WHERE ${named}
    UNION ALL SELECT ARRAY[client_id, caregiver_id], 'dispute', id FROM disputes WHERE ${named}
    UNION ALL SELECT ARRAY[author_id], 'report', id FROM reports WHERE ${named}
    UNION ALL SELECT ARRAY[payee_id], 'payout', id FROM payouts WHERE ${named}
    UNION ALL SELECT '{}', 'ad', id FROM ads WHERE ${named}
    UNION ALL SELECT '{}', 'support', id FROM support_requests WHERE ${named}
    UNION ALL SELECT array_remove(ARRAY[payer_id, payee_id], NULL),
      CASE WHEN payee_id IS NOT NULL THEN 'session' END, reference
    FROM charges WHERE id = ANY(${ids}::uuid[] || ARRAY(
      SELECT charge_id FROM holds WHERE ${named} UNION ALL SELECT charge_id FROM refunds WHERE ${named}))`;
}
