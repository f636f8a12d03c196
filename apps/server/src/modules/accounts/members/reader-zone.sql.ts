import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '#platform';

/** The zone in which a member reads times: their phone's, else their home's, else UTC. */
export function readerZone(memberId: Sql | string): Sql {
  return sql`coalesce(
    (SELECT reader.phone_time_zone FROM users reader WHERE reader.id = ${memberId}),
    (SELECT home.time_zone FROM client_profiles home WHERE home.user_id = ${memberId}),
    (SELECT home.time_zone FROM caregivers home WHERE home.id = ${memberId}),
    'UTC')`;
}

export async function readerZoneOf(source: Queryable, memberId: string): Promise<string> {
  const query = sql`SELECT ${readerZone(memberId)} AS zone`;
  return (await source.one<{ zone: string }>(query, { prepared: true })).zone;
}

/** For telling many members of one time. */
export function readersByZone(
  source: Queryable,
  memberIds: string[]
): Promise<{ zone: string; ids: string[] }[]> {
  return source.rows(sql`
    SELECT ${readerZone(sql`member_id`)} AS zone, json_agg(member_id) AS ids
    FROM unnest(${memberIds}::uuid[]) member_id GROUP BY 1`);
}
