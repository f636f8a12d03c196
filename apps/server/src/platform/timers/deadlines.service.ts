import { Injectable } from '@nestjs/common';
import { SECOND_MS, shifted } from '@tendnest/shared';
import sql, { join, type Sql } from 'sql-template-tag';
import type { EntityTarget } from 'typeorm';
import { Clock } from '../clock';
import { DatabaseService, type Tx } from '../database/database.service';
import { MONEY_IS_PAUSED } from '../restores/restore-records';
import { BackgroundService } from './background.service';
import { DeadlineColumn, type DateProperty, type Identified } from './deadline-column';

interface Deadline<Row> {
  name: string;
  entity: EntityTarget<Row>;
  /** A nullable timestamp with a partial index on its non-null rows. */
  column: DateProperty<Row>;
  /** Due rows go in falling order of this, and then longest due first. Index the two together. */
  priority?: keyof Row & string;
  /** How many rows one server handles at once. */
  concurrency?: number;
  /** It moves money or decides what is owed, so restored records must be reconciled first. */
  pausesAfterRestore?: boolean;
}

interface Watch<Row> extends Deadline<Row> {
  /** Takes the locks that come before the row's own in the lock order. */
  lockFirst?(tx: Tx, row: Row): Promise<unknown>;
  handle(tx: Tx, row: Row): Promise<unknown>;
}

interface Sweep {
  name: string;
  freeWorkers: number;
  earliest(now: Date): Sql;
  /** Calls `onClaim` once it holds a row; resolves to whether it found one. */
  handleOne(onClaim: () => void): Promise<boolean>;
}

/** Fires deadlines that are stored as columns, once each, across restarts and servers. */
@Injectable()
export class DeadlinesService {
  private readonly sweeps: Sweep[] = [];
  private started = false;
  private sweeping = false;
  private sweepWanted = false;

  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly background: BackgroundService
  ) {}

  /** Handles each due row inside the transaction that locks it and clears its deadline. */
  watch<Row extends Identified>({ lockFirst, handle, ...deadline }: Watch<Row>): void {
    this.add(deadline, async (column, onClaim) => {
      // The row is let go again, so that nothing is held while its other locks are awaited.
      const next = lockFirst && (await column.peek(this.database, this.clock.now()));
      if (lockFirst && !next) return false;
      return this.database.transaction(async (tx) => {
        if (next) await lockFirst(tx, next);
        const row = await column.claim(tx, tx.now, null, next?.id);
        if (!row) return next !== undefined;
        onClaim();
        tx.onFailure(() => column.pause(row, tx.now));
        await handle(tx, row);
        return true;
      });
    });
  }

  /**
   * For work that waits on the network. The deadline moves on by `leaseMs` and that is committed
   * before `handle` runs, so the row comes back unless `handle` clears or moves it.
   */
  lease<Row extends Identified>(
    deadline: Deadline<Row> & { leaseMs: number; handle(row: Row): Promise<unknown> }
  ): void {
    this.add(deadline, async (column, onClaim) => {
      const now = this.clock.now();
      const leased = await column.claim(this.database, now, shifted(now, deadline.leaseMs));
      if (!leased) return false;
      onClaim();
      await deadline.handle(leased);
      return true;
    });
  }

  start(): void {
    this.started = true;
    this.background.repeat('deadlines', SECOND_MS, () => this.sweep());
  }

  /** Looks for due rows now instead of within the second. */
  wake(): void {
    this.sweepWanted = true;
    if (!this.started || this.sweeping || this.background.stopping.aborted) return;
    this.sweeping = true;
    this.sweepWanted = false;
    this.background.run('deadlines', () =>
      this.sweep().finally(() => {
        this.sweeping = false;
        if (this.sweepWanted) this.wake();
      })
    );
  }

  /** The earliest deadline of all, which may have passed. */
  async next(): Promise<Date | undefined> {
    const times = (await this.earliestOfEach()).filter((time) => time !== null);
    return times.sort((a, b) => a.getTime() - b.getTime())[0];
  }

  private add<Row extends Identified>(
    {
      name,
      entity,
      column: property,
      priority,
      concurrency = 1,
      pausesAfterRestore,
    }: Deadline<Row>,
    handleOne: (column: DeadlineColumn<Row>, onClaim: () => void) => Promise<boolean>
  ): void {
    const metadata = this.database.manager.dataSource.getMetadata(entity);
    const column = new DeadlineColumn<Row>(metadata, property, priority);
    this.sweeps.push({
      name,
      freeWorkers: concurrency,
      earliest: (now) => {
        const earliest = column.earliest(now);
        return pausesAfterRestore
          ? sql`(SELECT ${earliest} WHERE NOT ${MONEY_IS_PAUSED})`
          : earliest;
      },
      handleOne: (onClaim) => handleOne(column, onClaim),
    });
  }

  private async earliestOfEach(): Promise<(Date | null)[]> {
    if (this.sweeps.length === 0) return [];
    const now = this.clock.now();
    const { times } = await this.database.one<{ times: (Date | null)[] }>(
      sql`SELECT ARRAY[${join(this.sweeps.map((sweep) => sweep.earliest(now)))}] AS times`,
      { prepared: true }
    );
    return times;
  }

  private async sweep(): Promise<void> {
    const times = await this.earliestOfEach();
    const now = this.clock.now();
    this.sweeps.forEach((sweep, index) => {
      const earliest = times[index];
      if (earliest && earliest <= now) this.addWorker(sweep);
    });
  }

  private addWorker(sweep: Sweep): void {
    if (sweep.freeWorkers === 0) return;
    sweep.freeWorkers -= 1;
    this.background.run(sweep.name, async () => {
      try {
        let found = true;
        while (found && !this.background.stopping.aborted) {
          found = await sweep.handleOne(() => this.addWorker(sweep));
        }
      } finally {
        sweep.freeWorkers += 1;
      }
    });
  }
}
