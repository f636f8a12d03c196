import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  shifted,
  type FamilyRecordFacts,
  type familyRecordRoutes,
  type FamilyTag,
  type RouteOutput,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { notBlocked, personJson } from '#modules/accounts';
import { Clock, DatabaseService, Refusal, type Caller } from '#platform';
import { lineOf } from './praise.rules';

const CANCELLATION_COUNTS_MS = 365 * DAY_MS;

type Questions = RouteOutput<typeof familyRecordRoutes.questions>;

/** Counts the few completed sessions of which nothing was kept, by the index `charges_not_kept`. */
function unpaidSessions(clientId: string): Sql {
  return sql`(
    SELECT count(*) FROM charges c
    WHERE payer_id = ${clientId} AND position = 0 AND due_amount IS NOT NULL
      AND captured_amount <= refunded_amount
      AND (SELECT status = 'completed' FROM sessions WHERE id = c.reference))`;
}

function lateCancellations(clientId: string, now: Date): Sql {
  return sql`(
    SELECT count(*) FROM sessions s JOIN charges c ON c.reference = s.id AND c.position = 0
    WHERE s.client_id = ${clientId} AND s.cancel_reason = 'client' AND c.due_amount > 0
      AND s.closed_at > ${shifted(now, -CANCELLATION_COUNTS_MS)})`;
}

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
          u.email_confirmed, u.phone IS NOT NULL AS phone_confirmed, returning_caregivers,
          completed - ${unpaidSessions(clientId)} AS sessions_paid,
          ${lateCancellations(clientId, this.clock.now())} AS late_cancellations,
          (SELECT tags FROM family_praise WHERE client_id = u.id) AS praise
        FROM users u, (
          SELECT coalesce(sum(count), 0) AS completed,
            count(*) FILTER (WHERE count > 1) AS returning_caregivers
          FROM (
            SELECT count(*) FROM sessions WHERE client_id = ${clientId} AND status = 'completed'
            GROUP BY caregiver_id) by_caregiver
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
