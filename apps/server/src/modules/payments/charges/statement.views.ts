import { splitFee, type ChargeStatement } from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '#platform';
import { stateOf } from './charge-state.rules';
import type { Charge } from './charge.entity';

type ShownEntry = ChargeStatement['timeline'][number];
export type ChargeWithTimeline = Charge & {
  timeline: (Omit<ShownEntry, 'at'> & { at: string })[];
};

/** What the charge has come to, or is expected to. */
export function keptAmount(
  charge: Pick<Charge, 'amount' | 'dueAmount' | 'capturedAmount' | 'refundedAmount'>
): number {
  return charge.capturedAmount > 0
    ? charge.capturedAmount - charge.refundedAmount
    : (charge.dueAmount ?? charge.amount);
}

/** SQL for the timeline of each row of `charges`, oldest first. */
export const TIMELINE = sql`(
  SELECT coalesce(json_agg(json_build_object(
    'id', entry.id, 'kind', kind, 'at', at, 'amount', entry.amount,
    'note', nullif(concat_ws('. ', cards.label, entry.reason), '')) ORDER BY at, entry.id), '[]')
  FROM charge_moments entry LEFT JOIN cards ON cards.id = entry.card_id
  WHERE charge_id = charges.id) AS timeline`;

export function timelineOf({ timeline }: ChargeWithTimeline): ShownEntry[] {
  return timeline.map((entry) => ({ ...entry, at: new Date(entry.at) }));
}

export async function readStatements(
  db: Queryable,
  orderId: string,
  reference?: string
): Promise<ChargeStatement[]> {
  const charges = await db.rows<ChargeWithTimeline>(
    sql`
      SELECT reference, status, secured, amount, due_amount, captured_amount, refunded_amount,
        owed_amount, disputed, chargeback_open, payout_due_at, ${TIMELINE}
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
