import { MINUTE_MS, shifted } from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { EntityMetadata } from 'typeorm';
import { columnOf, selectListOf } from '../database/entities.sql';
import type { Queryable } from '../database/queryable';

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
  private readonly table: Sql;
  private readonly wholeRow: Sql;
  private readonly column: Sql;
  private readonly order: Sql;

  constructor(
    metadata: EntityMetadata,
    property: DateProperty<Row>,
    priority?: keyof Row & string
  ) {
    this.table = raw(metadata.tableName);
    this.wholeRow = selectListOf(metadata);
    this.column = columnOf(metadata, property).name;
    const first = priority ? sql`${columnOf(metadata, priority).name} DESC,` : empty;
    this.order = sql`${first} ${this.column}`;
  }

  earliest(now: Date): Sql {
    return sql`(SELECT min(${this.column}) FROM ${this.table} WHERE ${this.isUnpaused(now)})`;
  }

  /** The due row whose turn it is. Outside a transaction, it is let go again at once. */
  peek(database: Queryable, now: Date): Promise<Row | undefined> {
    return database.row(sql`SELECT ${this.wholeRow} ${this.fromDue(now)}`);
  }

  /** Moves the deadline of the due row whose turn it is, or of the one named, and gives that row. */
  claim(database: Queryable, now: Date, to: Date | null, id?: string): Promise<Row | undefined> {
    return database.row(sql`
      UPDATE ${this.table} SET ${this.column} = ${to}
      WHERE id = (SELECT id ${this.fromDue(now, id)}) RETURNING ${this.wholeRow}`);
  }

  /** Keeps a row whose handler failed from holding up those behind it. */
  pause(row: Row, now: Date): void {
    this.pausedUntil.set(row.id, shifted(now, PAUSE_AFTER_FAILURE_MS));
  }

  /** Never prepare this: a plan made for an empty queue would read all of a full one. */
  private fromDue(now: Date, id?: string): Sql {
    return sql`FROM ${this.table}
      WHERE ${this.column} <= ${now} AND ${id ? sql`id = ${id}` : this.isUnpaused(now)}
      ORDER BY ${this.order} LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`;
  }

  private isUnpaused(now: Date): Sql {
    for (const [id, until] of this.pausedUntil) if (until <= now) this.pausedUntil.delete(id);
    return sql`id <> ALL(${[...this.pausedUntil.keys()]})`;
  }
}
