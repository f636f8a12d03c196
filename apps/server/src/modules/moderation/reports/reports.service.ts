import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, reportReasonNames } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { accountErased } from '#modules/accounts';
import { MediaService } from '#modules/media';
import { operatorsAddressed } from '#modules/reviews';
import {
  DatabaseService,
  EventsService,
  newId,
  RateLimitsService,
  Refusal,
  type Queryable,
  type RateLimit,
  type Tx,
} from '#platform';
import { SupportService } from '../support/support.service';
import { ReportedContentService } from './reported-content.service';
import { Report } from './report.entity';

const REPORTING: RateLimit = {
  name: 'reports',
  allowance: 50,
  windowMs: DAY_MS,
  reason: 'You can send 50 reports a day.',
};

type Complaint = Pick<Report, 'kind' | 'subjectId' | 'reason' | 'details'>;

@Injectable()
export class ReportsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly limits: RateLimitsService,
    private readonly media: MediaService,
    private readonly content: ReportedContentService,
    private readonly support: SupportService
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, async (tx, { userId }) => {
      await this.forgetFormerMembers(
        tx,
        sql`(r.author_id = ${userId} OR r.reporter_id = ${userId})`
      );
      const repliesToThem = sql`SELECT caregiver_id, id FROM reviews WHERE client_id = ${userId}`;
      await this.forgetFormerMembers(tx, sql`(r.author_id, r.subject_id) IN (${repliesToThem})`);
    });
    this.events.on(operatorsAddressed, (tx, { clientId, sessionId, wordToOperators }) =>
      this.enter(tx, clientId, {
        kind: 'session',
        subjectId: sessionId,
        reason: 'other',
        details: wordToOperators,
      })
    );
  }

  async file(
    reporterId: string,
    { kind, ...complaint }: Omit<Complaint, 'kind'> & { kind: Report['kind'] | 'ad' }
  ): Promise<{ id: string }> {
    await this.limits.spend(REPORTING, reporterId);
    return this.database.transaction((tx) => {
      if (kind !== 'ad') return this.enter(tx, reporterId, { kind, ...complaint });
      const text = `${reportReasonNames[complaint.reason]}. ${complaint.details}`.trim();
      return this.support.reportAd(tx, reporterId, complaint.subjectId, text);
    });
  }

  /** Sending the same report again adds any new details to the one that is waiting. */
  private async enter(tx: Tx, reporterId: string, complaint: Complaint): Promise<{ id: string }> {
    const { kind, subjectId, reason, details } = complaint;
    const found = await this.content.find(tx, { kind, subjectId, reporterId });
    if (!found || found.authorId === reporterId) throw Refusal.notFound(kind);
    const { authorId, text, stars, mediaId } = found;
    const report = await tx.one<{ id: string }>(sql`
      INSERT INTO reports AS waiting
        (id, kind, subject_id, author_id, reporter_id, reason, details, text, stars, media_id, created_at)
      VALUES (${newId()}, ${kind}, ${subjectId}, ${authorId}, ${reporterId}, ${reason}, ${details},
        ${text}, ${stars}, ${mediaId}, ${tx.now})
      ON CONFLICT (subject_id, kind, reporter_id, reason) WHERE status = 'open' DO UPDATE SET
        details = CASE WHEN strpos(waiting.details, excluded.details) > 0 THEN waiting.details
          ELSE concat_ws(E'\\n\\n', nullif(waiting.details, ''), excluded.details) END
      RETURNING id`);
    if (mediaId) await this.media.hold(tx, [mediaId], report.id);
    return report;
  }

  hasOpenMatters(source: Queryable, memberId: string): Promise<boolean> {
    return source.manager.existsBy(Report, { authorId: memberId, status: 'open' });
  }

  /** Once a report has closed, it keeps nothing written by, or in reply to, a member who has left. */
  async forgetFormerMembers(tx: Tx, chosen: Sql): Promise<void> {
    // The screening has no reporter, and its details quote the author.
    await tx.rows(sql`
      UPDATE reports r SET
        text = CASE WHEN author.deleted_at IS NULL AND NOT EXISTS (
          SELECT FROM reviews WHERE id = r.subject_id AND words_withdrawn) THEN r.text ELSE '' END,
        details = CASE WHEN reporter.deleted_at IS NULL THEN r.details ELSE '' END
      FROM users author, users reporter
      WHERE ${chosen} AND r.status <> 'open'
        AND author.id = r.author_id AND reporter.id = coalesce(r.reporter_id, r.author_id)`);
  }
}
