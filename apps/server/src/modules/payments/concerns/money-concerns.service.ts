import { Injectable } from '@nestjs/common';
import { MINUTE_MS, moneyUpdateEvent, shifted, type MoneyConcernKind } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Log, newId, RealtimeService, type Tx } from '#platform';
import { MoneyConcern } from './money-concern.entity';

const STUCK_AFTER_MS = 15 * MINUTE_MS;

export interface ConcernFacts {
  memberId: string | null;
  chargeId?: string;
  providerId?: string;
  amount: number;
  detail: string;
}

/** The operators' needs-attention list. Its members' apps hear of each change, which may be a delay. */
@Injectable()
export class MoneyConcernsService {
  constructor(
    private readonly log: Log,
    private readonly realtime: RealtimeService
  ) {}

  async raise(
    tx: Tx,
    kind: MoneyConcernKind,
    subjectId: string,
    facts: ConcernFacts
  ): Promise<void> {
    await tx.manager
      .createQueryBuilder()
      .insert()
      .into(MoneyConcern)
      .values({ id: newId(), kind, subjectId, since: tx.now, ...facts })
      .orUpdate(['provider_id', 'amount', 'detail'], ['subject_id', 'kind'])
      .execute();
    tx.afterCommit(() => this.log.warn('money needs attention', { kind, subjectId }));
    this.announce(tx, facts.memberId);
  }

  async clear(tx: Tx, kind: MoneyConcernKind, subjectId: string): Promise<void> {
    const cleared = await tx.row<Pick<MoneyConcern, 'memberId'>>(sql`
      DELETE FROM money_concerns WHERE subject_id = ${subjectId} AND kind = ${kind}
      RETURNING member_id`);
    if (cleared) this.announce(tx, cleared.memberId);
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

  private announce(tx: Tx, memberId: string | null): void {
    if (memberId) this.realtime.send(tx, [memberId], moneyUpdateEvent, {});
  }
}
