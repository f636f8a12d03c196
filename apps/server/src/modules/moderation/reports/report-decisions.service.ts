import { Injectable } from '@nestjs/common';
import { contentRuleNames, type ContentRule } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In, type FindOptionsWhere } from 'typeorm';
import { MediaService } from '#modules/media';
import { AuditLogService } from '#modules/operators';
import { DatabaseService, Refusal, type Tx } from '#platform';
import { ReportedContentService, isRestorable } from './reported-content.service';
import { ReportNoticesService } from './report-notices.service';
import { Report } from './report.entity';
import { ReportsService } from './reports.service';

const MOVES = {
  remove: { from: 'open', logged: 'Removed a reported' },
  dismiss: { from: 'open', logged: 'Dismissed a report of a' },
  restore: { from: 'removed', logged: 'Restored a removed' },
} as const;

const ofSameContent = ({
  authorId,
  subjectId,
  kind,
  status,
}: Report): FindOptionsWhere<Report> => ({ authorId, subjectId, kind, status });

/** What an operator can do about a report. */
@Injectable()
export class ReportDecisionsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly auditLog: AuditLogService,
    private readonly notices: ReportNoticesService,
    private readonly media: MediaService,
    private readonly content: ReportedContentService,
    private readonly reports: ReportsService
  ) {}

  remove(operatorId: string, id: string, rule: ContentRule, reason: string): Promise<void> {
    return this.decide(operatorId, id, 'remove', async (tx, report) => {
      const { kind } = report;
      if (!(await this.content.isRemovable(tx, report))) {
        throw Refusal.conflict(
          'nothing_to_remove',
          kind === 'session'
            ? "A session can't be removed. Suspend the member or dismiss the report."
            : 'A client has no public profile. Suspend them or dismiss the report.'
        );
      }
      const current = await this.content.find(tx, report);
      if (kind === 'review' && !report.text && !current?.text && rule !== 'dishonest') {
        throw Refusal.invalid({ rule: 'A bad rating alone is no reason to remove a review' });
      }
      if (current || isRestorable(kind)) await this.content.remove(tx, report);
      const decision = `${contentRuleNames[rule]}. ${reason}`;
      // Other reports of a person may be about their conduct, which removing a bio does not answer.
      const answered = kind === 'profile' ? { id } : ofSameContent(report);
      const closed = await this.close(tx, answered, 'removed', decision);
      await this.notices.thank(tx, closed, 'removed');
      await this.notices.removed(tx, report, decision);
    });
  }

  dismiss(operatorId: string, id: string, reason: string): Promise<void> {
    return this.decide(operatorId, id, 'dismiss', async (tx) => {
      const closed = await this.close(tx, { id }, 'dismissed', reason);
      await this.notices.thank(tx, closed, 'dismissed');
    });
  }

  restore(operatorId: string, id: string, reason: string): Promise<void> {
    return this.decide(operatorId, id, 'restore', async (tx, report) => {
      const { kind } = report;
      if (!isRestorable(kind)) {
        throw Refusal.conflict('gone_for_good', `A removed ${kind} can't be restored.`);
      }
      await this.content.restore(tx, report);
      await this.close(tx, ofSameContent(report), 'restored', reason);
      await this.notices.restored(tx, report);
    });
  }

  private decide(
    operatorId: string,
    id: string,
    move: keyof typeof MOVES,
    act: (tx: Tx, report: Report) => Promise<void>
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const seen = await tx.manager.findOneBy(Report, { id });
      if (!seen) throw Refusal.notFound('report');
      // Two operators may each hold a different report of the same thing.
      await tx.lock(`reported:${seen.subjectId}`);
      const report = await tx.manager.findOneBy(Report, { id, status: MOVES[move].from });
      if (!report)
        throw Refusal.conflict('report_changed', 'This report has changed. Look at it again.');
      await act(tx, report);
      await this.auditLog.record(tx, operatorId, {
        action: `report.${move}`,
        summary: `${MOVES[move].logged} ${report.kind}`,
        subjectId: report.authorId,
        relatedId: id,
      });
    });
  }

  private async close(
    tx: Tx,
    chosen: FindOptionsWhere<Report>,
    status: Report['status'],
    decision: string
  ): Promise<Report[]> {
    const closed = await tx.manager.findBy(Report, chosen);
    const ids = closed.map(({ id }) => id);
    await tx.manager.update(Report, { id: In(ids) }, { status, decision, decidedAt: tx.now });
    for (const { id, mediaId } of closed) if (mediaId) await this.media.endHold(tx, [mediaId], id);
    await this.reports.forgetFormerMembers(tx, sql`r.id = ANY(${ids})`);
    return closed;
  }
}
