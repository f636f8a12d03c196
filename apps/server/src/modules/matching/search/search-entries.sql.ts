import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '#platform';
import { MERIT } from './best-match.sql';
import { STORED_CARD } from './cards.sql';
import { bandAt, circleColumns } from './geometry.sql';
import { ANY_CARE, bitNumberSql, maskLiteral, maskSql } from './traits.sql';

const TRAITS = sql`${maskSql(sql`c.care_types || c.languages`)}
  + c.fully_verified::int * ${maskLiteral('verifiedOnly')}
  + c.non_smoker::int * ${maskLiteral('nonSmoker')}
  + c.has_car::int * ${maskLiteral('hasCar')}
  + (c.video_id IS NOT NULL)::int * ${maskLiteral('hasVideo')}`;

const RADIUS_M: Sql = sql`c.radius_km * 1000`;

/** Brings the search tables into step with these caregivers, whose rows the caller has locked. */
export async function rewriteSearchEntries(tx: Queryable, caregiverIds: string[]): Promise<void> {
  await tx.rows(sql`
    WITH cards AS (DELETE FROM search_cards WHERE caregiver_id = ANY(${caregiverIds}))
    DELETE FROM search_entries WHERE caregiver_id = ANY(${caregiverIds})`);
  await tx.rows(sql`
    WITH cards AS (
      INSERT INTO search_cards SELECT id, ${STORED_CARD} FROM caregivers c JOIN users u USING (id)
      WHERE id = ANY(${caregiverIds}) AND c.listed)
    INSERT INTO search_entries (caregiver_id, area, east, care, x, y, z, reach, band, traits,
      merit, rating_key, star_tenths, hourly_rate, time_zone, week_blocks)
    SELECT c.id, served.area, served.east, coalesce(${bitNumberSql(sql`care`)}, ${raw(`${ANY_CARE}`)}),
      ${circleColumns(sql`c.lat`, sql`c.lng`, RADIUS_M)}, ${bandAt(sql`c.lat`)}, ${TRAITS},
      ${MERIT}, -1e8 * c.ranking_score, coalesce(round(10 * c.rating_avg::numeric), 0),
      c.hourly_rate, c.time_zone, week_blocks(usual_weeks.minutes)
    FROM caregivers c
    JOIN usual_weeks ON usual_weeks.caregiver_id = c.id,
      areas_within(c.lat, c.lng, ${RADIUS_M}) served,
      LATERAL (SELECT unnest(c.care_types) UNION SELECT NULL) offered (care)
    WHERE c.id = ANY(${caregiverIds}) AND c.listed`);
}
