import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  idField,
  shifted,
  type Page,
  type PageQuery,
  type ReviewableSession,
} from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { notBlocked, personJson } from '#modules/accounts';
import { Clock, Cursor, DatabaseService, Refusal } from '#platform';
import { editDeadline, whyNotEditable, type EditFacts } from './edit-window.rules';
import type { SentOpinion } from './opinion.rules';
import { visibleReply } from './public-review.views';
import type { Review } from './review.entity';

const PROMPT_SHOWN_MS = 14 * DAY_MS;

type Row = Omit<ReviewableSession, 'review'> &
  EditFacts &
  Pick<Review, keyof SentOpinion | 'reply'> & { reviewId: string | null };

const byReview = new Cursor(idField.nullable());

/** A client's completed sessions, each with their review of it. */
@Injectable()
export class OwnReviewViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async ofSession(clientId: string, sessionId: string): Promise<ReviewableSession> {
    const [row] = await this.select(
      sql`s.id = ${sessionId} AND s.client_id = ${clientId} AND s.status = 'completed'`
    );
    if (!row) throw Refusal.notFound('completed session');
    return this.shown(row);
  }

  async reviewed(clientId: string, { cursor, limit }: PageQuery): Promise<Page<ReviewableSession>> {
    const before = byReview.read(cursor);
    const rows = await this.select(sql`
      r.client_id = ${clientId} ${before ? sql`AND r.id < ${before}` : empty}
      ORDER BY r.id DESC LIMIT ${limit + 1}`);
    const { items, nextCursor } = byReview.page(rows, limit, ({ reviewId }) => reviewId);
    return { items: items.map((row) => this.shown(row)), nextCursor };
  }

  async prompted(clientId: string): Promise<ReviewableSession | null> {
    const [row] = await this.select(sql`
      u.deleted_at IS NULL AND s.id IN (
        SELECT session_id FROM review_prompts WHERE client_id = ${clientId} AND open
          AND session_start > ${shifted(this.clock.now(), -PROMPT_SHOWN_MS)})
      ORDER BY s.starts_at DESC LIMIT 1`);
    return row ? this.shown(row) : null;
  }

  private select(chosen: Sql): Promise<Row[]> {
    return this.database.rows(
      sql`
      SELECT s.id, b.job_id, s.care_type, s.starts_at AS start, j.time_zone,
        ${personJson('u')} AS caregiver,
        c.listed AND ${notBlocked(sql`s.client_id`, sql`s.caregiver_id`)} AS can_book_again,
        r.id AS review_id, r.stars, r.highlights, r.text, r.created_at, r.replied_at, r.removed,
        r.shortcomings, r.private_note, r.word_to_operators, ${visibleReply} AS reply
      FROM sessions s
      JOIN bookings b ON b.id = s.booking_id
      JOIN jobs j ON j.id = b.job_id
      JOIN users u ON u.id = s.caregiver_id
      JOIN caregivers c ON c.id = s.caregiver_id
      LEFT JOIN reviews r ON r.session_id = s.id
      WHERE ${chosen}`,
      { prepared: true }
    );
  }

  private shown(row: Row): ReviewableSession {
    if (!row.reviewId) return { ...row, review: null };
    const editableUntil = whyNotEditable(row, this.clock.now()) ? null : editDeadline(row);
    return { ...row, review: { ...row, id: row.reviewId, editableUntil } };
  }
}
