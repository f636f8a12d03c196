import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  calendarDayAfter,
  MINUTE_MS,
  shifted,
  type overviewRoutes,
  type RouteOutput,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Clock, DatabaseService, DeadlinesService } from '#platform';
import { WeeklyTotal } from './weekly-total.entity';
import { totalsOfWeek } from './weekly-totals.sql';
import { latestWeeks } from './weeks.rules';

const FRESH_FOR_MS = 5 * MINUTE_MS;

/**
 * No request waits for a week to be summed. Reading stale totals sets their deadline, so they are
 * counted by one server, and only while somebody looks.
 */
@Injectable()
export class WeeklyTotalsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly deadlines: DeadlinesService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'weekly totals',
      entity: WeeklyTotal,
      column: 'recountAt',
      async handle(tx, { id }) {
        const totals = await tx.one<Partial<WeeklyTotal>>(totalsOfWeek(id));
        await tx.manager.update(WeeklyTotal, { id }, { ...totals, countedAt: tx.now });
      },
    });
  }

  async latest(firstWeekday: number): Promise<RouteOutput<typeof overviewRoutes.weeks>> {
    const now = this.clock.now();
    const firstDays = latestWeeks(now, firstWeekday);
    const kept = await this.database.rows<WeeklyTotal & { firstDay: string }>(
      sql`SELECT *, id::text AS first_day FROM weekly_totals WHERE id = ANY(${firstDays}) ORDER BY id DESC`,
      { prepared: true }
    );
    const inHand = kept.filter(
      ({ recountAt, countedAt }) =>
        recountAt ?? (countedAt && countedAt > shifted(now, -FRESH_FOR_MS))
    );
    const stale = firstDays.filter((day) => !inHand.some(({ firstDay }) => firstDay === day));
    if (stale.length > 0) await this.recount(stale, now);
    const countTimes = kept.flatMap(({ countedAt }) => countedAt?.getTime() ?? []);
    return {
      weeks: kept
        .filter(({ countedAt }) => countedAt)
        .map((week) => ({ ...week, lastDay: calendarDayAfter(week.firstDay, 6) })),
      countedAt: countTimes.length > 0 ? new Date(Math.min(...countTimes)) : null,
      counting: stale.length > 0 || kept.some(({ recountAt }) => recountAt),
    };
  }

  private async recount(firstDays: string[], now: Date): Promise<void> {
    await this.database.rows(sql`
      INSERT INTO weekly_totals (id, recount_at) SELECT unnest(${firstDays}::date[]), ${now}
      ON CONFLICT (id) DO UPDATE SET recount_at = excluded.recount_at`);
    this.deadlines.wake();
  }
}
