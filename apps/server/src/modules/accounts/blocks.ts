import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable, Tx } from '#platform';

/** A SQL condition: neither has blocked the other. Each side is an id or a column. */
export function notBlocked(one: string | Sql, other: string | Sql): Sql {
  return sql`(
    NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${one} AND blocked_id = ${other}) AND
    NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${other} AND blocked_id = ${one}))`;
}

@Injectable()
export class Blocks {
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
}
