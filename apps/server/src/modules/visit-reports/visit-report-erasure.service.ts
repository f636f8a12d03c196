import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { accountErased, accountPurged } from '#modules/accounts';
import { MediaService } from '#modules/media';
import { EventsService, type Tx } from '#platform';
import { isContested } from './contested.sql';
import type { VisitReport } from './visit-report.entity';

type Pictured = Pick<VisitReport, 'sessionId' | 'photos'>;

const photoIdsOf = ({ photos }: Pictured): string[] => photos.map(({ id }) => id);
const involves = (userId: string): Sql =>
  sql`(v.client_id = ${userId} OR v.caregiver_id = ${userId})`;

/** A report is one side's words about the other's family, so it goes when either leaves. */
@Injectable()
export class VisitReportErasureService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly media: MediaService
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, async (tx, { userId }) => {
      const hidden = await tx.rows<Pictured>(sql`
        UPDATE visit_reports v SET operators_only = true WHERE ${involves(userId)}
        RETURNING session_id, photos`);
      await this.media.release(tx, hidden.flatMap(photoIdsOf));
      await this.erase(tx, sql`${involves(userId)} AND NOT ${isContested('now')}`);
    });
    this.events.on(accountPurged, (tx, { userId }) => this.erase(tx, involves(userId)));
  }

  private async erase(tx: Tx, chosen: Sql): Promise<void> {
    const erased = await tx.rows<Pictured>(
      sql`DELETE FROM visit_reports v WHERE ${chosen} RETURNING session_id, photos`
    );
    for (const report of erased.filter(({ photos }) => photos.length > 0)) {
      await this.media.endHold(tx, photoIdsOf(report), report.sessionId);
    }
  }
}
