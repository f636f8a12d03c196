import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  shifted,
  VISIT_REPORT_DAYS,
  type RouteOutput,
  type visitReportRoutes,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { notBlocked } from '#modules/accounts';
import { photoOf } from '#modules/media';
import { Clock, Refusal, type Queryable } from '#platform';
import { isContested } from './contested.sql';
import type { VisitReport } from './visit-report.entity';

type OfSession = RouteOutput<typeof visitReportRoutes.read>;
type Row = Omit<OfSession, 'report'> & (VisitReport | { sessionId: null });

const shown = (report: VisitReport): OfSession['report'] => ({
  ...report,
  photos: report.photos.map(photoOf),
});

@Injectable()
export class VisitReportViews {
  constructor(private readonly clock: Clock) {}

  async forMember(source: Queryable, memberId: string, sessionId: string): Promise<OfSession> {
    const row = await source.row<Row>(
      sql`
        SELECT v.*, s.care_type,
          s.caregiver_id = ${memberId} AND s.status = 'completed' AND v.session_id IS NULL
            AND s.closed_at > ${shifted(this.clock.now(), -VISIT_REPORT_DAYS * DAY_MS)}
            AND (SELECT active FROM users WHERE id = s.client_id)
            AND ${notBlocked(sql`s.client_id`, sql`s.caregiver_id`)} AS can_send
        FROM sessions s LEFT JOIN visit_reports v ON v.session_id = s.id AND NOT v.operators_only
        WHERE s.id = ${sessionId} AND s.status <> 'proposed'
          AND ${memberId} IN (s.client_id, s.caregiver_id)`,
      { prepared: true }
    );
    if (!row) throw Refusal.notFound('session');
    return { ...row, report: row.sessionId === null ? null : shown(row) };
  }

  async forOperator(source: Queryable, sessionId: string): Promise<Pick<OfSession, 'report'>> {
    const report = await source.row<VisitReport>(
      sql`SELECT * FROM visit_reports v WHERE session_id = ${sessionId} AND ${isContested('ever')}`,
      { prepared: true }
    );
    return { report: report ? shown(report) : null };
  }
}
