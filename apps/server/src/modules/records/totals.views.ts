import { Injectable } from '@nestjs/common';
import type { SettledInCents, statementRoutes } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { settledOf, type PriceFacts } from '#modules/payments';
import { DatabaseService, type Reply } from '#platform';
import { keptAround, keptCharges, keptInYear, STAND_IN } from './kept-charges.sql';
import type { Holder } from './statement.views';

type LikeCharges = PriceFacts & { month: string; count: number };
/** All of a session's charges share its start, so it is counted in one month. */
interface WholeMonth {
  month: string;
  amount: null;
  sessions: number;
}
type Row = LikeCharges | WholeMonth;

/** In the order of the index, so that like charges lie together and are counted without a sort. */
const AMOUNTS = sql`amount, fee_percent, due_amount, captured_amount, refunded_amount`;

const isWholeMonth = (row: Row): row is WholeMonth => row.amount === null;

function totalsOf(rows: Row[]): SettledInCents & { sessions: number } {
  return {
    ...settledOf(rows.filter((row) => row.amount !== null)),
    sessions: rows.filter(isWholeMonth).reduce((sum, month) => sum + month.sessions, 0),
  };
}

/** What a member has paid or earned, twelve months at a time. */
@Injectable()
export class TotalsViews {
  constructor(private readonly database: DatabaseService) {}

  async read(holder: Holder, from?: string): Reply<typeof statementRoutes.totals> {
    const years = await this.years(holder);
    const rows = years.length > 0 ? await this.twelveMonths(holder, from ?? `${years[0]}-01`) : [];
    const months = rows
      .filter(isWholeMonth)
      .map(({ month }) => ({ month, ...totalsOf(rows.filter((row) => row.month === month)) }));
    return { years, ...totalsOf(rows), months };
  }

  private async years(holder: Holder): Promise<number[]> {
    const yearOf = (instant: Sql): Sql =>
      sql`(SELECT date_part('year', (${instant}) AT TIME ZONE 'UTC')::int FROM ${keptCharges(holder)})`;
    const rows = await this.database.rows<{ year: number }>(
      sql`
        SELECT year FROM generate_series(
          ${yearOf(sql`min(${STAND_IN}) - interval '24 hours'`)},
          ${yearOf(sql`max(${STAND_IN}) + interval '24 hours'`)}) year
        WHERE EXISTS (SELECT FROM ${keptInYear(holder, sql`year`)} OFFSET 0) ORDER BY year DESC`,
      { prepared: true }
    );
    return rows.map(({ year }) => year);
  }

  /** No reductions are read, since what is due already allows for them. */
  private twelveMonths(holder: Holder, from: string): Promise<Row[]> {
    const opening = sql`(SELECT ${`${from}-01`}::date)`;
    return this.database.rows(
      sql`
        SELECT to_char(local_month, 'YYYY-MM') AS month, ${AMOUNTS}, items::json,
          '[]'::json AS reductions, sum(count) AS count, sum(sessions) AS sessions
        FROM (
          SELECT date_trunc('month', ${STAND_IN} AT TIME ZONE time_zone) AS local_month, ${AMOUNTS},
            items::text, count(*)::int, count(DISTINCT reference)::int AS sessions
          FROM ${keptAround(holder, opening)}
          GROUP BY ${STAND_IN}, time_zone, ROLLUP ((${AMOUNTS}, items::text)) OFFSET 0) alike
        WHERE local_month >= ${opening} AND local_month < ${opening} + interval '1 year'
        GROUP BY local_month, ${AMOUNTS}, alike.items ORDER BY local_month DESC`,
      { prepared: true }
    );
  }
}
