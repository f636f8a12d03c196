import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  type earningsRoutes,
  type EarningStage,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { Cursor, DatabaseService, type Reply } from '#platform';
import { stateOf } from '../charges/charge-state.rules';
import type { Charge } from '../charges/charge.entity';
import { creditBalance, uncollectedCharges } from '../ledger/balances.service';
import { settledOf, shareToCollect, totalOf } from '../session-account/price.rules';
import {
  bySession,
  CHARGE_FACTS,
  likeChargesJson,
  LIVE_FACTS,
  type ChargeFacts,
  type LikeCharges,
  type OfSession,
} from '../session-account/session-account.sql';
import { tabsJson } from '../session-account/tab.sql';
import type { Payout } from './payout.entity';
import { payoutStandingJson, type PayoutStanding } from './payout.views';

type Routes = typeof earningsRoutes;

type Balances = Record<'pending' | 'frozen' | 'available' | 'sending' | 'paid', number>;

interface SummaryRow extends Balances {
  upcoming: LikeCharges[];
  tabs: ChargeFacts[];
  uncollected: LikeCharges[];
  nextDueAt: Date | null;
  nextDue: LikeCharges[];
  standing: PayoutStanding;
}

type Earning = Charge & { clientName: string; paidOut: boolean; handedOver: boolean };

const timeCursor = new Cursor(z.tuple([instantField, idField]));

const IS_UPCOMING = sql`due_amount IS NULL AND (SELECT state FROM payment_orders WHERE id = order_id) = 'authorised'`;
// Work that came to nothing stays listed. This is the condition of the index `charges_earned`.
const IS_EARNED = sql`(due_amount > 0 OR captured_amount > 0
  OR reductions @> '[{"reason": "written_off"}]' OR reductions @> '[{"reason": "dispute"}]')`;
// Its first two parts are the condition of the index `charges_maturing`.
const IS_MATURING = sql`NOT matured AND payout_due_at IS NOT NULL AND NOT disputed
  AND NOT chargeback_open AND captured_amount - refunded_amount BETWEEN 1 AND due_amount`;

const EARLIEST_FIRST: EarningStage[] = ['frozen', 'collecting', 'pending', 'released'];

/** Each stage is counted in one figure of the summary. */
function stageOf(charge: Charge): EarningStage {
  if (charge.dueAmount === null) return 'upcoming';
  if (totalOf(charge) === 0) return charge.capturedAmount > 0 ? 'refunded' : 'unpaid';
  if (charge.capturedAmount === 0) return 'collecting';
  if (charge.disputed || charge.chargebackOpen) return 'frozen';
  return charge.matured ? 'released' : 'pending';
}

/** The charge whose pay is furthest from the bank speaks for its session. */
function laggard(charges: OfSession<Earning>): Earning {
  const waiting = EARLIEST_FIRST.flatMap((stage) =>
    charges.filter((charge) => stageOf(charge) === stage).toReversed()
  );
  return waiting.find(({ paidOut }) => !paidOut) ?? waiting[0] ?? charges[0];
}

/** A payout takes the whole balance, so only what joined it since the last one is still waiting. */
function isInPayout(payeeId: string, states: Payout['state'][]): Sql {
  return sql`matured AND id NOT IN (
    SELECT charge_id FROM ledger_lines
    WHERE member_id = ${payeeId} AND account = 'available' AND amount < 0 AND charge_id IS NOT NULL
      AND at > (SELECT coalesce(max(created_at), '-infinity') FROM payouts
                WHERE payee_id = ${payeeId} AND state = ANY(${states})))`;
}

const midnightAfter = (instant: Sql): Sql =>
  sql`(date_trunc('day', ${instant} AT TIME ZONE time_zone) + interval '1 day') AT TIME ZONE time_zone`;

/** A payee's view of their money. */
@Injectable()
export class EarningsViews {
  constructor(private readonly database: DatabaseService) {}

