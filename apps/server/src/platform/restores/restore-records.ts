import type { Interval } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Tx } from '../database/database.service';
import { newId } from '../database/ids';
import type { Queryable } from '../database/queryable';

export const MONEY_IS_PAUSED = sql`EXISTS (SELECT FROM restores WHERE reconciled_at IS NULL)`;

export async function pauseMoney(tx: Tx, backedUpAt: Date): Promise<void> {
  await tx.rows(sql`
    INSERT INTO restores (id, backed_up_at, restored_at) VALUES (${newId()}, ${backedUpAt}, ${tx.now})`);
}

export async function resumeMoney(tx: Tx): Promise<void> {
  await tx.rows(sql`UPDATE restores SET reconciled_at = ${tx.now} WHERE reconciled_at IS NULL`);
}

/** The lost time for which money is paused, if it is. */
export function unreconciledTime(db: Queryable): Promise<Interval | undefined> {
  return db.row(
    sql`
      SELECT min(backed_up_at) AS start, max(restored_at) AS end FROM restores
      WHERE reconciled_at IS NULL HAVING count(*) > 0`,
    { prepared: true }
  );
}

/** Whether something done between these times may be missing from the records. */
export async function meetsLostTime(db: Queryable, { start, end }: Interval): Promise<boolean> {
  const meeting = sql`SELECT id FROM restores WHERE backed_up_at <= ${end} AND restored_at >= ${start}`;
  return (await db.row(meeting, { prepared: true })) !== undefined;
}
