import { Injectable } from '@nestjs/common';
import { MINUTE_MS, shifted, type MoneyConcernKind } from '@tendnest/shared';
import { Log, newId, type Tx } from '#platform';
import { MoneyConcern } from './money-concern.entity';

const STUCK_AFTER_MS = 15 * MINUTE_MS;

export interface ConcernFacts {
  memberId: string | null;
  chargeId?: string;
  providerId?: string;
  amount: number;
  detail: string;
}

/** The operators' needs-attention list. */
@Injectable()
export class MoneyConcernsService {
  constructor(private readonly log: Log) {}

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
  }

  async clear(tx: Tx, kind: MoneyConcernKind, subjectId: string): Promise<void> {
    await tx.manager.delete(MoneyConcern, { subjectId, kind });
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
