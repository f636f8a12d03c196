import { Injectable } from '@nestjs/common';
import type { MemberSide } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { DatabaseService, EventsService, type Caller, type Queryable, type Tx } from '#platform';
import { personBlocked, personUnblocked } from '../accounts.events';
import { Block } from './block.entity';

/** A SQL condition: neither has blocked the other. Each side is an id or a column. */
export function notBlocked(one: string | Sql, other: string | Sql): Sql {
  return sql`(
    NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${one} AND blocked_id = ${other}) AND
    NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${other} AND blocked_id = ${one}))`;
}

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService
  ) {}

  /** Whether either has blocked the other. */
  async between(source: Queryable, oneId: string, otherId: string): Promise<boolean> {
    const { blocked } = await source.one<{ blocked: boolean }>(
      sql`SELECT NOT ${notBlocked(oneId, otherId)} AS blocked`,
      { prepared: true }
    );
    return blocked;
  }

  /**
   * Whether both are active and neither has blocked the other. A block, suspension or deletion
   * waits for this transaction, and so sees whatever it starts between the two.
   */
  async canDeal(tx: Tx, oneId: string, otherId: string): Promise<boolean> {
    const active = await tx.rows(
      sql`SELECT id FROM users WHERE id IN (${oneId}, ${otherId}) AND active ORDER BY id FOR SHARE`,
      { prepared: true }
    );
    return active.length === 2 && !(await this.between(tx, oneId, otherId));
  }

  /** For a person on the other side. Hold the blocker's `lockUser`, which `canDeal` waits for. */
  async add(tx: Tx, blocker: Caller<MemberSide>, personId: string): Promise<void> {
    const block = { blockerId: blocker.id, blockedId: personId };
    if (await tx.manager.existsBy(Block, block)) return;
    await tx.manager.insert(Block, { ...block, createdAt: tx.now });
    const [clientId, caregiverId] =
      blocker.role === 'client' ? [blocker.id, personId] : [personId, blocker.id];
    await this.events.emit(tx, personBlocked, { blockerId: blocker.id, clientId, caregiverId });
  }

  lift(blockerId: string, blockedId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { affected } = await tx.manager.delete(Block, { blockerId, blockedId });
      if (affected) await this.events.emit(tx, personUnblocked, { blockerId, blockedId });
    });
  }
}
