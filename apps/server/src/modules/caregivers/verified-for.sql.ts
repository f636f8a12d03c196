import sql, { type Sql } from 'sql-template-tag';

/** What "verified only" asks of a `caregivers` row. Nanny and babysitting count for each other. */
export function isVerifiedFor(caregiver: Sql, careType: Sql): Sql {
  return sql`(${caregiver}.fully_verified AND (${careType} IS NULL
    OR ${caregiver}.verified_care_types && CASE WHEN ${careType} IN ('nanny', 'babysitter')
      THEN '{nanny, babysitter}' ELSE ARRAY[${careType}] END))`;
}
