import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  splitFee,
  type earningsRoutes,
  type EarningStage,
  type LedgerAccount,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty, raw } from 'sql-template-tag';
import { z } from 'zod';
import { Cursor, DatabaseService, type Reply } from '#platform';
import { total } from '../charges/charge-plan.rules';
import type { Charge } from '../charges/charge.entity';
import { keptAmount } from '../charges/statement.views';
import { payoutStandingJson, type PayoutStanding } from './payout.views';

type Routes = typeof earningsRoutes;

interface SummaryRow {
  credits: Partial<Record<LedgerAccount, number>> | null;
  upcomingAmounts: number[];
  standing: PayoutStanding;
}

const timeCursor = new Cursor(z.tuple([instantField, idField]));

const IS_UPCOMING = sql`due_amount IS NULL AND (SELECT state FROM payment_orders WHERE id = order_id) = 'authorised'`;
const IS_EARNED = sql`(due_amount > 0 OR captured_amount > 0)`;

function stageOf(charge: Charge): EarningStage {
  if (charge.disputed || charge.chargebackOpen) return 'frozen';
  if (charge.dueAmount === null) return 'upcoming';
  if (charge.capturedAmount === 0) return 'collecting';
  if (charge.refundedAmount === charge.capturedAmount) return 'refunded';
  return charge.matured ? 'released' : 'pending';
}

/** A payee's view of their money. */
@Injectable()
export class EarningsViews {
  constructor(private readonly database: DatabaseService) {}

  async summary(payeeId: string): Reply<Routes['summary']> {
    const { credits, upcomingAmounts, standing } = await this.database.one<SummaryRow>(
      sql`
        SELECT ${payoutStandingJson(payeeId)} AS standing,
          ARRAY(SELECT amount FROM charges WHERE payee_id = ${payeeId} AND ${IS_UPCOMING}) AS upcoming_amounts,
          (SELECT json_object_agg(account, credit) FROM (
            SELECT account, -sum(amount) AS credit FROM ledger_lines
            WHERE member_id = ${payeeId} GROUP BY account) sums) AS credits`,
      { prepared: true }
    );
    return {
      upcoming: total(upcomingAmounts, (amount) => splitFee(amount).caregiverAmount),
      pending: credits?.pending ?? 0,
      frozen: credits?.frozen ?? 0,
      available: credits?.available ?? 0,
      sending: credits?.sending ?? 0,
      paid: credits?.paid_out ?? 0,
      ...standing,
    };
  }

  async sessions(
    payeeId: string,
    { cursor, limit, upcoming }: PageQuery & { upcoming: boolean }
  ): Reply<Routes['sessions']> {
    const after = timeCursor.read(cursor);
    const [beyond, direction] = (upcoming ? ['>', 'ASC'] : ['<', 'DESC']).map(raw);
    const charges = await this.database.rows<Charge & { clientName: string }>(
      sql`
        SELECT id, reference, care_type, time_zone, starts_at, ends_at, amount, due_amount, secured,
          captured_amount, refunded_amount, disputed, chargeback_open, matured, payout_due_at,
          (SELECT display_name FROM users WHERE id = payer_id) AS client_name
        FROM charges WHERE payee_id = ${payeeId} AND ${upcoming ? IS_UPCOMING : IS_EARNED}
          ${after ? sql`AND (starts_at, id) ${beyond} (${after[0]}, ${after[1]})` : empty}
        ORDER BY starts_at ${direction}, id ${direction} LIMIT ${limit + 1}`,
      { prepared: true }
    );
    const items = charges.map((charge) => ({
      ...charge,
      ...splitFee(keptAmount(charge)),
      amount: keptAmount(charge),
      start: charge.startsAt,
      end: charge.endsAt,
      stage: stageOf(charge),
    }));
    return timeCursor.page(items, limit, (item) => [item.start, item.id]);
  }
}
