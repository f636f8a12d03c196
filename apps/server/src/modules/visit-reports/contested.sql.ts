import sql, { empty, type Sql } from 'sql-template-tag';

/** Whether the session of the `visit_reports` row called `v` has a dispute, or was reported. */
export function isContested(when: 'ever' | 'now'): Sql {
  return sql`EXISTS (
    SELECT FROM disputes WHERE session_id = v.session_id
      ${when === 'now' ? sql`AND decided_at IS NULL` : empty}
    UNION ALL
    SELECT FROM reports WHERE author_id IN (v.client_id, v.caregiver_id) AND subject_id = v.session_id
      ${when === 'now' ? sql`AND status = 'open'` : empty})`;
}
