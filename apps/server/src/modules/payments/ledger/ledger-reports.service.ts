import { pipeline, type Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import {
  centsToDecimal,
  DAY_MS,
  idField,
  instantField,
  ledgerAccountNames,
  shifted,
  type moneyOperatorRoutes,
  type PageQuery,
  type RouteOutput,
} from '@tendnest/shared';
import { stringify } from 'csv-stringify';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Cursor, DatabaseService, FairQueue, Log, Refusal, Settings } from '#platform';

/** Few enough that writing them out holds up other requests for a millisecond or two. */
const LINES_PER_QUERY = 200;

const COLUMNS = {
  time: 'Time (UTC)',
  entryId: 'Entry',
  kind: 'Kind',
  account: 'Account',
  debit: 'Debit',
  credit: 'Credit',
  currency: 'Currency',
  memberId: 'Member',
  memberName: 'Member name',
  bookingId: 'Booking',
  sessionId: 'Session',
  payoutId: 'Payout',
};

interface Period {
  from: string;
  to: string;
}

type LedgerPage = RouteOutput<typeof moneyOperatorRoutes.ledger>;
type ReportedLine = LedgerPage['items'][number] & { entryId: string; line: number };
type LineKey = [at: Date, entryId: string, line: number];

const lineCursor = new Cursor(z.tuple([instantField, idField, z.int().min(0).max(1000)]));
const keyOf = ({ at, entryId, line }: ReportedLine): LineKey => [at, entryId, line];

function linesOf({ from, to }: Period, order: 'ASC' | 'DESC', limit: number, after?: LineKey): Sql {
  const sorted = raw(`ORDER BY at ${order}, entry_id ${order}, line ${order}`);
  const beyond = raw(order === 'ASC' ? '>' : '<');
  // The time is named apart as well, or the index scan would start at the period's edge.
  const rest = after
    ? sql`AND at ${beyond}= ${after[0]} AND (at, entry_id, line) ${beyond} (${join(after)})`
    : empty;
  return sql`
    SELECT lines.*, users.display_name AS member_name,
      charges.order_id AS booking_id, charges.reference AS session_id
    FROM (
      SELECT * FROM ledger_lines
      WHERE at >= ${new Date(from)} AND at < ${shifted(new Date(to), DAY_MS)} ${rest}
      ${sorted} LIMIT ${limit}
    ) lines
    LEFT JOIN users ON users.id = member_id LEFT JOIN charges ON charges.id = charge_id ${sorted}`;
}

@Injectable()
export class LedgerReportsService {
  // However many exports are under way, together they use one database connection.
  private readonly exportQueries = new FairQueue({
    running: 1,
    runningEach: 1,
    waiting: 20,
    refusal: () =>
      Refusal.unavailable('exports_busy', 'Too many exports are running. Try again later.'),
  });

  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings,
    private readonly log: Log
  ) {}

  async page(query: Period & PageQuery): Promise<LedgerPage> {
    const lines = linesOf(query, 'DESC', query.limit + 1, lineCursor.read(query.cursor));
    return lineCursor.page(await this.database.rows<ReportedLine>(lines), query.limit, keyOf);
  }

  csv(operatorId: string, period: Period): Readable {
    // The byte-order mark makes Excel read accented names correctly.
    const csv = stringify({ header: true, columns: COLUMNS, bom: true, escape_formulas: true });
    return pipeline(this.rows(operatorId, period), csv, (error) => {
      if (error) this.log.warn('ledger export broke off', { cause: error.message });
    });
  }

  private async *rows(operatorId: string, period: Period): AsyncGenerator<object> {
    let last: ReportedLine | undefined;
    do {
      const query: Sql = linesOf(period, 'ASC', LINES_PER_QUERY, last && keyOf(last));
      const lines = await this.exportQueries.run(operatorId, () =>
        this.database.rows<ReportedLine>(query)
      );
      yield* lines.map((line) => ({
        ...line,
        account: ledgerAccountNames[line.account],
        time: line.at.toISOString().slice(0, 19).replace('T', ' '),
        [line.amount > 0 ? 'debit' : 'credit']: centsToDecimal(Math.abs(line.amount)),
        currency: this.settings.values.CURRENCY,
      }));
      last = lines[LINES_PER_QUERY - 1];
    } while (last);
  }
}