  async summary(payeeId: string): Reply<Routes['summary']> {
    const maturing = sql`payee_id = ${payeeId} AND ${IS_MATURING}`;
    const soonest = sql`(SELECT min(payout_due_at) FROM charges WHERE ${maturing})`;
    const row = await this.database.one<SummaryRow>(
      sql`
        SELECT ${payoutStandingJson(payeeId)} AS standing,
          ${likeChargesJson(sql`payee_id = ${payeeId} AND ${IS_UPCOMING}`)} AS upcoming,
          ${tabsJson(sql`live.caregiver_id = ${payeeId}`)} AS tabs,
          ${uncollectedCharges(payeeId)} AS uncollected, ${soonest} AS next_due_at,
          ${likeChargesJson(sql`${maturing} AND payout_due_at < ${midnightAfter(soonest)}`)} AS next_due,
          ${creditBalance(payeeId, 'pending')} AS pending,
          ${creditBalance(payeeId, 'frozen')} AS frozen,
          ${creditBalance(payeeId, 'available')} AS available,
          ${creditBalance(payeeId, 'sending')} AS sending,
          ${creditBalance(payeeId, 'paid_out')} AS paid`,
      { prepared: true }
    );
    const { upcoming, tabs, uncollected, nextDueAt, nextDue, standing, ...balances } = row;
    return {
      nextPayout: nextDueAt && { at: nextDueAt, amount: settledOf(nextDue).caregiverAmount },
      upcoming: shareToCollect([...upcoming, ...tabs]),
      uncollected: shareToCollect(uncollected),
      ...balances,
      ...standing,
    };
  }

  async sessions(
    payeeId: string,
    { cursor, limit, upcoming }: PageQuery & { upcoming: boolean }
  ): Reply<Routes['sessions']> {
    const after = timeCursor.read(cursor);
    const [beyond, direction] = (upcoming ? ['>', 'ASC'] : ['<', 'DESC']).map(raw);
    const rows = await this.database.rows<Earning>(
      sql`
        SELECT id, reference, care_type, time_zone, starts_at, ends_at, secured, matured,
          payout_due_at, ${CHARGE_FACTS}, ${LIVE_FACTS},
          ${isInPayout(payeeId, ['done'])} AS paid_out,
          ${isInPayout(payeeId, ['waiting', 'doubtful', 'done'])} AS handed_over,
          (SELECT display_name FROM users WHERE id = payer_id) AS client_name
        FROM charges WHERE reference = ANY(ARRAY(
          SELECT reference FROM charges
          WHERE payee_id = ${payeeId} AND position = 0 AND ${upcoming ? IS_UPCOMING : IS_EARNED}
            ${after ? sql`AND (starts_at, id) ${beyond} (${after[0]}, ${after[1]})` : empty}
          ORDER BY starts_at ${direction}, id ${direction} LIMIT ${limit + 1}))
        ORDER BY position, starts_at ${direction}, id ${direction}`,
      { prepared: true }
    );
    const items = bySession(rows).map((charges) => {
      const [care] = charges;
      const { account, refundedAmount } = stateOf(...charges);
      const { total: amount, fee, caregiverAmount } = account;
      const last = laggard(charges);
      const sent = settledOf(charges.filter(({ paidOut }) => paidOut)).caregiverAmount;
      const progress = {
        ...(sent > 0 && sent < caregiverAmount && { paidOutPart: sent }),
        stage: stageOf(last),
        payoutDueAt: last.payoutDueAt,
        nextPayoutAt: charges.find((charge) => stageOf(charge) === 'pending')?.payoutDueAt,
        paidOut: last.paidOut,
        sending: last.handedOver && !last.paidOut,
      };
      const times = { start: care.startsAt, end: (charges.at(-1) ?? care).endsAt };
      return {
        ...care,
        ...times,
        ...progress,
        account,
        amount,
        refundedAmount,
        fee,
        caregiverAmount,
      };
    });
    return timeCursor.page(items, limit, (item) => [item.start, item.id]);
  }
}
