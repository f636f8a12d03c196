import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '#platform';
import type { FamilyIdentity } from './family-details.rules';

/** With `knownTo`, only what that caregiver was given, so that she cannot probe for the rest. */
export function identityOf(
  source: Queryable,
  clientId: string,
  knownTo?: string
): Promise<FamilyIdentity> {
  const isWhole = knownTo ? sql`false` : sql`true`;
  const hers = sql`AND id IN (SELECT job_id FROM bookings
    WHERE client_id = ${clientId} AND caregiver_id = ${knownTo} AND confirmed_at IS NOT NULL)`;
  return source.one(
    sql`
    WITH known AS (
      SELECT street, dependant_ids FROM jobs WHERE client_id = ${clientId} ${knownTo ? hers : empty})
    SELECT
      ARRAY(
        SELECT display_name FROM users WHERE id = ${clientId} AND deleted_at IS NULL
        UNION SELECT name FROM dependants WHERE client_id = ${clientId}
          AND (${isWhole} OR id IN (SELECT unnest(dependant_ids) FROM known))
        UNION SELECT name FROM emergency_contacts WHERE client_id = ${clientId} AND ${isWhole}
      ) AS names,
      ARRAY(
        SELECT street FROM known
        UNION SELECT address ->> 'street' FROM sessions WHERE client_id = ${clientId}
          AND address IS NOT NULL AND (${isWhole} OR caregiver_id = ${knownTo})
        UNION SELECT street FROM client_profiles WHERE user_id = ${clientId} AND ${isWhole}
      ) AS streets`,
    { prepared: true }
  );
}
