import sql from 'sql-template-tag';
import { addressJson } from '#modules/places';

/** SQL for where session `s` of job `j` takes place. */
export const sessionAddress = sql`coalesce(s.address, ${addressJson('j')}::jsonb)`;

/** A session belongs to the day on which it starts at its address. */
export const sessionDay = sql`(s.starts_at AT TIME ZONE j.time_zone)::date`;

/** SQL for the open proposal that would change session `s`, if there is one. */
export const openProposalJson = sql`CASE WHEN s.status = 'scheduled' THEN (
  SELECT json_build_object('id', p.id, 'sessionId', p.session_id, 'proposedBy', p.proposed_by)
  FROM proposals p
  WHERE p.booking_id = s.booking_id AND p.closed_at IS NULL
    AND (p.session_id = s.id OR (p.scope = 'rest' AND p.session_start <= s.starts_at))
  LIMIT 1) END`;

/** SQL for whether booking `b` has sessions to come after `s`. */
export const hasLaterSessions = sql`(b.extend_at IS NOT NULL OR EXISTS (
  SELECT FROM sessions WHERE booking_id = b.id AND starts_at > s.starts_at AND closed_at IS NULL))`;
