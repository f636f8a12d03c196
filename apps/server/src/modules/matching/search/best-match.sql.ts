import { CERTIFICATE_PROOFS, ROLE_TAGS, type Proof } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { maskLiteral, maskSql } from './traits.sql';

// Best match is out of 1,100 points: needs 300, rating 200, distance 200, preferences 120,
// verification 100, dependants 100 and budget 80. Nothing else counts, and nothing can be bought.

/** The points that caregiver `c` has for every family. */
export const MERIT = sql`
  floor(100 * least(greatest(c.ranking_score - 3, 0), 2))::int
  + 50 * c.verified_experience::int + 15 * (c.verified_certifications > 0)::int
  + 25 * c.identity_verified::int + 10 * c.background_report_verified::int`;
export const HIGHEST_MERIT = sql`300`;

/** 200 next door, 100 at 5 km, 50 at 15 km. */
export function closeness(metres: Sql): Sql {
  return sql`(1000000 / (5000 + ${metres}))`;
}

const isSuitedBy = (proofs: Proof[]): Sql => raw(`(seeker.suited && '{${proofs.join()}}')::int`);

/** What `FIT` needs in `ask`, from the family's profile. */
export const WISH_COLUMNS = sql`
  ${maskSql(sql`seeker.care_types`)} AS needed_care,
  ${maskSql(sql`seeker.languages`)} AS wished_languages,
  ${maskSql(sql`seeker.suited`)} AS suited_proofs,
  seeker.wants_non_smoker::int * ${maskLiteral('nonSmoker')} AS wished_non_smoker,
  seeker.wants_car::int * ${maskLiteral('hasCar')} AS wished_car,
  300 + 60 * (seeker.languages <> '{}')::int + 30 * seeker.wants_non_smoker::int
    + 30 * seeker.wants_car::int + 80 * (seeker.budget_per_hour IS NOT NULL)::int
    + 70 * ${isSuitedBy(ROLE_TAGS)} + 30 * ${isSuitedBy(CERTIFICATE_PROOFS)} AS highest_fit`;

/** The points that entry `e` has for this family. Those for budget run out at a quarter over it. */
export const FIT = sql`(
  CASE e.traits & ask.needed_care WHEN 0 THEN 0 WHEN ask.needed_care THEN 300 ELSE 250 END
  + CASE WHEN e.traits & ask.wished_languages = 0 THEN 0 ELSE 60 END
  + CASE WHEN e.traits & ask.wished_non_smoker = 0 THEN 0 ELSE 30 END
  + CASE WHEN e.traits & ask.wished_car = 0 THEN 0 ELSE 30 END
  + CASE WHEN e.traits & ask.suited_proofs & ${maskLiteral(...ROLE_TAGS)} = 0 THEN 0 ELSE 70 END
  + CASE WHEN e.traits & ask.suited_proofs & ${maskLiteral(...CERTIFICATE_PROOFS)} = 0 THEN 0 ELSE 30 END
  + CASE WHEN e.hourly_rate <= ask.budget_per_hour THEN 80
    ELSE greatest(0, 400 - 320 * e.hourly_rate / ask.budget_per_hour) END)`;
