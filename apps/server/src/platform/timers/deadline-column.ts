import { MINUTE_MS, shifted } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { EntityManager, EntityTarget, ObjectLiteral } from 'typeorm';
import type { Tx } from '../database/database.service';

const PAUSE_AFTER_FAILURE_MS = MINUTE_MS;

export interface Identified {
  id: string;
}

export type DateProperty<Row> = {
  [Name in keyof Row & string]: Row[Name] extends Date | null ? Name : never;
}[keyof Row & string];

/** One timestamp column whose rows need attention once their time has come. */
export class DeadlineColumn<Row extends Identified> {
  private readonly pausedUntil = new Map<string, Date>();

  constructor(
    private readonly entity: EntityTarget<Row>,
    private readonly property: DateProperty<Row>,
    private readonly priority?: keyof Row & string
  ) {}

  earliest(manager: EntityManager, now: Date): Sql {
    const { metadata } = manager.getRepository(this.entity);
    const column = metadata.findColumnWithPropertyName(this.property)?.databaseName;
    return sql`(
      SELECT min(${raw(`"${column}"`)}) FROM ${raw(`"${metadata.tableName}"`)}
      WHERE id <> ALL(${this.paused(now)}))`;
  }

  /** Locks the due row whose turn it is, or the one named, unless another server holds it. */
  claim(tx: Tx, id?: string): Promise<Row | null> {
    return tx.manager
      .createQueryBuilder(this.entity, 'due')
      .where(`due.${this.property} <= :now`, { now: tx.now })
      .andWhere(id ? 'due.id = :id' : 'due.id <> ALL(:paused)', { id, paused: this.paused(tx.now) })
      .orderBy(this.priority ? { [`due.${this.priority}`]: 'DESC' } : {})
      .addOrderBy(`due.${this.property}`)
      .limit(1)
      .setLock('for_no_key_update')
      .setOnLocked('skip_locked')
      .getOne();
  }

  async move(tx: Tx, row: Row, to: Date | null): Promise<void> {
    const change = { [this.property]: to };
    Object.assign(row, change);
    await tx.manager.update<ObjectLiteral>(this.entity, row.id, change);
  }

  /** Keeps a row whose handler failed from holding up those behind it. */
  pause(row: Row, now: Date): void {
    this.pausedUntil.set(row.id, shifted(now, PAUSE_AFTER_FAILURE_MS));
  }

  private paused(now: Date): string[] {
    for (const [id, until] of this.pausedUntil) if (until <= now) this.pausedUntil.delete(id);
    return [...this.pausedUntil.keys()];
  }
}
