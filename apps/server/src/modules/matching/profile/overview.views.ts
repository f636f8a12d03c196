import { Injectable } from '@nestjs/common';
import { DAY_MS, shifted, type overviewRoute, type SearchFilters } from '@tendnest/shared';
import sql, { raw } from 'sql-template-tag';
import { FreeDaysViews, UsualWeeksService } from '#modules/availability';
import { ProfileViews } from '#modules/caregivers';
import { PublicReviewViews } from '#modules/reviews';
import { Clock, DatabaseService, type Caller, type Reply } from '#platform';
import { CaregiverSearchService } from '../search/caregiver-search.service';
import { usualAnswerMinutes } from './answer-time.rules';

const LATEST_THREADS = raw('20');

/** Everything on a profile's screen, so that a phone waits for one reply. */
@Injectable()
export class OverviewViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly profiles: ProfileViews,
    private readonly search: CaregiverSearchService,
    private readonly reviews: PublicReviewViews,
    private readonly weeks: UsualWeeksService,
    private readonly days: FreeDaysViews
  ) {}

  async read(viewer: Caller, id: string, filters: SearchFilters): Reply<typeof overviewRoute> {
    const shown = this.profiles.asFamiliesSeeIt(id, viewer);
    // Several parts refuse a hidden profile. Its own refusal is given, whichever comes first.
    const [profile, match, reputation, week, freeDays, waits] = await Promise.all([
      shown,
      this.search.matchIfAny(viewer.id, id, filters),
      this.reviews.reputation(viewer, id),
      this.weeks.read(id, viewer),
      this.days.nextTwoWeeks(id),
      this.firstAnswerWaits(id),
    ]).finally(() => shown);
    const answersWithinMinutes = usualAnswerMinutes(waits);
    return { profile, match, reputation, week, freeDays, answersWithinMinutes };
  }

  /** The minutes that each family's first message waited. One left for a day counts against her. */
  private async firstAnswerWaits(caregiverId: string): Promise<(number | null)[]> {
    const rows = await this.database.rows<{ minutes: number | null }>(
      sql`
        SELECT date_part('epoch', answer.sent_at - question.sent_at) / 60 AS minutes
        FROM (
          SELECT id, client_id FROM threads WHERE caregiver_id = ${caregiverId} AND message_count > 0
          ORDER BY last_message_at DESC, id DESC LIMIT ${LATEST_THREADS}) thread
        CROSS JOIN LATERAL (
          SELECT position, sent_at FROM messages
          WHERE thread_id = thread.id AND sender_id <> ${caregiverId} AND NOT removed
          ORDER BY position LIMIT 1) question
        LEFT JOIN LATERAL (
          SELECT sent_at FROM messages
          WHERE thread_id = thread.id AND sender_id <> thread.client_id AND position > question.position
          ORDER BY position LIMIT 1) answer ON true
        WHERE answer.sent_at IS NOT NULL OR question.sent_at < ${shifted(this.clock.now(), -DAY_MS)}`,
      { prepared: true }
    );
    return rows.map(({ minutes }) => minutes);
  }
}
