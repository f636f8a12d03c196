import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  type earningsRoutes,
  type EarningStage,
  type LedgerAccount,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Cursor, DatabaseService, type Reply } from '#platform';
import type { Charge } from '../charges/charge.entity';
import { uncollectedCharges } from '../ledger/balances.service';
import { shareToCollect, totalOf } from '../session-account/price.rules';
import { accountOf } from '../session-account/session-account.rules';
import {
  CHARGE_FACTS,
  likeChargesJson,
  type LikeCharges,
} from '../session-account/session-account.sql';
import { payoutStandingJson, type PayoutStanding } from './payout.views';

type Routes = typeof earningsRoutes;

interface SummaryRow {
  credits: Partial<Record<LedgerAccount, number>> | null;
  upcoming: LikeCharges[];
  uncollected: LikeCharges[];
  standing: PayoutStanding;
}

const timeCursor = new Cursor(z.tuple([instantField, idField]));

const IS_UPCOMING = sql`due_amount IS NULL AND (SELECT state FROM payment_orders WHERE id = order_id) = 'authorised'`;
// Work that came to nothing stays listed. This is the condition of the index `charges_earned`.
const IS_EARNED = sql`(due_amount > 0 OR captured_amount > 0
  OR reductions @> '[{"reason": "written_off"}]' OR reductions @> '[{"reason": "dispute"}]')`;

/** Each stage is counted in one figure of the summary. */
function stageOf(charge: Charge): EarningStage {
  if (charge.dueAmount === null) return 'upcoming';
  if (totalOf(charge) === 0) return charge.capturedAmount > 0 ? 'refunded' : 'unpaid';
  if (charge.capturedAmount === 0) return 'collecting';
  if (charge.disputed || charge.chargebackOpen) return 'frozen';
  return charge.matured ? 'released' : 'pending';
}

/** A payout takes the whole balance, so only what joined it since the last one is still waiting. */
function isPaidOut(payeeId: string): Sql {
  return sql`matured AND id NOT IN (
    SELECT charge_id FROM ledger_lines
    WHERE member_id = ${payeeId} AND account = 'available' AND amount < 0 AND charge_id IS NOT NULL
      AND at > (SELECT coalesce(max(created_at), '-infinity') FROM payouts
                WHERE payee_id = ${payeeId} AND state = 'done'))`;
}

/** A payee's view of their money. */
@Injectable()
export class EarningsViews {
  constructor(private readonly database: DatabaseService) {}

  async summary(payeeId: string): Reply<Routes['summary']> {
    const { credits, upcoming, uncollected, standing } = await this.database.one<SummaryRow>(
      sql`
        SELECT ${payoutStandingJson(payeeId)} AS standing,
          ${likeChargesJson(sql`payee_id = ${payeeId} AND ${IS_UPCOMING}`)} AS upcoming,
          ${uncollectedCharges(payeeId)} AS uncollected,
          (SELECT json_object_agg(account, credit) FROM (
            SELECT account, -sum(amount) AS credit FROM ledger_lines
            WHERE member_id = ${payeeId} GROUP BY account) sums) AS credits`,
      { prepared: true }
    );
    return {
      upcoming: shareToCollect(upcoming),
      uncollected: shareToCollect(uncollected),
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
    const charges = await this.database.rows<Charge & { clientName: string; paidOut: boolean }>(
      sql`
        SELECT id, reference, care_type, time_zone, starts_at, ends_at, secured, matured,
          payout_due_at, ${CHARGE_FACTS}, ${isPaidOut(payeeId)} AS paid_out,
          (SELECT display_name FROM users WHERE id = payer_id) AS client_name
        FROM charges WHERE payee_id = ${payeeId} AND ${upcoming ? IS_UPCOMING : IS_EARNED}
          ${after ? sql`AND (starts_at, id) ${beyond} (${after[0]}, ${after[1]})` : empty}
        ORDER BY starts_at ${direction}, id ${direction} LIMIT ${limit + 1}`,
      { prepared: true }
    );
    const items = charges.map((charge) => {
      const account = accountOf([charge]);
      const { total: amount, fee, caregiverAmount } = account;
      const times = { start: charge.startsAt, end: charge.endsAt };
      return { ...charge, ...times, account, amount, fee, caregiverAmount, stage: stageOf(charge) };
    });
    return timeCursor.page(items, limit, (item) => [item.start, item.id]);
  }
}
