import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  shifted,
  type FamilyRecordFacts,
  type familyRecordRoutes,
  type FamilyTag,
  type RouteOutput,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { notBlocked, personJson } from '#modules/accounts';
import { Clock, DatabaseService, Refusal, type Caller } from '#platform';
import { lineOf } from './praise.rules';

const CANCELLATION_COUNTS_MS = 365 * DAY_MS;

type Questions = RouteOutput<typeof familyRecordRoutes.questions>;

@Injectable()
export class FamilyRecordViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async record(reader: Caller, clientId: string): Promise<FamilyRecordFacts> {
    if (reader.role === 'client' && reader.id !== clientId) throw Refusal.notFound('family');
    const row = await this.database.row<
      Omit<FamilyRecordFacts, 'line'> & { praise: FamilyTag[] | null }
    >(
      sql`
        SELECT to_char(u.created_at AT TIME ZONE 'UTC', 'YYYY-MM-01') AS member_since,
          u.email_confirmed, u.phone IS NOT NULL AS phone_confirmed, counted.*,
          (SELECT tags FROM family_praise WHERE client_id = u.id) AS praise
        FROM users u, (
          SELECT coalesce(sum(paid), 0)::int AS sessions_paid,
            coalesce(sum(late), 0)::int AS late_cancellations,
            count(*) FILTER (WHERE completed > 1) AS returning_caregivers
          FROM (
            SELECT count(*) FILTER (WHERE s.status = 'completed') AS completed,
              count(*) FILTER (WHERE s.status = 'completed' AND c.captured_amount > c.refunded_amount) AS paid,
              count(*) FILTER (WHERE s.cancel_reason = 'client' AND c.due_amount > 0
                AND s.closed_at > ${shifted(this.clock.now(), -CANCELLATION_COUNTS_MS)}) AS late
            FROM sessions s JOIN charges c ON c.reference = s.id AND c.position = 0
            WHERE s.client_id = ${clientId} AND s.closed_at IS NOT NULL
            GROUP BY s.caregiver_id) by_caregiver
        ) counted
        WHERE u.id = ${clientId} AND u.role = 'client' AND u.active AND ${notBlocked(clientId, reader.id)}`,
      { prepared: true }
    );
    if (!row) throw Refusal.notFound('family');
    return { ...row, line: row.praise && lineOf(row.praise) };
  }

  async openQuestions(caregiverId: string): Promise<Questions> {
    const items = await this.database.rows<Questions['items'][number]>(
      sql`
        SELECT q.session_id AS id, q.session_start AS start, j.time_zone, ${personJson('u')} AS family
        FROM family_questions q
        JOIN users u ON u.id = q.client_id AND u.deleted_at IS NULL
        JOIN bookings b ON b.id = q.booking_id
        JOIN jobs j ON j.id = b.job_id
        WHERE q.caregiver_id = ${caregiverId} AND q.closes_at > ${this.clock.now()} AND q.open
        ORDER BY q.closes_at DESC`,
      { prepared: true }
    );
    return { items };
  }
}
