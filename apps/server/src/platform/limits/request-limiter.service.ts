import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MINUTE_MS, SECOND_MS } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Clock } from '../clock';
import { Settings } from '../config/settings';
import { DatabaseService } from '../database/database.service';
import { CallersService, tokenDigest, type Caller } from '../http/callers.service';
import { BackgroundService } from '../timers/background.service';
import { FairQueue } from './fair-queue';
import { TooManyRequests } from './too-many-requests';

interface Counter {
  key: string;
  /** What all servers had counted at the last exchange. */
  shared: number;
  /** What this server has counted since. */
  local: number;
}

/**
 * The limit on all of one caller's requests. It counts in memory and exchanges counts with the
 * other servers once a second, so a request costs no write.
 */
@Injectable()
export class RequestLimiterService implements OnModuleInit {
  private readonly counters = new Map<string, Counter>();
  /** Who held each token this minute, so that a caller past the limit costs no query. */
  private readonly holders = new Map<unknown, string>();
  /** New tokens from an address past its limit: mostly made up, but a member may share it. */
  private readonly doubtfulLookUps = new FairQueue({
    running: 40,
    runningEach: 20,
    waiting: 500,
    refusal: () => this.refusal(),
  });
  private resetsAt = 0;

  constructor(
    private readonly settings: Settings,
    private readonly database: DatabaseService,
    private readonly callers: CallersService,
    private readonly clock: Clock,
    private readonly background: BackgroundService
  ) {}

  onModuleInit(): void {
    if (this.settings.values.DATABASE_URL) {
      this.background.repeat('share request counts', SECOND_MS, () => this.exchange());
    }
  }

  /** Finds who holds the token, and counts the request as theirs, or else as the address's. */
  async admitHolder(token: unknown, address: string): Promise<Caller | undefined> {
    const knownHolder = this.holders.get(token);
    const isSpent = this.isSpent(knownHolder ?? address);
    if (isSpent && knownHolder) throw this.refusal();
    const identify = (): Promise<Caller | undefined> => this.callers.identify(token);
    const caller = await (isSpent ? this.doubtfulLookUps.run(address, identify) : identify());
    if (caller) this.holders.set(token, caller.id);
    this.admit(caller?.id ?? address);
    return caller;
  }

  admit(subject: string): void {
    if (this.isSpent(subject)) throw this.refusal();
    const counter = this.counters.get(subject) ?? {
      key: tokenDigest(`requests:${this.resetsAt}:${subject}`),
      shared: 0,
      local: 0,
    };
    this.counters.set(subject, counter);
    counter.local += 1;
  }

  private isSpent(subject: string): boolean {
    this.followClock();
    const { shared = 0, local = 0 } = this.counters.get(subject) ?? {};
    return shared + local >= this.settings.values.REQUESTS_PER_MINUTE;
  }

  private followClock(): void {
    const now = this.clock.now().getTime();
    const resetsAt = now - (now % MINUTE_MS) + MINUTE_MS;
    if (resetsAt === this.resetsAt) return;
    this.resetsAt = resetsAt;
    this.counters.clear();
    this.holders.clear();
  }

  private refusal(): TooManyRequests {
    return new TooManyRequests(
      `The limit is ${this.settings.values.REQUESTS_PER_MINUTE} requests a minute.`,
      this.resetsAt - this.clock.now().getTime()
    );
  }

  private async exchange(): Promise<void> {
    const changed = [...this.counters.values()].filter(({ local }) => local > 0);
    if (changed.length === 0) return;
    const counts = changed.map(({ local }) => local);
    for (const counter of changed) {
      counter.shared += counter.local;
      counter.local = 0;
    }
    const rows = await this.database.rows<{ key: string; spent: number }>(sql`
      INSERT INTO rate_limits AS held (key, spent, resets_at)
      SELECT key, spent, ${new Date(this.resetsAt)}
      FROM unnest(${changed.map(({ key }) => key)}::text[], ${counts}::int[]) AS seen (key, spent)
      ORDER BY key
      ON CONFLICT (key) DO UPDATE SET spent = held.spent + excluded.spent
      RETURNING key, spent`);
    const totals = new Map(rows.map(({ key, spent }) => [key, spent]));
    for (const counter of changed) counter.shared = totals.get(counter.key) ?? counter.shared;
  }
}
