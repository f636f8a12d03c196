import { Injectable } from '@nestjs/common';
import { MINUTE_MS, shifted, type MoneyConcernKind } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Log, newId, type Tx } from '#platform';

const STUCK_AFTER_MS = 15 * MINUTE_MS;

export interface ConcernFacts {
  memberId: string;
  chargeId?: string;
  providerId?: string;
  amount: number;
  detail: string;
}

/** The operators' needs-attention list. A subject is a charge, hold, refund, payout or payee. */
@Injectable()
export class MoneyConcernsService {
  constructor(private readonly log: Log) {}

  async raise(
    tx: Tx,
    kind: MoneyConcernKind,
    subjectId: string,
    facts: ConcernFacts
  ): Promise<void> {
    const { memberId, chargeId, providerId, amount, detail } = facts;
    await tx.rows(sql`
      INSERT INTO money_concerns (id, kind, subject_id, since, member_id, charge_id, provider_id, amount, detail)
      VALUES (${newId()}, ${kind}, ${subjectId}, ${tx.now}, ${memberId}, ${chargeId}, ${providerId}, ${amount}, ${detail})
      ON CONFLICT (subject_id, kind) DO UPDATE
      SET provider_id = excluded.provider_id, amount = excluded.amount, detail = excluded.detail`);
    tx.afterCommit(() => this.log.warn('money needs attention', { kind, subjectId }));
  }

  async clear(tx: Tx, kind: MoneyConcernKind, subjectId: string): Promise<void> {
    await tx.rows(
      sql`DELETE FROM money_concerns WHERE subject_id = ${subjectId} AND kind = ${kind}`
    );
  }

  async raiseIfStuck(
    tx: Tx,
    subjectId: string,
    waitingSince: Date,
    facts: ConcernFacts
  ): Promise<void> {
    if (shifted(waitingSince, STUCK_AFTER_MS) <= tx.now)
      await this.raise(tx, 'stuck', subjectId, facts);
  }

  async clearIfStuck(tx: Tx, subjectId: string, createdAt: Date): Promise<void> {
    if (shifted(createdAt, STUCK_AFTER_MS) <= tx.now) await this.clear(tx, 'stuck', subjectId);
  }
}
