import { Injectable, type OnModuleInit } from '@nestjs/common';
import { FORMER_MEMBER } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import { accountAnonymising, holdOffDeletion } from '#modules/accounts';
import { AuditLogEntry } from '#modules/operators';
import { DeadlinesService, EventsService, type Tx } from '#platform';

const ERASED = "The reason was erased with a member's account.";

const anyHasLeft = (memberIds: string): Sql =>
  raw(`EXISTS (SELECT FROM users WHERE id = ANY(${memberIds}) AND deleted_at IS NOT NULL)`);

/**
 * Whatever an operator typed in a matter goes whole when any of its members leaves, since no search
 * finds all that is personal in free text. Who decided what, when and for how much stays.
 */
@Injectable()
export class ReasonErasureService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly deadlines: DeadlinesService
  ) {}

  onModuleInit(): void {
    this.events.on(accountAnonymising, async (tx, { userId }) => {
      await this.eraseFromLog(tx, sql`member_ids @> ${[userId]}::uuid[]`);
      await this.eraseFromDecisions(tx, [userId], tx.now);
    });
    // Matters are also decided after a member has left, and every decision is logged.
    this.deadlines.watch({
      name: 'erase late reasons',
      entity: AuditLogEntry,
      column: 'checkAt',
      lockFirst: (tx, { memberIds }) => holdOffDeletion(tx, ...memberIds),
      handle: async (tx, { id, memberIds, at }) => {
        await this.eraseFromLog(tx, sql`id = ${id}`);
        await this.eraseFromDecisions(tx, memberIds, at);
      },
    });
  }

  private async eraseFromLog(tx: Tx, chosen: Sql): Promise<void> {
    // Nothing else says where money that was settled by hand went, so that is part of the books.
    // A dispute's entry holds only its amounts.
    await tx.rows(sql`
      UPDATE audit_entries SET summary = split_part(summary, ': ', 1) || '. ' || ${ERASED}
      WHERE ${chosen} AND summary LIKE '%: %' AND action NOT IN ('money.settle', 'dispute.decide')
        AND ${anyHasLeft('member_ids')}`);
  }

  private async eraseFromDecisions(tx: Tx, memberIds: string[], madeBy: Date): Promise<void> {
    const them = sql`ANY(${memberIds}::uuid[])`;
    await tx.rows(sql`
      UPDATE disputes SET decision_note = ${ERASED}
      WHERE (client_id = ${them} OR caregiver_id = ${them}) AND decided_at <= ${madeBy}
        AND ${anyHasLeft('ARRAY[client_id, caregiver_id]')}`);
    await tx.rows(sql`
      UPDATE incidents SET excuse = ${ERASED} FROM sessions s
      WHERE s.id = incidents.id AND (s.client_id = ${them} OR s.caregiver_id = ${them})
        AND excuse IS NOT NULL AND ${anyHasLeft('ARRAY[s.client_id, s.caregiver_id]')}`);
    // A removal's first sentence is the rule that was broken.
    await tx.rows(sql`
      UPDATE reports SET decision =
        CASE status WHEN 'removed' THEN split_part(decision, '. ', 1) || '. ' ELSE '' END || ${ERASED}
      WHERE id = ANY(ARRAY(
          SELECT id FROM reports WHERE author_id = ${them} OR reporter_id = ${them}
          UNION ALL SELECT r.id FROM reviews v
          JOIN reports r ON r.author_id IN (v.client_id, v.caregiver_id) AND r.subject_id = v.id
          WHERE v.client_id = ${them} OR v.caregiver_id = ${them}))
        AND decided_at <= ${madeBy}
        AND ${anyHasLeft(`ARRAY[author_id, reporter_id] ||
          (SELECT ARRAY[client_id, caregiver_id] FROM reviews WHERE id = subject_id)`)}`);
    // The author's copy of that reason. One sent before the other member left has gone with them.
    await tx.rows(sql`
      UPDATE notifications SET body = split_part(body, '. ', 1) || '. ' || ${ERASED}
      WHERE user_id = ${them} AND kind = 'content_removed' AND created_at <= ${madeBy}
        AND title LIKE ${`% ${FORMER_MEMBER}`}`);
  }
}
