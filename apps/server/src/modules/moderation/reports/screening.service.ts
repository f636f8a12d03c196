import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { ReportKind } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { nameChanged, roleChosen } from '#modules/accounts';
import { caregiverChanged } from '#modules/caregivers';
import { jobEdited, jobStatusChanged } from '#modules/jobs';
import { reviewWorded } from '#modules/reviews';
import { EventsService, newId, type Tx } from '#platform';
import { ReportedContentService } from './reported-content.service';
import { offensiveWordsIn } from './screening.rules';

/** Reports offensive public text to the operators. A word list errs, so it hides nothing. */
@Injectable()
export class ScreeningService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly content: ReportedContentService
  ) {}

  onModuleInit(): void {
    for (const event of [roleChosen, nameChanged]) {
      this.events.on(event, (tx, { userId }) => this.screen(tx, 'profile', userId));
    }
    this.events.on(caregiverChanged, (tx, { caregiver: { id, headline, bio } }) =>
      this.screen(tx, 'profile', id, `${headline}\n\n${bio}`)
    );
    for (const event of [jobStatusChanged, jobEdited]) {
      this.events.on(event, async (tx, { job: { id, status, title, description } }) => {
        if (status === 'open') await this.screen(tx, 'job', id, `${title}\n\n${description}`);
      });
    }
    this.events.on(reviewWorded, (tx, { kind, id, words }) => this.screen(tx, kind, id, words));
  }

  /** Given the new words, it spares clean ones a query. Text that an operator let stand is left alone. */
  private async screen(
    tx: Tx,
    kind: ReportKind,
    subjectId: string,
    newWords?: string
  ): Promise<void> {
    if (newWords !== undefined && offensiveWordsIn(newWords).length === 0) return;
    const found = await this.content.find(tx, { kind, subjectId, reporterId: null });
    const words = offensiveWordsIn(found?.text ?? '');
    if (!found || words.length === 0) return;
    const { authorId, text, stars } = found;
    const isKnown = await tx.row(sql`
      SELECT id FROM reports WHERE author_id = ${authorId} AND subject_id = ${subjectId}
        AND kind = ${kind} AND reporter_id IS NULL AND text = ${text} AND status <> 'removed' LIMIT 1`);
    if (isKnown) return;
    await tx.rows(sql`
      INSERT INTO reports (id, kind, subject_id, author_id, reason, details, text, stars, created_at)
      VALUES (${newId()}, ${kind}, ${subjectId}, ${authorId}, 'abusive',
        ${`Flagged for: ${words.join(', ')}`}, ${text}, ${stars}, ${tx.now})
      ON CONFLICT DO NOTHING`);
  }
}
