import { Injectable } from '@nestjs/common';
import { SESSIONS_FOR_RATES, type AttendanceRecord, type Reputation } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { CaregiversService } from '#modules/caregivers';
import type { Tx } from '#platform';
import { rankingScore, type FamilyRatings } from './ranking.rules';
import { ReviewTotals } from './review-totals.entity';

const HIGHLIGHTS_SHOWN = 5;

type ReviewCounts = FamilyRatings &
  Pick<Reputation, 'ratingAvg' | 'ratingCount' | 'starCounts' | 'highlights' | 'careTypes'>;

/** Keeps each caregiver's totals in one row, so that no read has to count. */
@Injectable()
export class ReviewTotalsService {
  constructor(private readonly caregivers: CaregiversService) {}

  /** Call it after each change. Counting afresh under the caregiver's lock cannot drift. */
  async recount(tx: Tx, caregiverId: string): Promise<void> {
    await this.caregivers.lock(tx, caregiverId);
    const reviews = await this.countReviews(tx, caregiverId);
    const record = await this.countAttendance(tx, caregiverId);
    const { ratingAvg, ratingCount, starCounts, highlights, careTypes, families } = reviews;
    await tx.manager.upsert(
      ReviewTotals,
      { id: caregiverId, starCounts, reviewingFamilies: families, highlights, careTypes, record },
      ['id']
    );
    await this.caregivers.setRating(tx, caregiverId, {
      ratingAvg,
      ratingCount,
      rankingScore: rankingScore(reviews, record),
    });
  }

  private countReviews(tx: Tx, caregiverId: string): Promise<ReviewCounts> {
    return tx.one(sql`
      WITH visible AS (
        SELECT client_id, stars, highlights, care_type FROM reviews
        WHERE caregiver_id = ${caregiverId} AND NOT removed
      )
      SELECT *,
        ARRAY(
          SELECT count(visible.stars)::int FROM generate_series(1, 5) AS scale (stars)
          LEFT JOIN visible USING (stars) GROUP BY scale.stars ORDER BY scale.stars
        ) AS star_counts,
        ARRAY(SELECT DISTINCT care_type FROM visible ORDER BY care_type) AS care_types,
        to_json(ARRAY(
          SELECT json_build_object('highlight', highlight, 'count', count(*))
          FROM visible, unnest(highlights) AS highlight
          GROUP BY highlight ORDER BY count(*) DESC, highlight LIMIT ${HIGHLIGHTS_SHOWN}
        )) AS highlights
      FROM (SELECT avg(stars::float8) AS rating_avg, count(*) AS rating_count FROM visible) plain,
        (SELECT count(*) AS families, coalesce(sum(average), 0) AS stars_total
         FROM (SELECT avg(stars) AS average FROM visible GROUP BY client_id) family) by_family`);
  }

  private async countAttendance(tx: Tx, caregiverId: string): Promise<AttendanceRecord> {
    const { late, ...record } = await tx.one<
      Omit<AttendanceRecord, 'onTimePercent'> & { late: number }
    >(sql`
      SELECT * FROM (
        SELECT coalesce(sum(sessions), 0) AS sessions, count(*) AS families,
          count(*) FILTER (WHERE bookings > 1) AS returning_families
        FROM families_served WHERE caregiver_id = ${caregiverId}
      ) served, (
        SELECT count(*) FILTER (WHERE kind = 'late') AS late,
          count(lapses_at) FILTER (WHERE kind = 'no_show') AS no_shows,
          count(lapses_at) FILTER (WHERE kind = 'late_cancellation') AS late_cancellations
        FROM incidents WHERE caregiver_id = ${caregiverId} AND excuse IS NULL
      ) marks`);
    const { sessions } = record;
    // Rounded down, so that 100 means never late.
    const onTimePercent =
      sessions < SESSIONS_FOR_RATES ? null : Math.floor((100 * (sessions - late)) / sessions);
    return { ...record, onTimePercent };
  }
}
