import sql, { type Sql } from 'sql-template-tag';

/** Whether the report called `r` is about how two people dealt with each other, and still open. */
export const OPENS_CHAT = sql`(r.status = 'open' AND r.reporter_id IS NOT NULL
  AND r.kind IN ('message', 'session', 'profile'))`;

export interface Grounds {
  allowed: boolean;
  memberIds: string[];
  /** The reported message's place. Without one, the excerpt is around `moment`. */
  position: number | null;
  moment: Date;
}

/** SQL for whose chat a matter lets an operator read, and where. */
export const GROUNDS = {
  report: (id: string): Sql => sql`
    SELECT ${OPENS_CHAT} AS allowed, ARRAY[r.author_id, r.reporter_id] AS member_ids,
      (SELECT position FROM messages WHERE id = r.subject_id),
      coalesce((SELECT starts_at FROM sessions WHERE id = r.subject_id AND starts_at < r.created_at),
        r.created_at) AS moment
    FROM reports r WHERE r.id = ${id}`,
  dispute: (id: string): Sql => sql`
    SELECT d.decided_at IS NULL AS allowed, ARRAY[d.client_id, d.caregiver_id] AS member_ids,
      NULL AS position, least(s.starts_at, d.opened_at) AS moment
    FROM disputes d JOIN sessions s ON s.id = d.session_id WHERE d.id = ${id}`,
};
