import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MINUTE_MS, SECOND_MS } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Clock } from '../clock';
import { Settings } from '../config/settings';
import { DatabaseService } from '../database/database.service';
import { tokenDigest } from '../http/callers.service';
import { BackgroundService } from '../timers/background.service';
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
  private counters = new Map<string, Counter>();
  private resetsAt = 0;

  constructor(
    private readonly settings: Settings,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly background: BackgroundService
  ) {}

  onModuleInit(): void {
    if (this.settings.values.DATABASE_URL) {
      this.background.repeat('share request counts', SECOND_MS, () => this.exchange());
    }
  }

  admit(subject: string): void {
    const now = this.clock.now().getTime();
    const resetsAt = now - (now % MINUTE_MS) + MINUTE_MS;
    if (resetsAt !== this.resetsAt) {
      this.resetsAt = resetsAt;
      this.counters = new Map();
    }
    const counter = this.counters.get(subject) ?? {
      key: tokenDigest(`requests:${resetsAt}:${subject}`),
      shared: 0,
      local: 0,
    };
    this.counters.set(subject, counter);
    const allowance = this.settings.values.REQUESTS_PER_MINUTE;
    if (counter.shared + counter.local >= allowance) {
      throw new TooManyRequests(`The limit is ${allowance} requests a minute.`, resetsAt - now);
    }
    counter.local += 1;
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
