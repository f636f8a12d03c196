import { splitFee, type ChargeStatement } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Queryable } from '#platform';
import { stateOf } from './charge-standing';
import { Charge } from './charge.entity';

type Moment = ChargeStatement['timeline'][number];

/** What the charge has come to, or is expected to. */
export function keptAmount(
  charge: Pick<Charge, 'amount' | 'dueAmount' | 'capturedAmount' | 'refundedAmount'>
): number {
  return charge.capturedAmount > 0
    ? charge.capturedAmount - charge.refundedAmount
    : (charge.dueAmount ?? charge.amount);
}

export function readMoments(
  db: Queryable,
  chargeIds: string[]
): Promise<(Moment & { chargeId: string })[]> {
  return db.rows(sql`
    SELECT moment.id, charge_id, kind, at, amount,
      nullif(concat_ws('. ', cards.label, reason), '') AS note
    FROM charge_moments moment LEFT JOIN cards ON cards.id = moment.card_id
    WHERE charge_id = ANY(${chargeIds}) ORDER BY at, moment.id`);
}

export async function readStatements(db: Queryable, orderId: string): Promise<ChargeStatement[]> {
  const charges = await db.manager.find(Charge, { where: { orderId }, order: { startsAt: 'ASC' } });
  const timelines = new Map(charges.map(({ id }): [string, Moment[]] => [id, []]));
  for (const moment of await readMoments(db, [...timelines.keys()])) {
    timelines.get(moment.chargeId)?.push(moment);
  }
  return charges.map((charge) => ({
    ...stateOf(charge),
    ...splitFee(keptAmount(charge)),
    reference: charge.reference,
    timeline: timelines.get(charge.id) ?? [],
  }));
}

/** The random end of the session's id, which is short enough to read out. */
export function receiptNumber({ reference }: Charge): string {
  return reference.slice(-10).toUpperCase();
}
