import { SERVICE_RADIUS_LIMIT_KM } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { addressJson } from '#modules/places';

/** Well past the widest radius, since a family just outside a caregiver's may still ask. */
export const LONGEST_JOURNEY_M = 3 * SERVICE_RADIUS_LIMIT_KM * 1000;
const JOBS_REMEMBERED = 100;

/** From caregiver `c`'s home to a located row. Both are grid cells, so it gives no door away. */
export const metresTo = (alias: string): Sql =>
  raw(`metres_between(c.lat, c.lng, ${alias}.area_lat, ${alias}.area_lng)`);

/**
 * Of a family's home and the addresses of its jobs, the one least outside caregiver `c`'s radius.
 * Inside it, home comes first and then the latest.
 */
export function addressInReachJson(clientId: string): Sql {
  const columns = sql`street, town, lat, lng, area_lat, area_lng`;
  const home = sql`FROM client_profiles home WHERE home.user_id = ${clientId}`;
  // Most are near home, and then no job is read.
  return sql`coalesce(
    (SELECT ${addressJson('home')} ${home} AND ${metresTo('home')} <= c.radius_km * 1000),
    (SELECT ${addressJson('place')} FROM (
        SELECT NULL::uuid AS job_id, ${columns} ${home}
        UNION ALL (SELECT id, ${columns} FROM jobs
          WHERE client_id = ${clientId} ORDER BY id DESC LIMIT ${JOBS_REMEMBERED})) place
      WHERE ${metresTo('place')} <= ${LONGEST_JOURNEY_M}
      ORDER BY greatest(${metresTo('place')}, c.radius_km * 1000), place.job_id DESC NULLS FIRST
      LIMIT 1))`;
}
