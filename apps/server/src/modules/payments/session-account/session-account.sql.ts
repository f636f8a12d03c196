import sql, { raw, type Sql } from 'sql-template-tag';
import type { Charge } from '../charges/charge.entity';

const COLUMNS = {
  amount: 'amount',
  items: 'items',
  reductions: 'reductions',
  feePercent: 'fee_percent',
  dueAmount: 'due_amount',
  status: 'status',
  disputed: 'disputed',
  capturedAmount: 'captured_amount',
  refundedAmount: 'refunded_amount',
  chargedBackAmount: 'charged_back_amount',
  unexpectedAmount: 'unexpected_amount',
  owedAmount: 'owed_amount',
  chargebackOpen: 'chargeback_open',
  refundFailed: 'refund_failed',
} as const;

/** What an account needs to know of a charge. */
export type ChargeFacts = Pick<Charge, keyof typeof COLUMNS>;

export const CHARGE_FACTS = raw(Object.values(COLUMNS).join(', '));

const FACTS_AS_JSON = raw(
  Object.entries(COLUMNS)
    .map(([field, column]) => `'${field}', ${column}`)
    .join(', ')
);

/** SQL for a session's charges, oldest first, as `accountOf` takes them. */
export function sessionChargesJson(sessionId: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(${FACTS_AS_JSON}) ORDER BY id), '[]')
    FROM charges WHERE reference = ${sessionId})`;
}

export type LikeCharges = ChargeFacts & { count: number };

/** SQL for the charges that meet the condition. A booking's many like ones come once, counted. */
export function likeChargesJson(condition: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(${FACTS_AS_JSON}, 'count', count)), '[]')
    FROM (SELECT ${CHARGE_FACTS}, count(*) FROM charges WHERE ${condition} GROUP BY ${CHARGE_FACTS}) alike)`;
}
