import { pipeline, type Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import {
  centsToDecimal,
  DAY_MS,
  ledgerAccountNames,
  shifted,
  type Interval,
  type moneyOperatorRoutes,
} from '@tendnest/shared';
import { stringify } from 'csv-stringify';
import sql, { empty } from 'sql-template-tag';
import { Database, Log, Settings, type Reply } from '#platform';

const LINES_PER_QUERY = 2000;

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

interface LedgerLine {
  at: Date;
  entryId: string;
  line: number;
  amount: number;
}

function spanOf({ from, to }: Period): Interval {
  return { start: new Date(from), end: shifted(new Date(to), DAY_MS) };
}

@Injectable()
export class LedgerReports {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly log: Log
  ) {}

  async totals(period: Period): Reply<typeof moneyOperatorRoutes.ledgerTotals> {
    const { start, end } = spanOf(period);
    return {
      accounts: await this.database.rows(sql`
        SELECT account, sum(greatest(amount, 0)) AS debits, sum(greatest(-amount, 0)) AS credits
        FROM ledger_lines WHERE at >= ${start} AND at < ${end} GROUP BY account
        ORDER BY array_position(${Object.keys(ledgerAccountNames)}::text[], account)`),
    };
  }

  csv(period: Period): Readable {
    // The byte-order mark makes Excel read accented names correctly.
    const csv = stringify({ header: true, columns: COLUMNS, bom: true, escape_formulas: true });
    return pipeline(this.rows(spanOf(period)), csv, (error) => {
      if (error) this.log.warn('ledger export broke off', { cause: error.message });
    });
  }

  private async *rows({ start, end }: Interval): AsyncGenerator<object> {
    let last: LedgerLine | undefined;
    do {
      const lines: LedgerLine[] = await this.database.rows(sql`
        SELECT lines.*, users.display_name AS member_name,
          charges.order_id AS booking_id, charges.reference AS session_id
        FROM (
          SELECT * FROM ledger_lines WHERE at >= ${last?.at ?? start} AND at < ${end}
            ${last ? sql`AND (at, entry_id, line) > (${last.at}, ${last.entryId}, ${last.line})` : empty}
          ORDER BY at, entry_id, line LIMIT ${LINES_PER_QUERY}
        ) lines
        LEFT JOIN users ON users.id = member_id LEFT JOIN charges ON charges.id = charge_id
        ORDER BY at, entry_id, line`);
      yield* lines.map((line) => ({
        ...line,
        time: line.at.toISOString().slice(0, 19).replace('T', ' '),
        [line.amount > 0 ? 'debit' : 'credit']: centsToDecimal(Math.abs(line.amount)),
        currency: this.settings.values.CURRENCY,
      }));
      last = lines[LINES_PER_QUERY - 1];
    } while (last);
  }
}
