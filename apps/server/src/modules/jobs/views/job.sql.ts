import sql, { type Sql } from 'sql-template-tag';
import { dependantOutlinesAt } from '#modules/families';

/** The select list of a `JobSummary`, over the `jobs` row called `j`. */
export const jobSummaryAt = (now: Date): Sql => sql`
  j.id, j.care_type, j.kind, j.urgent, j.direct, j.status, j.title, j.town, j.time_zone,
  j.starts_at AS start, j.duration_min, j.rate, j.created_at,
  CASE WHEN j.weekdays IS NOT NULL
    THEN json_build_object('weekdays', j.weekdays, 'until', j.repeats_until,
      'visits', j.visits, 'fixedEnd', j.fixed_end) END AS recurrence,
  ${dependantOutlinesAt(now, sql`d.id = ANY(j.dependant_ids)`)} AS dependants`;

/** What `asAgreed` reads of job `j`'s booking. It is for the two sides alone. */
export const agreedJson = sql`(SELECT json_build_object('rate', rate, 'retimings', retimings)
  FROM bookings WHERE id = j.booking_id)`;

/** What caregiver `c`, with application `a` if any, must add before applying to job `j`. */
export const missingToApply = sql`CASE
  WHEN c.complete IS NOT TRUE THEN 'profile'
  WHEN a.invited THEN NULL
  WHEN NOT EXISTS (SELECT FROM usual_weeks WHERE caregiver_id = c.id) THEN 'availability'
  WHEN j.care_type <> ALL(c.care_types) THEN 'care_type'
END`;

/** Whether job `j` is still looking for someone, or booked with care to come. */
export function isCurrent(now: Date): Sql {
  return sql`(j.status IN ('awaiting_hold', 'requested', 'open')
    OR (j.status = 'filled' AND coalesce(j.ends_at > ${now}, true)))`;
}

/** Whether job `j` is a booking request that still waits for a hold or an answer. */
export const isOpenRequest = sql`(j.direct AND j.status IN ('awaiting_hold', 'requested'))`;
