import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  ASK_AGAIN_AFTER_MS,
  CAREGIVERS_PER_STEP,
  DAY_MS,
  FAMILY_QUESTION_DAYS,
  shifted,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { MoreThan } from 'typeorm';
import { accountErased, lockUser } from '#modules/accounts';
import { sessionClosed, type CareSession } from '#modules/bookings';
import { EventsService, Refusal, type Tx } from '#platform';
import { FamilyAnswer } from './family-answer.entity';
import { FamilyPraise } from './family-praise.entity';
import { FamilyQuestion } from './family-question.entity';
import { praiseIn } from './praise.rules';

/** Asks caregivers "Would you work here again?", and keeps every single answer from showing. */
@Injectable()
export class FamilyQuestionsService implements OnModuleInit {
  constructor(private readonly events: EventsService) {}

  onModuleInit(): void {
    this.events.on(sessionClosed, (tx, { session }) => this.ask(tx, session));
    // The praise stays as it is when a caregiver leaves, or the change would show her answer.
    this.events.on(accountErased, async (tx, { userId }) => {
      const theirs = [{ clientId: userId }, { caregiverId: userId }];
      await tx.manager.delete(FamilyQuestion, theirs);
      await tx.manager.delete(FamilyAnswer, theirs);
      await tx.manager.delete(FamilyPraise, { clientId: userId });
    });
  }

  async answer(
    tx: Tx,
    caregiverId: string,
    sessionId: string,
    { wouldReturn, tags }: Pick<FamilyAnswer, 'wouldReturn' | 'tags'>
  ): Promise<void> {
    const question = await tx.manager.findOneBy(FamilyQuestion, { sessionId, caregiverId });
    if (!question) throw Refusal.notFound('question');
    const { clientId, sessionStart, closesAt } = question;
    if (closesAt <= tx.now) {
      throw Refusal.conflict(
        'question_closed',
        `This question closed ${FAMILY_QUESTION_DAYS} days after the session.`
      );
    }
    await lockUser(tx, clientId);
    await this.close(tx, caregiverId, sessionId);
    await tx.rows(sql`
      INSERT INTO family_answers AS given (client_id, caregiver_id, session_start, would_return, tags)
      VALUES (${clientId}, ${caregiverId}, ${sessionStart}, ${wouldReturn}, ${tags})
      ON CONFLICT (client_id, caregiver_id) DO UPDATE SET session_start = excluded.session_start,
        would_return = excluded.would_return, tags = excluded.tags
      WHERE given.session_start <= excluded.session_start`);
    await this.stepIfDue(tx, clientId);
  }

  /** Her earlier questions about the same family close with it. */
  async close(tx: Tx, caregiverId: string, sessionId: string): Promise<void> {
    const closed = await tx.rows(sql`
      UPDATE family_questions q SET open = false FROM family_questions asked
      WHERE asked.session_id = ${sessionId} AND asked.caregiver_id = ${caregiverId}
        AND (q.client_id, q.caregiver_id) = (asked.client_id, asked.caregiver_id)
        AND (q.session_id = asked.session_id OR q.open AND q.session_start < asked.session_start)
      RETURNING q.session_id`);
    if (closed.length === 0) throw Refusal.notFound('question');
  }

  private async ask(
    tx: Tx,
    { id, status, bookingId, clientId, caregiverId, startsAt }: CareSession
  ): Promise<void> {
    const lately = {
      clientId,
      bookingId,
      sessionStart: MoreThan(shifted(startsAt, -ASK_AGAIN_AFTER_MS)),
    };
    if (status !== 'completed' || (await tx.manager.existsBy(FamilyQuestion, lately))) return;
    const closesAt = shifted(tx.now, FAMILY_QUESTION_DAYS * DAY_MS);
    await tx.manager.insert(FamilyQuestion, {
      sessionId: id,
      bookingId,
      clientId,
      caregiverId,
      sessionStart: startsAt,
      closesAt,
    });
  }

  private async stepIfDue(tx: Tx, clientId: string): Promise<void> {
    const answers = await tx.manager.findBy(FamilyAnswer, { clientId });
    if (answers.filter(({ counted }) => !counted).length < CAREGIVERS_PER_STEP) return;
    await tx.manager.update(FamilyAnswer, { clientId, counted: false }, { counted: true });
    const tags = praiseIn(answers);
    if (tags) await tx.manager.upsert(FamilyPraise, { clientId, tags }, ['clientId']);
    else await tx.manager.delete(FamilyPraise, { clientId });
  }
}
