import { Injectable } from '@nestjs/common';
import {
  HOLD_AHEAD_MS,
  idField,
  instantField,
  MINUTE_MS,
  shifted,
  type ChargeState,
  type PageQuery,
  type paymentRoutes,
  type PaymentSummary,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { Clock, Cursor, DatabaseService, Refusal, type Reply } from '#platform';
import { creditBalance } from '../ledger/balances.service';
import {
  bySession,
  CHARGE_FACTS,
  DEPENDANT_NAMES,
  LIVE_FACTS,
  type LiveCharge,
  type OfSession,
} from '../session-account/session-account.sql';
import { total } from './charge-plan.rules';
import { loadCharge } from './charge-records';
import { stateOf } from './charge-state.rules';
import type { Charge } from './charge.entity';
import { NO_TRY, readLatestTry, type LatestTry } from './latest-try.views';
import { TIMELINE, receiptNumber, timelineOf, type ChargeWithTimeline } from './statement.views';

type Routes = typeof paymentRoutes;
type NamedCharge = LiveCharge & Pick<PaymentSummary, 'caregiverName' | 'request'>;

const historyCursor = new Cursor(z.tuple([instantField, idField]));

const SUMMARY = sql`
  id, reference, care_type, time_zone, starts_at, ends_at, ${CHARGE_FACTS}, ${LIVE_FACTS},
  (SELECT display_name FROM users WHERE id = payee_id) AS caregiver_name,
  CASE WHEN payee_id IS NOT NULL THEN NULL
    WHEN (SELECT direct FROM jobs WHERE id = order_id) THEN 'booking_request'
    ELSE 'quick_care' END AS request`;

function summaryOf(
  charges: OfSession<NamedCharge>
): NamedCharge & ChargeState & Awaited<Reply<Routes['history']>>['items'][number] {
  const [care] = charges;
  const state = stateOf(...charges);
  const tabItems = care.tabs?.flatMap(({ items }) => items) ?? [];
  const end = shifted(
    (charges.at(-1) ?? care).endsAt,
    total(tabItems, ({ minutes = 0 }) => minutes) * MINUTE_MS
  );
  return { ...care, ...state, total: state.account.total, start: care.startsAt, end };
}

/** A payer's view of their charges. */
@Injectable()
export class ReceiptViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async history(payerId: string, { cursor, limit }: PageQuery): Reply<Routes['history']> {
    const after = historyCursor.read(cursor);
    const rows = await this.database.rows<NamedCharge>(
      sql`
        SELECT ${SUMMARY} FROM charges WHERE reference = ANY(ARRAY(
          SELECT reference FROM charges
          WHERE payer_id = ${payerId} AND position = 0 AND activity_at IS NOT NULL
            ${after ? sql`AND (starts_at, id) < (${after[0]}, ${after[1]})` : empty}
          ORDER BY starts_at DESC, id DESC LIMIT ${limit + 1}))
        ORDER BY position, starts_at DESC, id DESC`,
      { prepared: true }
    );
    return historyCursor.page(bySession(rows).map(summaryOf), limit, (row) => [row.start, row.id]);
  }

  debt(payerId: string): Reply<Routes['debt']> {
    return this.database.one(
      sql`
        SELECT -${creditBalance(payerId, 'debts')} AS total,
          (SELECT reference FROM charges
           WHERE payer_id = ${payerId} AND status = 'failed' AND owed_amount > 0
           ORDER BY starts_at LIMIT 1) AS reference`,
      { prepared: true }
    );
  }

  async read(payerId: string, reference: string): Reply<Routes['receipt']> {
    const [charge, ...further] = await this.database.rows<
      NamedCharge &
        ChargeWithTimeline & {
          confirmed: boolean;
          dependantNames: string[];
        }
    >(
      sql`
        SELECT ${SUMMARY}, order_id, secured, ${TIMELINE}, ${DEPENDANT_NAMES} AS dependant_names,
          (SELECT state = 'authorised' FROM payment_orders WHERE id = order_id) AS confirmed
        FROM charges WHERE reference = ${reference} AND payer_id = ${payerId} ORDER BY position`,
      { prepared: true }
    );
    if (!charge) throw Refusal.notFound('payment');
    const troubled = [charge, ...further].filter(({ status }) => status === 'failed');
    // An approval comes first, since it lapses.
    const failed = troubled.find(({ awaitsApproval }) => awaitsApproval) ?? troubled[0];
    const holdAt = shifted(charge.startsAt, -HOLD_AHEAD_MS);
    const awaitsHold = charge.confirmed && charge.dueAmount === null && !charge.secured;
    return {
      ...summaryOf([charge, ...further]),
      ...(failed && charge.confirmed ? await this.latestTry(failed) : NO_TRY),
      unconfirmed: charge.confirmed
        ? null
        : { type: charge.request ?? 'booking', id: charge.orderId },
      booked: charge.confirmed && charge.caregiverName !== null,
      number: receiptNumber(charge),
      dependantNames: charge.dependantNames,
      holdAt: awaitsHold && holdAt > this.clock.now() ? holdAt : null,
      timeline: timelineOf([charge, ...further]),
    };
  }

  private async latestTry({ id }: Charge): Promise<LatestTry> {
    return readLatestTry(this.database, await loadCharge(this.database, { id }));
  }
}
