import { splitFee, type ChargeStatement } from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '#platform';
import { stateOf } from './charge-standing';
import type { Charge } from './charge.entity';

type Moment = ChargeStatement['timeline'][number];
export type ChargeWithMoments = Charge & { moments: (Omit<Moment, 'at'> & { at: string })[] };

/** What the charge has come to, or is expected to. */
export function keptAmount(
  charge: Pick<Charge, 'amount' | 'dueAmount' | 'capturedAmount' | 'refundedAmount'>
): number {
  return charge.capturedAmount > 0
    ? charge.capturedAmount - charge.refundedAmount
    : (charge.dueAmount ?? charge.amount);
}

/** SQL for the moments of each row of `charges`, oldest first. */
export const MOMENTS = sql`(
  SELECT coalesce(json_agg(json_build_object(
    'id', moment.id, 'kind', kind, 'at', at, 'amount', moment.amount,
    'note', nullif(concat_ws('. ', cards.label, moment.reason), '')) ORDER BY at, moment.id), '[]')
  FROM charge_moments moment LEFT JOIN cards ON cards.id = moment.card_id
  WHERE charge_id = charges.id) AS moments`;

export function timelineOf({ moments }: ChargeWithMoments): Moment[] {
  return moments.map((moment) => ({ ...moment, at: new Date(moment.at) }));
}

export async function readStatements(
  db: Queryable,
  orderId: string,
  reference?: string
): Promise<ChargeStatement[]> {
  const charges = await db.rows<ChargeWithMoments>(
    sql`
      SELECT reference, status, secured, amount, due_amount, captured_amount, refunded_amount,
        owed_amount, disputed, chargeback_open, payout_due_at, ${MOMENTS}
      FROM charges WHERE order_id = ${orderId} ${reference ? sql`AND reference = ${reference}` : empty}
      ORDER BY starts_at`,
    { prepared: true }
  );
  return charges.map((charge) => ({
    ...stateOf(charge),
    ...splitFee(keptAmount(charge)),
    reference: charge.reference,
    timeline: timelineOf(charge),
  }));
}

/** The random end of the session's id, which is short enough to read out. */
export function receiptNumber({ reference }: Charge): string {
  return reference.slice(-10).toUpperCase();
}
