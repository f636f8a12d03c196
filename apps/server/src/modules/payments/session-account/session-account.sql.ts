import sql, { raw, type Sql } from 'sql-template-tag';
import type { Charge } from '../charges/charge.entity';
import { tabsJson } from './tab.sql';

const PRICE_COLUMNS = {
  amount: 'amount',
  feePercent: 'fee_percent',
  dueAmount: 'due_amount',
  capturedAmount: 'captured_amount',
  refundedAmount: 'refunded_amount',
  items: 'items',
  reductions: 'reductions',
} as const;

const COLUMNS = {
  ...PRICE_COLUMNS,
  status: 'status',
  awaitsApproval: 'awaits_approval',
  disputed: 'disputed',
  chargedBackAmount: 'charged_back_amount',
  unexpectedAmount: 'unexpected_amount',
  owedAmount: 'owed_amount',
  chargebackOpen: 'chargeback_open',
  refundFailed: 'refund_failed',
} as const;

/** What an account needs to know of a charge. */
export type ChargeFacts = Pick<Charge, keyof typeof COLUMNS>;

export const CHARGE_FACTS = raw(Object.values(COLUMNS).join(', '));

/** Those that decide what was kept, and how it is shared. */
export type PriceFacts = Pick<Charge, keyof typeof PRICE_COLUMNS>;

export const FACTS_AS_JSON = raw(
  Object.entries(COLUMNS)
    .map(([field, column]) => `'${field}', ${column}`)
    .join(', ')
);

/** A charge that may have been read with `LIVE_FACTS`. */
export type LiveCharge = Charge & { tabs?: ChargeFacts[] | null };

/** SQL for what an account shows beyond each row of `charges`, until its session is over. */
export const LIVE_FACTS = sql`
  CASE WHEN position = 0 AND NOT matured THEN ${tabsJson(sql`live.id = charges.reference`)} END AS tabs`;

/** SQL for a session's charges, oldest first and then any tab, as `accountOf` takes them. */
export function sessionChargesJson(sessionId: Sql): Sql {
  return sql`(
    SELECT coalesce(jsonb_agg(jsonb_build_object(${FACTS_AS_JSON}) ORDER BY position), '[]')
    FROM charges WHERE reference = ${sessionId}) || ${tabsJson(sql`live.id = ${sessionId}`)}`;
}

/** One for each of a session's charges, from that for its care. */
export type OfSession<Row> = [care: Row, ...further: Row[]];

/** Groups charges that come in order of position. Sessions keep the order of their first rows. */
export function bySession<Row extends { reference: string }>(charges: Row[]): OfSession<Row>[] {
  const sessions = new Map<string, OfSession<Row>>();
  for (const charge of charges) {
    const known = sessions.get(charge.reference);
    if (known) known.push(charge);
    else sessions.set(charge.reference, [charge]);
  }
  return [...sessions.values()];
}

export type LikeCharges = ChargeFacts & { count: number };

/** SQL for the charges that meet the condition. A booking's many like ones come once, counted. */
export function likeChargesJson(condition: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(${FACTS_AS_JSON}, 'count', count)), '[]')
    FROM (SELECT ${CHARGE_FACTS}, count(*) FROM charges WHERE ${condition} GROUP BY ${CHARGE_FACTS}) alike)`;
}

/** SQL for whom each row of `charges` paid to have cared for. */
export const DEPENDANT_NAMES = sql`ARRAY(
  SELECT d.name FROM bookings b JOIN jobs j ON j.id = b.job_id
  JOIN dependants d ON d.id = ANY(j.dependant_ids)
  WHERE b.id = charges.order_id ORDER BY d.id)`;
