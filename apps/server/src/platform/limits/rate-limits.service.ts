import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MINUTE_MS, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { LessThanOrEqual, Repository } from 'typeorm';
import { Clock } from '../clock';
import { DatabaseService } from '../database/database.service';
import type { Queryable } from '../database/queryable';
import { tokenDigest } from '../http/callers.service';
import { BackgroundService } from '../timers/background.service';
import { SpentAllowance } from './spent-allowance.entity';
import { TooManyRequests } from './too-many-requests';

export interface RateLimit {
  name: string;
  allowance: number;
  windowMs: number;
  /** A sentence that gives the limit; the refusal adds when to try again. */
  reason: string;
}

// Subjects are emails, phone numbers and network addresses, which should not lie about in a table.
const keyOf = (limit: RateLimit, subject: string): string =>
  tokenDigest(`${limit.name}:${subject}`);

/** Allowances that every server shares. */
@Injectable()
export class RateLimitsService implements OnModuleInit {
  constructor(
    @InjectRepository(SpentAllowance)
    private readonly spentAllowanceRepository: Repository<SpentAllowance>,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly background: BackgroundService
  ) {}

  onModuleInit(): void {
    this.background.repeat('forget spent allowances', 5 * MINUTE_MS, () =>
      this.spentAllowanceRepository.delete({ resetsAt: LessThanOrEqual(this.clock.now()) })
    );
  }

  /** Call it outside transactions: a refusal must count too. */
  async spend(limit: RateLimit, subject: string, cost = 1): Promise<void> {
    const refusal = await this.spendIn(this.database, limit, subject, cost);
    if (refusal) throw refusal;
  }

  /** Gives the refusal, if there is one. In a transaction, it counts only if that commits. */
  async spendIn(
    database: Queryable,
    limit: RateLimit,
    subject: string,
    cost = 1
  ): Promise<TooManyRequests | undefined> {
    const now = this.clock.now();
    const { spent, resetsAt } = await database.one<{ spent: number; resetsAt: Date }>(
      sql`
      INSERT INTO rate_limits AS held (key, spent, resets_at)
      VALUES (${keyOf(limit, subject)}, ${cost}, ${shifted(now, limit.windowMs)})
      ON CONFLICT (key) DO UPDATE SET
        spent = excluded.spent + CASE WHEN held.resets_at > ${now} THEN held.spent ELSE 0 END,
        resets_at = CASE WHEN held.resets_at > ${now} THEN held.resets_at ELSE excluded.resets_at END
      RETURNING spent, resets_at`,
      { prepared: true }
    );
    if (spent <= limit.allowance) return undefined;
    return new TooManyRequests(limit.reason, resetsAt.getTime() - now.getTime());
  }

  async reset(limit: RateLimit, subject: string): Promise<void> {
    await this.spentAllowanceRepository.delete(keyOf(limit, subject));
  }
}
