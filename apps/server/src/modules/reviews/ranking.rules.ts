import { UNRATED_RANKING_SCORE, type AttendanceRecord } from '@tendnest/shared';

/** Every caregiver starts as if this many families had given the unrated score. */
const PRIOR_FAMILIES = 5;
const LOWEST_STARS = 1;
/** A no-show weighs as one family giving one star, and a late cancellation as this much of one. */
const LATE_CANCELLATION_WEIGHT = 0.5;
const STARS_LOST_IF_ALWAYS_LATE = 0.5;

export interface FamilyRatings {
  families: number;
  /** The sum of each family's own average. */
  starsTotal: number;
}

/** What search orders by, on the scale of the stars. */
export function rankingScore(
  { families, starsTotal }: FamilyRatings,
  record: AttendanceRecord
): number {
  const letDown = record.noShows + record.lateCancellations * LATE_CANCELLATION_WEIGHT;
  const stars = starsTotal + PRIOR_FAMILIES * UNRATED_RANKING_SCORE + letDown * LOWEST_STARS;
  const lateShare = 1 - (record.onTimePercent ?? 100) / 100;
  const score =
    stars / (families + PRIOR_FAMILIES + letDown) - lateShare * STARS_LOST_IF_ALWAYS_LATE;
  return Math.max(LOWEST_STARS, score);
}
