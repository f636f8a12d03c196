import { setImmediate as nextTurn } from 'node:timers/promises';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { SECOND_MS } from '@tendnest/shared';
import type pg from 'pg';
import sql from 'sql-template-tag';
import { Settings } from '../config/settings';
import { clientOutsidePool } from '../database/connection';
import { DatabaseService } from '../database/database.service';
import { Log } from '../log';
import { BackgroundService } from '../timers/background.service';
import { PayloadReader, toPayloads } from './notify-payloads';
import { RelayJournal, type Bulletin } from './relay-journal';

const CHANNEL = 'tendnest_relay';

interface Hearer<Event> {
  hear(event: Event): void;
  /** Some events will never arrive. */
  missed(): void;
}

/**
 * Carries events to the other servers over PostgreSQL's `LISTEN`. Unlike Socket.IO's own adapter,
 * it notices a silent connection, and catches up on what it missed while it had none.
 */
@Injectable()
export class RelayService<Event = unknown> implements OnApplicationShutdown {
  private readonly journal = new RelayJournal<Event>();
  private hearer?: Hearer<Event>;
  private listener?: pg.Client;
  private isPublishing = false;

  constructor(
    private readonly settings: Settings,
    private readonly database: DatabaseService,
    private readonly background: BackgroundService,
    private readonly log: Log
  ) {}

  get isCutOff(): boolean {
    return this.hearer !== undefined && this.listener === undefined;
  }

  async start(hearer: Hearer<Event>): Promise<void> {
    // The embedded database has one server.
    if (!this.settings.values.DATABASE_URL) return;
    this.hearer = hearer;
    await this.keepInTouch();
    this.background.repeat('relay', SECOND_MS, () => this.keepInTouch());
  }

  tell(event: Event): void {
    if (!this.hearer) return;
    this.journal.add(event, performance.now());
    // A write has several events, which then leave together.
    this.background.run('relay', () => nextTurn().then(() => this.publish()));
  }

  onApplicationShutdown(): void {
    // Not awaited: a connection that has gone silent would never confirm it.
    void this.listener?.end();
  }

  private async keepInTouch(): Promise<void> {
    this.journal.forget(performance.now());
    const isNew = !this.listener;
    const listener = this.listener ?? this.newListener();
    try {
      if (isNew) await listener.connect();
      // Repeating it changes nothing, and shows that the connection still answers.
      await listener.query(`LISTEN ${CHANNEL}`);
      this.listener = listener;
      if (isNew) this.journal.greet();
    } catch (error) {
      this.drop(listener, error);
    }
    this.publish();
  }

  private newListener(): pg.Client {
    const listener = clientOutsidePool(this.settings);
    const reader = new PayloadReader<Bulletin<Event>>();
    listener.on('error', (error) => this.drop(listener, error));
    listener.on('notification', ({ payload = '' }) =>
      this.background.run('relay', () => {
        const bulletin = reader.read(payload);
        if (bulletin) this.hear(bulletin);
      })
    );
    return listener;
  }

  private drop(listener: pg.Client, cause: unknown): void {
    this.log.warn('relay cannot listen', { cause: String(cause) });
    this.journal.cutOff();
    if (this.listener === listener) this.listener = undefined;
    void listener.end();
  }

  private hear(bulletin: Bulletin<Event>): void {
    const { fresh, hasGap } = this.journal.hear(bulletin);
    if (hasGap) this.hearer?.missed();
    for (const event of fresh) this.hearer?.hear(event);
    if (!this.background.stopping.aborted) this.publish();
  }

  /** One bulletin at a time keeps the order, and gathers the events that come meanwhile. */
  private publish(): void {
    const bulletin = !this.isPublishing && this.journal.nextBulletin();
    if (!bulletin) return;
    this.isPublishing = true;
    this.background.run('relay', () =>
      this.database
        .rows(sql`SELECT pg_notify(${CHANNEL}, unnest(${toPayloads(bulletin)}::text[]))`, {
          prepared: true,
        })
        .finally(() => (this.isPublishing = false))
        .then(
          () => this.publish(),
          (error: unknown) => {
            this.log.warn('relay cannot publish', { cause: String(error) });
            this.journal.greet();
          }
        )
    );
  }
}
