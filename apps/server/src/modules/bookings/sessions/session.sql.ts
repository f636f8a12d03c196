import type { MemberSide } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { addressJson } from '#modules/places';

/** SQL for where session `s` of job `j` takes place. */
export const sessionAddress = sql`coalesce(s.address, ${addressJson('j')}::jsonb)`;

/** A session belongs to the day on which it starts at its address. */
export const sessionDay = sql`(s.starts_at AT TIME ZONE j.time_zone)::date`;

/** SQL for the open proposal that would change session `s`, if there is one. */
export const openProposalJson = sql`CASE WHEN s.status = 'scheduled' THEN (
  SELECT json_build_object('id', p.id, 'sessionId', p.session_id, 'proposedBy', p.proposed_by,
    'agreed', p.payment IS NOT NULL)
  FROM proposals p
  WHERE p.booking_id = s.booking_id AND p.closed_at IS NULL
    AND (p.session_id = s.id OR (p.scope = 'rest' AND p.session_start <= s.starts_at))
  LIMIT 1) END`;

/** SQL for whether booking `b` has sessions to come after `s`. */
export const hasLaterSessions = sql`(b.extend_at IS NOT NULL OR EXISTS (
  SELECT FROM sessions WHERE booking_id = b.id AND starts_at > s.starts_at AND closed_at IS NULL))`;

// Not parameters, or a prepared statement could not use the partial indexes.
const OTHER_SIDE = { client: raw("'caregiver'"), caregiver: raw("'client'") };

const extraAwaits = (side: MemberSide): Sql =>
  sql`e.status = 'pending' AND e.asked_by = ${OTHER_SIDE[side]}`;

/** Once both have agreed, only the family's payment is missing. */
const PROPOSAL_AWAITS = {
  client: sql`(proposed_by = 'caregiver' OR payment IS NOT NULL)`,
  caregiver: sql`proposed_by = 'client' AND payment IS NULL`,
};

/** SQL for the kind of the oldest extra of session `s` that this side has yet to answer. */
export const extraToAnswer = (side: MemberSide): Sql => sql`(
  SELECT kind FROM extras e WHERE e.session_id = s.id AND ${extraAwaits(side)} ORDER BY e.id LIMIT 1)`;

/** SQL for the ids of the sessions with an extra or a proposal that this member has yet to answer. */
export function sessionsToAnswer(side: MemberSide, memberId: string): Sql {
  const isTheirs = sql`${raw(`${side}_id`)} = ${memberId}`;
  return sql`ARRAY(
    SELECT session_id FROM extras e WHERE ${isTheirs} AND ${extraAwaits(side)}
    UNION ALL SELECT session_id FROM proposals
    WHERE ${isTheirs} AND closed_at IS NULL AND ${PROPOSAL_AWAITS[side]})`;
}
