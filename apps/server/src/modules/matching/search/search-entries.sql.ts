import sql, { join, raw, type Sql } from 'sql-template-tag';
import { isVerifiedFor } from '#modules/caregivers';
import type { Queryable } from '#platform';
import { MERIT } from './best-match.sql';
import { bandAt, circleColumns } from './geometry.sql';
import { insertCards } from './stored-cards.sql';
import { ANY_CARE, bitNumberSql, maskLiteral, maskSql } from './traits.sql';
import { wordsIn } from './words.sql';

export const REWRITTEN_AT_ONCE = 500;

const NAMED_TRAITS = sql`c.care_types || c.languages || c.verified_certificate_types
  || ARRAY(SELECT jsonb_object_keys(c.verified_tag_months))`;

const TRAITS = sql`${maskSql(NAMED_TRAITS)}
  + ${isVerifiedFor(sql`c`, sql`care`)}::int * ${maskLiteral('verifiedOnly')}
  + c.identity_verified::int * ${maskLiteral('identity')}
  + c.background_report_verified::int * ${maskLiteral('background_report')}
  + c.non_smoker::int * ${maskLiteral('nonSmoker')}
  + c.has_car::int * ${maskLiteral('hasCar')}
  + (c.video_id IS NOT NULL)::int * ${maskLiteral('hasVideo')}`;

/** A search for any type of care goes by the lowest. */
const RATE = sql`(
  SELECT min(coalesce((c.rates -> priced)::int, c.hourly_rate)) FROM unnest(c.care_types) priced
  WHERE priced = coalesce(care, priced))`;

const SEARCHED_TEXT = sql`concat_ws(' ', u.display_name, c.headline, c.bio, c.town,
  array_to_string(c.personality, ' '),
  (SELECT string_agg(k.title || ' ' || k.details, ' ') FROM caregiver_claims k
    WHERE k.caregiver_id = c.id AND k.status = 'verified' AND k.kind IN ('experience', 'certification')))`;

const RADIUS_M: Sql = sql`c.radius_km * 1000`;

async function rewrite(tx: Queryable, caregiverIds: string[]): Promise<void> {
  await tx.rows(sql`
    WITH cards AS (DELETE FROM search_cards WHERE caregiver_id = ANY(${caregiverIds})),
      words AS (DELETE FROM search_words WHERE caregiver_id = ANY(${caregiverIds}))
    DELETE FROM search_entries WHERE caregiver_id = ANY(${caregiverIds})`);
  await insertCards(tx, caregiverIds);
  const insertion = sql`
    WITH words AS (
      INSERT INTO search_words (caregiver_id, areas, words)
      SELECT id, ARRAY(SELECT area FROM areas_within(c.lat, c.lng, ${RADIUS_M})),
        ${wordsIn(SEARCHED_TEXT)}
      FROM caregivers c JOIN users u USING (id) WHERE id IN (${join(caregiverIds)}) AND c.listed)
    INSERT INTO search_entries (caregiver_id, area, east, care, x, y, z, reach, band, traits,
      merit, rating_key, star_tenths, hourly_rate, time_zone, week_blocks)
    SELECT c.id, served.area, served.east, coalesce(${bitNumberSql(sql`care`)}, ${raw(`${ANY_CARE}`)}),
      ${circleColumns(sql`c.lat`, sql`c.lng`, RADIUS_M)}, ${bandAt(sql`c.lat`)}, ${TRAITS},
      ${MERIT}, -1e8 * c.ranking_score, coalesce(round(10 * c.rating_avg::numeric), 0),
      ${RATE}, c.time_zone, week_blocks(usual_weeks.minutes)
    FROM caregivers c
    JOIN usual_weeks ON usual_weeks.caregiver_id = c.id,
      areas_within(c.lat, c.lng, ${RADIUS_M}) served,
      LATERAL (SELECT unnest(c.care_types) UNION SELECT NULL) offered (care)
    WHERE c.id IN (${join(caregiverIds)}) AND c.listed`;
  // For one caregiver, planning this takes longer than running it.
  await tx.rows(insertion, { prepared: caregiverIds.length === 1 });
}

/** Brings the search tables into step with these caregivers, whose rows the caller has locked. */
export async function rewriteSearchEntries(tx: Queryable, caregiverIds: string[]): Promise<void> {
  for (let done = 0; done < caregiverIds.length; done += REWRITTEN_AT_ONCE) {
    await rewrite(tx, caregiverIds.slice(done, done + REWRITTEN_AT_ONCE));
  }
}
