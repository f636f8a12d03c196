import sql, { type Sql } from 'sql-template-tag';

/** A query for the one thing that the two people of `threads t` are most likely talking about. */
export const underWayAt = (now: Date): Sql => sql`
  (SELECT 1 AS rank, 'session' AS kind, s.id, s.starts_at AS start, j.time_zone
    FROM sessions s JOIN bookings b ON b.id = s.booking_id JOIN jobs j ON j.id = b.job_id
    WHERE s.client_id = t.client_id AND s.caregiver_id = t.caregiver_id
      AND s.closed_at IS NULL AND s.status <> 'proposed'
    ORDER BY s.starts_at LIMIT 1)
  UNION ALL
  SELECT 2, CASE a.status WHEN 'invited' THEN 'invitation' ELSE 'application' END,
    j.id, j.starts_at, j.time_zone
  FROM jobs j JOIN applications a ON a.job_id = j.id AND a.caregiver_id = t.caregiver_id
  WHERE j.client_id = t.client_id AND j.status = 'open' AND coalesce(j.expires_at > ${now}, true)
    AND a.status IN ('invited', 'applied')
  ORDER BY rank, start LIMIT 1`;
