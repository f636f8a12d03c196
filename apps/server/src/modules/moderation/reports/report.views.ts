import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  mediaPath,
  type Page,
  type ReportDetail,
  type reportRoutes,
  type ReportSummary,
  type RouteInput,
} from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { personJson } from '#modules/accounts';
import { Cursor, DatabaseService, Refusal } from '#platform';
import { OPENS_CHAT } from '../conversations/grounds.sql';
import { ReportedContentService, isRestorable } from './reported-content.service';
import type { Report } from './report.entity';

type Row = Report & ReportSummary;
type Context = Pick<ReportDetail, 'openReports' | 'review' | 'disputeId' | 'opensChat'>;

const placeSchema = z.object({
  id: idField,
  reason: z.string(),
  decidedAt: instantField.nullable(),
});
const place = new Cursor(placeSchema);

const VIEWS = {
  open: (last?: z.output<typeof placeSchema>): Sql => sql`
    r.status = 'open'
    ${last ? sql`AND (r.reason <> 'unsafe', r.id) > (${last.reason !== 'unsafe'}, ${last.id})` : empty}
    ORDER BY r.reason <> 'unsafe', r.id`,
  closed: (last?: z.output<typeof placeSchema>): Sql => sql`
    r.status <> 'open'
    ${last ? sql`AND (r.decided_at, r.id) < (${last.decidedAt}, ${last.id})` : empty}
    ORDER BY r.decided_at DESC, r.id DESC`,
};

const SCREENING = JSON.stringify({
  id: '00000000-0000-0000-0000-000000000000',
  displayName: 'Automatic screening',
  photoUrl: null,
});

const columns = sql`r.*,
  (SELECT ${personJson('u')} FROM users u WHERE u.id = r.author_id) AS author,
  (SELECT ${personJson('u')} FROM reviews v JOIN users u
    ON u.id = CASE r.kind WHEN 'review' THEN v.caregiver_id ELSE v.client_id END
    WHERE v.id = r.subject_id) AS counterpart,
  coalesce((SELECT to_jsonb(${personJson('u')}) FROM users u WHERE u.id = r.reporter_id),
    ${SCREENING}::jsonb) AS reporter,
  r.reporter_id IS NULL AS automatic`;

const context = sql`${OPENS_CHAT} AS opens_chat,
  (SELECT json_build_object('sessionId', session_id, 'stars', stars,
      'text', CASE WHEN words_withdrawn THEN '' ELSE text END,
      'reply', CASE WHEN NOT words_withdrawn THEN reply END)
    FROM reviews WHERE id = r.subject_id) AS review,
  (SELECT id FROM disputes WHERE session_id =
    coalesce((SELECT session_id FROM reviews WHERE id = r.subject_id), r.subject_id)) AS dispute_id`;

@Injectable()
export class ReportViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly content: ReportedContentService
  ) {}

  async queue(query: RouteInput<typeof reportRoutes.queue>['query']): Promise<Page<ReportSummary>> {
    const { view, authorId, cursor, limit } = query;
    const rows = await this.database.rows<Row>(
      sql`
      SELECT ${columns} FROM reports r
      WHERE ${authorId ? sql`r.author_id = ${authorId} AND` : empty} ${VIEWS[view](place.read(cursor))}
      LIMIT ${raw(String(limit + 1))}`,
      { prepared: !authorId }
    );
    return place.page(rows, limit, (row) => row);
  }

  async read(id: string): Promise<ReportDetail> {
    const report = await this.database.row<Row & Context>(
      sql`
      SELECT ${columns}, ${context}, (
        SELECT count(*) FROM reports
        WHERE subject_id = r.subject_id AND kind = r.kind AND status = 'open') AS open_reports
      FROM reports r WHERE r.id = ${id}`,
      { prepared: true }
    );
    if (!report) throw Refusal.notFound('report');
    const current = await this.content.find(this.database, report);
    return {
      ...report,
      mediaUrl:
        report.mediaId && report.status === 'open' ? mediaPath(report.mediaId, 'full') : null,
      currentText: current?.text ?? null,
      session: report.kind === 'session' ? await this.session(report.subjectId) : null,
      removable: await this.content.isRemovable(this.database, report),
      restorable: isRestorable(report.kind),
    };
  }

  private session(id: string): Promise<ReportDetail['session']> {
    return this.database.one(sql`
      SELECT s.id, s.booking_id, s.starts_at AS start, j.time_zone
      FROM sessions s JOIN bookings b ON b.id = s.booking_id JOIN jobs j ON j.id = b.job_id
      WHERE s.id = ${id}`);
  }
}
